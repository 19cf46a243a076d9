# Demo data: Stoyan Georgiev's lab results.
aliases:
  - &lab [Клинична лаборатория, Медицински център „Крайречен“]

labPanels:
  - title: Кръвна захар и гликиран хемоглобин
    issuer: *lab
    diagnoses: { E11.9: Захарен диабет тип 2 }
    analytes:
      - { name: Гликиран хемоглобин (HbA1c), unit: "%", refLow: 4, refHigh: 5.7, loincCode: 4548-4 }
      - { name: Глюкоза, unit: mmol/L, refLow: 3.9, refHigh: 6.1, loincCode: 14749-6 }
    results:
      - { id: doc-stoyan-glucose-1, sampledAt: !time -5y-5d 06:00, values: [8.6, 10.4] }
      - { id: doc-stoyan-glucose-2, sampledAt: !time -3y-6m 06:10, values: [7.5, 8.2] }
      - { id: doc-stoyan-glucose-3, sampledAt: !time -2y 06:05, values: [7.9, 8.9] }
      - { id: doc-stoyan-glucose-4, sampledAt: !time -10m 06:20, values: [7.1, 7.3] }
      - { id: doc-stoyan-glucose-5, sampledAt: !time -2m-22d 06:15, values: [6.8, 6.9] }
  - title: Бъбречна функция и електролити
    issuer: *lab
    diagnoses: { N18.3: Хронично бъбречно заболяване }
    analytes:
      - { name: Креатинин, unit: µmol/L, refLow: 62, refHigh: 106, loincCode: 14682-9 }
      - { name: Гломерулна филтрация (eGFR), unit: mL/min/1.73 m², refLow: 60, loincCode: 98979-8 }
      - { name: Калий, unit: mmol/L, refLow: 3.5, refHigh: 5.1, loincCode: 2823-3 }
      - { name: Натрий, unit: mmol/L, refLow: 136, refHigh: 145, loincCode: 2951-2 }
      - { name: Пикочна киселина, unit: µmol/L, refLow: 202, refHigh: 417, loincCode: 14933-6 }
    results:
      - { id: doc-stoyan-kidneys-1, sampledAt: !time -5y-5d 06:01, values: [98, 72, 4.3, 141, 438] }
      - {
          id: doc-stoyan-kidneys-2,
          sampledAt: !time -3y-6m 06:11,
          values: [112, 61, 4.4, 140, 472],
        }
      - {
          id: doc-stoyan-kidneys-3,
          sampledAt: !time -1y-2m-5d 05:30,
          values: [148, 43, 4.1, 134, 531],
        }
      - { id: doc-stoyan-kidneys-4, sampledAt: !time -10m 06:21, values: [129, 50, 4.7, 139, 402] }
      - id: doc-stoyan-kidneys-5
        sampledAt: !time -9d 06:10
        status: cancelled
        values: [126, 52, 6.4, 138, 361]
        conclusion: Пробата е хемолизирана и калият е недостоверен. Изследването е повторено.
        relatedDocumentIds: [doc-stoyan-kidneys-6]
      - { id: doc-stoyan-kidneys-6, sampledAt: !time -7d 06:05, values: [124, 53, 4.8, 139, 356] }
  - title: Липиден профил
    issuer: *lab
    diagnoses: { E78.2: Смесена хиперлипидемия }
    analytes:
      - { name: Общ холестерол, unit: mmol/L, refHigh: 5.2, loincCode: 14647-2 }
      - { name: LDL холестерол, unit: mmol/L, refHigh: 1.4, loincCode: 22748-8 }
      - { name: Триглицериди, unit: mmol/L, refHigh: 1.7, loincCode: 14927-8 }
    results:
      - { id: doc-stoyan-lipids-1, sampledAt: !time -6y-1m-4d 05:40, values: [6.7, 4.4, 2.8] }
      - { id: doc-stoyan-lipids-2, sampledAt: !time -3y-6m 06:12, values: [4.3, 2.2, 2.1] }
      - { id: doc-stoyan-lipids-3, sampledAt: !time -7d 06:06, values: [3.2, 1.3, 1.6] }
  - title: Изследване на урина
    issuer: *lab
    analytes:
      - { name: Белтък, refText: Отрицателен, labFlag: abnormal, loincCode: 20454-5 }
      - { name: Нитрити, refText: Отрицателни, loincCode: 5802-4 }
      - { name: Относително тегло, refLow: 1.01, refHigh: 1.03, labFlag: low, loincCode: 5811-5 }
    results:
      - id: doc-stoyan-urine
        sampledAt: !time -1d 06:30
        status: preliminary
        values: [Следи, Отрицателни, 1.008]
        conclusion: Резултатът от посявката се очаква.
