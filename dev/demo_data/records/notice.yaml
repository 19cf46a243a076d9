# Demo data: a system notification for every citizen.
id: demo-notice
citizenId: null
texts:
  en:
    title: Is everything in your record right?
    body: If a document describes care that you never received, open it and report it. We will check it.
  bg:
    title: Вярно ли е всичко в досието ви?
    body: Ако документ описва нещо, което не ви е извършено, отворете го и подайте сигнал. Ще го проверим.
