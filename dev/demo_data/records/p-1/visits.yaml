# Demo data: Maria Petrova's examinations, referrals and prescriptions.
aliases:
  - &gp [Dr Anna Ivanova, Linden Family Practice]
  - &endocrinologist [Dr Vesela Todorova, Riverside Medical Centre]
  - &neurologist [Dr Kamen Iliev, Northgate University Hospital]
  - &anaemia { D50.9: Iron deficiency anaemia }
  - &thyroid { E03.9: Hypothyroidism }
  - &migraine { G43.0: Migraine without aura }
  - &tonsillitis { J03.0: Streptococcal tonsillitis }

documents:
  - id: doc-maria-anaemia-exam
    type: examination
    title: Visit for tiredness
    status: completed
    issuedAt: !time -6d 08:20
    issuer: *gp
    diagnoses: *anaemia
    specialty: General practice
    reason: Tired for two months, and short of breath on stairs.
    medicalHistory: Heavy periods. Earlier iron deficiency improved with tablets. Allergic to penicillin.
    findings: Pale skin. Normal heart and lung sounds. Soft abdomen. Thyroid not enlarged.
    procedures: [Physical examination, Electrocardiogram]
    treatment: Blood count and iron studies. Start iron after the samples are taken. See a gynaecologist.
    extraFields:
      - { label: Blood pressure, value: 112/72 mmHg }
      - { label: Pulse (beats a minute), value: 84 }
    relatedDocumentIds:
      [
        doc-maria-blood-count-6,
        doc-maria-iron-4,
        doc-maria-iron-prescription,
        doc-maria-gynaecology-referral,
      ]
  - id: doc-maria-iron-prescription
    type: prescription
    title: Iron and folic acid
    status: partiallyDispensed
    issuedAt: !time -3d 09:05
    issuer: *gp
    diagnoses: *anaemia
    items:
      - medicineName: Ferrous sulfate 80 mg
        dose: 1 tablet at lunchtime, at least 4 hours after levothyroxine
        quantity: 90
        quantityUnit: tablets
        dispensed: true
      - {
          medicineName: Folic acid 400 mcg,
          dose: 1 tablet a day,
          quantity: 90,
          quantityUnit: tablets,
          dispensed: false,
        }
    validUntil: !date +27d
    relatedDocumentIds: [doc-maria-anaemia-exam, doc-maria-blood-count-6]
  - id: doc-maria-gynaecology-referral
    type: referral
    title: Referral to a gynaecologist
    status: inProgress
    issuedAt: !time -6d 08:35
    issuer: *gp
    diagnoses: *anaemia
    category: Specialist consultation
    specialty: Gynaecology
    reason: Heavy periods with recurring iron deficiency.
    requestedServices: [Consultation, Pelvic ultrasound]
    validUntil: !date +24d
    relatedDocumentIds: [doc-maria-anaemia-exam]
  - id: doc-maria-endocrinology-referral
    type: referral
    title: Referral to an endocrinologist
    status: active
    issuedAt: !time -25d 10:10
    issuer: *gp
    diagnoses: *thyroid
    category: Specialist consultation
    specialty: Endocrinology
    reason: Yearly review of thyroid treatment.
    requestedServices: [Consultation, Thyroid ultrasound]
    validUntil: !date +5d
    relatedDocumentIds: [doc-maria-thyroid-plan, doc-maria-thyroid-6]
  - id: doc-maria-levothyroxine
    type: prescription
    title: Levothyroxine
    status: active
    issuedAt: !time -25d 10:05
    issuer: *gp
    diagnoses: *thyroid
    items:
      - medicineName: Levothyroxine 75 mcg
        dose: 1 tablet 30 minutes before breakfast
        quantity: 100
        quantityUnit: tablets
        dispensed: false
    repeatCount: 1
    validUntil: !date +5m
    relatedDocumentIds: [doc-maria-thyroid-plan]
  - id: doc-maria-thyroid-exam
    type: examination
    title: Thyroid review
    status: completed
    issuedAt: !time -11m-10d 12:30
    issuer: *endocrinologist
    diagnoses: *thyroid
    specialty: Endocrinology
    reason: Yearly review. Feels well.
    findings: The thyroid is of normal size with an uneven texture and no nodules.
    procedures: [Thyroid ultrasound]
    treatment: Continue levothyroxine 75 mcg. Check TSH every six months.
    relatedDocumentIds: [doc-maria-thyroid-4, doc-maria-thyroid-plan]

  - id: doc-maria-throat-exam
    type: examination
    title: Visit for a sore throat
    status: completed
    issuedAt: !time -2m-9d 07:45
    issuer: &duty_doctor [Dr Emil Yordanov, Old Town Polyclinic]
    diagnoses: *tonsillitis
    specialty: General practice
    reason: Sore throat and fever for two days.
    findings: Temperature 38.6 °C. Swollen tonsils with white patches. Tender neck glands.
    procedures: [Throat swab]
    treatment: Amoxicillin was cancelled because of a penicillin allergy and replaced with azithromycin.
    relatedDocumentIds: [doc-maria-throat-swab, doc-maria-amoxicillin, doc-maria-azithromycin]
  - id: doc-maria-amoxicillin
    type: prescription
    title: Amoxicillin
    status: cancelled
    issuedAt: !time -2m-9d 08:05
    issuer: *duty_doctor
    diagnoses: *tonsillitis
    items:
      - {
          medicineName: Amoxicillin 500 mg,
          dose: 1 capsule twice a day for 10 days,
          quantity: 20,
          quantityUnit: capsules,
          dispensed: false,
        }
    extraFields: [{ label: Reason for cancellation, value: Penicillin allergy }]
    relatedDocumentIds: [doc-maria-azithromycin]
  - id: doc-maria-azithromycin
    type: prescription
    title: Azithromycin
    status: dispensed
    issuedAt: !time -2m-9d 08:15
    issuer: *duty_doctor
    diagnoses: *tonsillitis
    items:
      - {
          medicineName: Azithromycin 500 mg,
          dose: 1 tablet a day for 3 days,
          quantity: 3,
          quantityUnit: tablets,
          dispensed: true,
        }
    validUntil: !date -1m-9d
    relatedDocumentIds: [doc-maria-throat-exam]

  - id: doc-maria-migraine-exam
    type: examination
    title: Neurology consultation
    status: completed
    issuedAt: !time -4m-12d 11:00
    issuer: *neurologist
    diagnoses: *migraine
    specialty: Neurology
    reason: Migraine on nine days a month.
    medicalHistory: Propranolol caused dizziness. Amitriptyline did not help.
    findings: Normal neurological examination.
    treatment: Apply for erenumab. Take sumatriptan for attacks and keep a headache diary.
    relatedDocumentIds: [doc-maria-erenumab-protocol, doc-maria-sumatriptan]
  - id: doc-maria-sumatriptan
    type: prescription
    title: Sumatriptan
    status: completed
    issuedAt: !time -4m-12d 11:25
    issuer: *neurologist
    diagnoses: *migraine
    items:
      - medicineName: Sumatriptan 50 mg
        dose: 1 tablet when a migraine starts; at most 2 a day
        quantity: 12
        quantityUnit: tablets
        dispensed: true
  - id: doc-maria-propranolol
    type: prescription
    title: Propranolol
    status: stopped
    issuedAt: !time -1y-4m 13:15
    issuer: *neurologist
    diagnoses: *migraine
    items:
      - {
          medicineName: Propranolol 40 mg,
          dose: 1 tablet twice a day,
          quantity: 50,
          quantityUnit: tablets,
          dispensed: true,
        }
    extraFields: [{ label: Reason for stopping, value: Dizziness }]
  - id: doc-maria-physiotherapy-referral
    type: referral
    title: Referral for physiotherapy
    status: expired
    issuedAt: !time -2y-1m 14:00
    issuer: *gp
    diagnoses: { M54.5: Low back pain }
    category: Rehabilitation
    specialty: Physiotherapy
    reason: Back pain after lifting.
    validUntil: !date -2y
  - id: doc-maria-surgery-referral
    type: referral
    title: Referral for gallbladder surgery
    status: completed
    issuedAt: !time -8m-20d 09:30
    issuer: *gp
    diagnoses: { K80.2: Gallstones }
    category: Hospital admission
    specialty: General surgery
    reason: Three attacks of pain under the right ribs. Ultrasound shows gallstones.
    validUntil: !date -7m-20d
    relatedDocumentIds: [doc-maria-surgery]
  - id: doc-maria-check-up
    type: examination
    title: Yearly check-up
    status: completed
    issuedAt: !time -1y-1m 07:30
    issuer: *gp
    diagnoses: { Z00.0: General health check }
    specialty: General practice
    reason: Preventive examination.
    findings: Blood pressure 116/74 mmHg. Weight 63 kg, height 168 cm. No new findings.
    relatedDocumentIds: [doc-maria-lipids-2]
