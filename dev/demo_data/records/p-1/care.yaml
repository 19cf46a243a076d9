# Demo data: Maria Petrova's vaccinations, hospital stays, committee decisions and care plans.
aliases:
  - &gp [Dr Anna Ivanova, Linden Family Practice]
  - &travel_clinic [Dr Petar Marinov, Riverside Medical Centre]
  - &neurologist [Dr Kamen Iliev, Northgate University Hospital]
  - &surgeon [Dr Daniela Hristova, Northgate University Hospital]
  - &migraine { G43.0: Migraine without aura }
  - &gallstones { K80.2: Gallstones }
  - &birth
    type: hospitalStay
    title: Childbirth
    status: completed
    issuer: [Dr Rositsa Angelova, Rosehill Maternity Hospital]
    diagnoses: { O80: Normal delivery }
    admissionType: Emergency
    department: Maternity
    outcome: Discharged home with the baby
    instructions: See a gynaecologist in six weeks.
  - &covid
    type: vaccination
    title: COVID-19 vaccination
    status: completed
    issuer: *gp
    vaccine: COVID-19 mRNA vaccine
    targetDisease: COVID-19

documents:
  - id: doc-maria-influenza
    type: vaccination
    title: Influenza vaccination
    status: completed
    issuedAt: !time -3m 08:10
    issuer: *gp
    diagnoses: { Z23: Immunisation }
    vaccine: Inactivated influenza vaccine
    targetDisease: Influenza
    doseNumber: 1
    batchNumber: V4K218
    certificateQr: !certificate maria-influenza
    validUntil: !date +9m
  - id: doc-maria-hepatitis-a
    type: vaccination
    title: Hepatitis A vaccination
    status: completed
    issuedAt: !time -5m-18d 13:20
    issuer: *travel_clinic
    vaccine: Inactivated hepatitis A vaccine
    targetDisease: Hepatitis A
    doseNumber: 1
    batchNumber: HA7730
    nextDoseDate: !date +14d
    certificateQr: !certificate maria-hepatitis-a
  - id: doc-maria-tetanus
    type: vaccination
    title: Tetanus and diphtheria booster
    status: completed
    issuedAt: !time -2y-7m 09:40
    issuer: *gp
    vaccine: Td booster
    targetDisease: Tetanus and diphtheria
    batchNumber: TD0912
    certificateQr: !certificate maria-tetanus
    validUntil: !date +7y+5m
  - {
      <<: *covid,
      id: doc-maria-covid-1,
      issuedAt: 2021-05-14T08:30:00Z,
      doseNumber: 1,
      batchNumber: CV1044,
    }
  - <<: *covid
    id: doc-maria-covid-2
    issuedAt: 2021-06-04T08:45:00Z
    doseNumber: 2
    batchNumber: CV1187
    certificateQr: !certificate maria-covid
    validUntil: 2022-03-01
    relatedDocumentIds: [doc-maria-covid-1]
  - id: doc-maria-mmr
    type: vaccination
    title: Measles, mumps and rubella vaccination
    status: completed
    issuedAt: 2001-01-01T00:00:00Z
    issuedAtPrecision: year
    issuer: *gp
    vaccine: MMR vaccine
    targetDisease: Measles, mumps and rubella
    doseNumber: 2
    extraFields: [{ label: Source, value: Copied from a paper vaccination card }]

  - id: doc-maria-surgery
    type: hospitalStay
    title: Gallbladder removal
    status: completed
    issuedAt: !time -8m 10:30
    issuer: *surgeon
    diagnoses: *gallstones
    admittedAt: !time -8m-3d 06:15
    dischargedAt: !time -8m 10:00
    admissionType: Planned
    department: General surgery
    procedures: [Abdominal ultrasound, Laparoscopic cholecystectomy]
    outcome: Recovered and discharged home
    dischargeSummary: >-
      Admitted after three attacks of gallstone pain. The gallbladder was removed by keyhole surgery
      under general anaesthesia, without complications. She was walking and eating the next day.
      At discharge she had no fever and the wounds were clean and dry.
    instructions: >-
      Eat light, low-fat meals for two weeks. Lift nothing over 5 kg for four weeks. Have the
      stitches removed in ten days. Come back at once with fever, yellow skin or worsening pain.
    relatedDocumentIds: [doc-maria-surgery-referral, doc-maria-sick-leave]
  - <<: *birth
    id: doc-maria-birth-2
    issuedAt: !time -3y-5m+3d 09:30
    admittedAt: !time -3y-5m 02:40
    dischargedAt: !time -3y-5m+3d 09:00
    dischargeSummary: A healthy girl, 3,240 g and 50 cm, was born at 39 weeks.
  - <<: *birth
    id: doc-maria-birth-1
    issuedAt: !time -7y-3m+3d 10:30
    admittedAt: !time -7y-3m 04:10
    dischargedAt: !time -7y-3m+3d 10:00
    dischargeSummary: A healthy boy, 3,480 g and 51 cm, was born at 40 weeks.

  - id: doc-maria-erenumab-protocol
    type: protocol
    title: Erenumab for migraine prevention
    status: approved
    issuedAt: !time -4m 12:00
    issuer: *neurologist
    diagnoses: *migraine
    committee: Neurology committee
    items:
      - {
          medicineName: Erenumab 70 mg,
          dose: 1 injection every 4 weeks,
          quantity: 6,
          quantityUnit: pens,
          dispensed: null,
        }
    validFrom: !date -4m
    validUntil: !date +2m
    relatedDocumentIds: [doc-maria-migraine-exam]
  - id: doc-maria-rejected-protocol
    type: protocol
    title: Erenumab, first application
    status: rejected
    issuedAt: !time -1y-1m-15d 12:00
    issuer: *neurologist
    diagnoses: *migraine
    committee: Neurology committee
    rejectionReason: Two other preventive medicines must be tried first. Only one is on record.
    relatedDocumentIds: [doc-maria-propranolol]

  - id: doc-maria-sick-leave
    type: medicalExpertise
    title: Sick leave after surgery
    status: effective
    issuedAt: !time -8m 11:00
    issuer: *surgeon
    diagnoses: *gallstones
    committee: Medical advisory committee
    decision: Unfit for work for 3 days in hospital and 21 days at home.
    validFrom: !date -8m-3d
    validUntil: !date -8m+20d
    appealDeadline: !date -8m+14d
    relatedDocumentIds: [doc-maria-surgery]

  - id: doc-maria-thyroid-plan
    type: longTermCare
    title: Thyroid monitoring
    status: active
    issuedAt: !time -2y-10m 09:00
    issuer: *gp
    diagnoses: { E03.9: Hypothyroidism }
    condition: Hypothyroidism
    startDate: !date -2y-10m
    activities:
      - {
          name: Thyroid blood test,
          frequency: Every 6 months,
          lastPerformedDate: !date -27d,
          nextDueDate: !date +5m,
        }
      - {
          name: Endocrinology review,
          frequency: Once a year,
          lastPerformedDate: !date -11m-10d,
          nextDueDate: !date +25d,
        }
    relatedDocumentIds: [doc-maria-thyroid-exam, doc-maria-levothyroxine]
  - id: doc-maria-screening-plan
    type: longTermCare
    title: Cervical screening
    status: active
    issuedAt: !time -5y-6m 09:00
    issuer: *gp
    diagnoses: { Z12.4: Screening for cervical cancer }
    condition: Preventive screening
    startDate: !date -5y-6m
    activities:
      - {
          name: Cervical smear,
          frequency: Every 3 years,
          lastPerformedDate: !date -2y-6m,
          nextDueDate: !date +6m,
        }
  - id: doc-maria-pregnancy-plan
    type: longTermCare
    title: Pregnancy care
    status: completed
    issuedAt: !time -4y 10:00
    issuer: [Dr Rositsa Angelova, Rosehill Maternity Hospital]
    diagnoses: { Z34.8: Supervision of a normal pregnancy }
    condition: Pregnancy
    startDate: !date -4y
    activities:
      - { name: Antenatal visit, frequency: Every month, lastPerformedDate: !date -3y-5m-8d }
      - { name: Ultrasound scan, frequency: Every trimester, lastPerformedDate: !date -3y-7m }
    relatedDocumentIds: [doc-maria-birth-2]
