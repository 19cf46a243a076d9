# Demo data: Stoyan Georgiev's examinations, referrals and prescriptions.
aliases:
  - &gp [Д-р Румяна Василева, Амбулатория „Липа“]
  - &cardiologist [Д-р Пламен Костов, Медицински център „Крайречен“]
  - &ophthalmologist [Д-р Невена Райкова, Очна клиника „Кръгозор“]
  - &heart { I50.0: Сърдечна недостатъчност, I48.2: Постоянно предсърдно мъждене }
  - &cataract { H25.1: Старческа катаракта }
  - &knee { M17.1: Артроза на коляното }
  - &tablets { quantity: 30, quantityUnit: таблетки, dispensed: true }
  - &monthly_prescription
    type: prescription
    title: Месечна терапия
    issuer: *gp
    diagnoses:
      I50.0: Сърдечна недостатъчност
      I48.2: Постоянно предсърдно мъждене
      E11.9: Захарен диабет тип 2
      E78.2: Смесена хиперлипидемия
      M10.0: Подагра
      N40: Увеличена простата

documents:
  - <<: *monthly_prescription
    id: doc-stoyan-monthly-prescription
    status: partiallyDispensed
    issuedAt: !time -23d 07:30
    validUntil: !date +7d
    repeatCount: 2
    items:
      - {
          <<: *tablets,
          medicineName: Апиксабан 5 mg,
          dose: По 1 таблетка сутрин и вечер,
          quantity: 60,
        }
      - {
          <<: *tablets,
          medicineName: Сакубитрил/валсартан 49/51 mg,
          dose: По 1 таблетка сутрин и вечер,
          quantity: 56,
        }
      - { <<: *tablets, medicineName: Бизопролол 5 mg, dose: 1 таблетка сутрин }
      - { <<: *tablets, medicineName: Еплеренон 25 mg, dose: 1 таблетка на обяд }
      - { <<: *tablets, medicineName: Тораземид 10 mg, dose: 1 таблетка сутрин }
      - { <<: *tablets, medicineName: Дапаглифлозин 10 mg, dose: 1 таблетка сутрин }
      - {
          <<: *tablets,
          medicineName: Метформин 500 mg,
          dose: По 1 таблетка сутрин и вечер с храна,
          quantity: 60,
        }
      - { <<: *tablets, medicineName: Аторвастатин 40 mg, dose: 1 таблетка вечер }
      - { <<: *tablets, medicineName: Езетимиб 10 mg, dose: 1 таблетка вечер, dispensed: false }
      - { <<: *tablets, medicineName: Алопуринол 100 mg, dose: 1 таблетка след обяд }
      - {
          <<: *tablets,
          medicineName: Тамсулозин 0.4 mg,
          dose: 1 капсула след вечеря,
          quantityUnit: капсули,
          dispensed: false,
        }
      - { <<: *tablets, medicineName: Пантопразол 20 mg, dose: 1 таблетка преди закуска }
    relatedDocumentIds: [doc-stoyan-heart-protocol, doc-stoyan-heart-plan]
  - id: doc-stoyan-gout-prescription
    type: prescription
    title: Колхицин
    status: expired
    issuedAt: !time -9m 09:15
    issuer: *gp
    diagnoses: { M10.0: Подагра }
    items:
      - {
          <<: *tablets,
          medicineName: Колхицин 0.5 mg,
          dose: По 1 таблетка два пъти дневно при пристъп,
          quantity: 20,
          dispensed: false,
        }
    validUntil: !date -8m
  - id: doc-stoyan-heart-exam
    type: examination
    title: Преглед при кардиолог
    status: completed
    issuedAt: !time -5d 08:40
    issuer: *cardiologist
    diagnoses: *heart
    specialty: Кардиология
    reason: Контролен преглед. Задъхва се след два етажа.
    medicalHistory: Инфаркт на миокарда със стент преди шест години. Диабет тип 2. Алергия към метамизол.
    findings: Кръвно налягане 128/76 mmHg, неритмичен пулс 72 в минута. Без отоци. Фракция на изтласкване 39%.
    procedures: [Електрокардиограма, Ехокардиография]
    treatment: Лечението остава същото. Да се тегли всяка сутрин и да ограничи солта.
    extraFields: [{ label: Тегло (kg), value: 86.5 }]
    relatedDocumentIds: [doc-stoyan-kidneys-6, doc-stoyan-heart-plan, doc-stoyan-protocol-renewal]
  - id: doc-stoyan-diabetes-exam
    type: examination
    title: Преглед при ендокринолог
    status: completed
    issuedAt: !time -2m-20d 11:15
    issuer: [Д-р Силвия Манева, Медицински център „Крайречен“]
    diagnoses: { E11.9: Захарен диабет тип 2, N18.3: Хронично бъбречно заболяване }
    specialty: Ендокринология
    reason: Проследяване на диабета.
    findings: Добър контрол на кръвната захар. Запазена чувствителност на стъпалата, без рани.
    treatment: Продължава метформин и дапаглифлозин.
    relatedDocumentIds: [doc-stoyan-glucose-5]
  - id: doc-stoyan-eye-exam
    type: examination
    title: Очен преглед
    status: open
    issuedAt: !time -12d 09:20
    issuer: *ophthalmologist
    diagnoses: *cataract
    specialty: Очни болести
    reason: Замъглено зрение с дясното око.
    findings: Помътняла леща вдясно, зрителна острота 0,3. Без диабетни промени в ретината.
    treatment: Планирана операция. Предстои измерване за изкуствена леща.
    relatedDocumentIds: [doc-stoyan-cataract-referral]
  - id: doc-stoyan-cataract-referral
    type: referral
    title: Направление за операция на перде
    status: active
    issuedAt: !time -12d 09:45
    issuer: *ophthalmologist
    diagnoses: *cataract
    category: Хоспитализация
    specialty: Очни болести
    requestedServices: [Факоемулсификация с поставяне на изкуствена леща]
    validUntil: !date +18d
    relatedDocumentIds: [doc-stoyan-cataract-stay]
  - id: doc-stoyan-knee-referral
    type: referral
    title: Направление за ЯМР на коляното
    status: rejected
    issuedAt: !time -6m 10:10
    issuer: *gp
    diagnoses: *knee
    category: Образно изследване
    reason: Болка в дясното коляно при ходене.
    extraFields: [{ label: Причина за отказа, value: Първо е нужна рентгенография }]
  - id: doc-stoyan-physiotherapy-referral
    type: referral
    title: Направление за физиотерапия
    status: cancelled
    issuedAt: !time -5m 08:25
    issuer: *gp
    diagnoses: *knee
    category: Рехабилитация
    specialty: Физикална медицина
