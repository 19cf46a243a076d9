# Demo data: Stoyan Georgiev's vaccinations, hospital stays, committee decisions and care plans.
aliases:
  - &gp [Д-р Румяна Василева, Амбулатория „Липа“]
  - &cardiologist [Д-р Пламен Костов, Медицински център „Крайречен“]
  - &hospital [Д-р Огнян Белчев, Университетска болница „Северна порта“]
  - &heart { I50.0: Сърдечна недостатъчност, I48.2: Постоянно предсърдно мъждене }
  - &heart_protocol
    type: protocol
    title: Протокол за сърдечни лекарства
    issuer: *cardiologist
    diagnoses: *heart
    committee: Специализирана комисия по кардиология
    items:
      - {
          medicineName: Сакубитрил/валсартан 49/51 mg,
          dose: По 1 таблетка сутрин и вечер,
          quantity: 360,
          quantityUnit: таблетки,
        }
      - {
          medicineName: Апиксабан 5 mg,
          dose: По 1 таблетка сутрин и вечер,
          quantity: 360,
          quantityUnit: таблетки,
        }
  - &expertise
    type: medicalExpertise
    issuer: [Д-р Красимира Дончева, Университетска болница „Северна порта“]
    diagnoses: { I50.0: Сърдечна недостатъчност, I25.1: Исхемична болест на сърцето }
    committee: ТЕЛК по вътрешни болести

documents:
  - id: doc-stoyan-influenza
    type: vaccination
    title: Ваксинация срещу грип
    status: completed
    issuedAt: !time -3m-5d 07:40
    issuer: *gp
    vaccine: Инактивирана противогрипна ваксина
    targetDisease: Грип
    doseNumber: 1
    batchNumber: V4K305
    certificateQr: !certificate stoyan-influenza
    validUntil: !date +9m
  - id: doc-stoyan-pneumococcus
    type: vaccination
    title: Ваксинация срещу пневмококи
    status: completed
    issuedAt: !time -2y-2m 00:00
    issuedAtPrecision: month
    issuer: *gp
    vaccine: Конюгирана пневмококова ваксина
    targetDisease: Пневмококови инфекции
    doseNumber: 1
    certificateQr: !certificate stoyan-pneumococcus

  - id: doc-stoyan-cataract-stay
    type: hospitalStay
    title: Операция на перде на дясното око
    status: planned
    issuedAt: !time -10d 11:00
    issuer: [Д-р Невена Райкова, Очна клиника „Кръгозор“]
    diagnoses: { H25.1: Старческа катаракта }
    admissionType: Планов прием
    department: Очно отделение
    instructions: Носете списъка с лекарствата си. Осигурете си придружител за прибирането.
    relatedDocumentIds: [doc-stoyan-cataract-referral]
  - id: doc-stoyan-rehabilitation-stay
    type: hospitalStay
    title: Сърдечна рехабилитация
    status: inProgress
    issuedAt: !time -3d 07:30
    issuer: *hospital
    diagnoses: *heart
    admittedAt: !time -3d 07:00
    admissionType: Дневен стационар
    department: Кардиологична рехабилитация
  - id: doc-stoyan-heart-failure-stay
    type: hospitalStay
    title: Обострена сърдечна недостатъчност
    status: completed
    issuedAt: !time -1y-2m 11:00
    issuer: *hospital
    diagnoses: *heart
    admittedAt: !time -1y-2m-6d 20:35
    dischargedAt: !time -1y-2m 10:30
    admissionType: Спешен прием
    department: Кардиология
    procedures: [Ехокардиография, Рентгенография на гръдния кош, Венозно диуретично лечение]
    outcome: Изписан с подобрение
    dischargeSummary: >-
      Постъпва със задух в покой и отоци по краката. Фракция на изтласкване 33%. След диуретично
      лечение отслабна с 5 kg и задухът отзвуча. Започнато е лечение със сакубитрил/валсартан и
      дапаглифлозин.
    instructions: Теглете се всяка сутрин. Потърсете лекар, ако качите над 2 kg за три дни.
    relatedDocumentIds: [doc-stoyan-kidneys-3, doc-stoyan-expired-protocol]
  - id: doc-stoyan-infarction-stay
    type: hospitalStay
    title: Остър инфаркт на миокарда
    status: completed
    issuedAt: !time -6y-1m 11:00
    issuer: *hospital
    diagnoses: { I21.0: Инфаркт на предната стена на миокарда }
    admittedAt: !time -6y-1m-5d 03:50
    dischargedAt: !time -6y-1m 10:30
    admissionType: Спешен прием
    department: Инвазивна кардиология
    procedures: [Коронарография, Стент на лявата предна десцендентна артерия]
    outcome: Изписан с подобрение
    dischargeSummary: Постъпва два часа след начало на силна гръдна болка. Кръвотокът е възстановен.

  - {
      <<: *heart_protocol,
      id: doc-stoyan-protocol-renewal,
      status: underReview,
      issuedAt: !time -5d 09:10,
    }
  - <<: *heart_protocol
    id: doc-stoyan-heart-protocol
    status: approved
    issuedAt: !time -5m-10d 10:00
    validFrom: !date -5m-10d
    validUntil: !date +20d
  - <<: *heart_protocol
    id: doc-stoyan-expired-protocol
    status: expired
    issuedAt: !time -11m-10d 10:00
    validFrom: !date -11m-10d
    validUntil: !date -5m-11d

  - <<: *expertise
    id: doc-stoyan-reassessment
    title: Преосвидетелстване от ТЕЛК
    status: decided
    issuedAt: !time -8d 12:00
    decision: Определени са 72% вид и степен на увреждане, без чужда помощ, пожизнено.
    incapacityPercent: 72
    validFrom: !date -8d
    appealDeadline: !date +6d
    relatedDocumentIds: [doc-stoyan-heart-failure-stay, doc-stoyan-expertise]
  - <<: *expertise
    id: doc-stoyan-mobility-aid
    title: Заявление за помощно средство
    status: submitted
    issuedAt: !time -4d 10:20
    diagnoses: { M17.1: Артроза на коляното }
    committee: Лекарска консултативна комисия
  - <<: *expertise
    id: doc-stoyan-appealed-expertise
    title: Обжалвано решение на ТЕЛК
    status: appealed
    issuedAt: !time -3y-4m 12:00
    decision: Определени са 42% вид и степен на увреждане. Решението е обжалвано от пациента.
    incapacityPercent: 42
    appealDeadline: !date -3y-4m+14d
    relatedDocumentIds: [doc-stoyan-expertise]
  - <<: *expertise
    id: doc-stoyan-expertise
    title: Експертно решение на ТЕЛК
    status: effective
    issuedAt: !time -3y 12:00
    decision: Определени са 58% вид и степен на увреждане за срок от три години.
    incapacityPercent: 58
    validFrom: !date -3y
    validUntil: !date -1d

  - id: doc-stoyan-heart-plan
    type: longTermCare
    title: Диспансерно наблюдение на сърцето
    status: active
    issuedAt: !time -6y 09:00
    issuer: *cardiologist
    diagnoses: { I25.1: Исхемична болест на сърцето, I10: Артериална хипертония }
    condition: Исхемична болест на сърцето
    startDate: !date -6y
    activities:
      - {
          name: Преглед при кардиолог с ЕКГ,
          frequency: На 6 месеца,
          lastPerformedDate: !date -5d,
          nextDueDate: !date +6m,
        }
      - {
          name: Ехокардиография,
          frequency: Веднъж годишно,
          lastPerformedDate: !date -5d,
          nextDueDate: !date +1y,
        }
  - id: doc-stoyan-diabetes-plan
    type: longTermCare
    title: Диспансерно наблюдение на диабета
    status: active
    issuedAt: !time -5y 09:00
    issuer: *gp
    diagnoses: { E11.9: Захарен диабет тип 2 }
    condition: Захарен диабет тип 2
    startDate: !date -5y
    activities:
      - {
          name: Гликиран хемоглобин,
          frequency: На 3 месеца,
          lastPerformedDate: !date -2m-22d,
          nextDueDate: !date +8d,
        }
      - {
          name: Преглед на очните дъна,
          frequency: Веднъж годишно,
          lastPerformedDate: !date -12d,
          nextDueDate: !date +1y-12d,
        }
