# Demo data: Nikola Petrov's record.
aliases:
  - &paediatrician [Dr Milena Stoeva, Linden Family Practice]
  - &specialist [Dr Boris Nedev, Northgate Children's Clinic]
  - &asthma { J45.0: Allergic asthma }
  - &vaccination { type: vaccination, status: completed, issuer: *paediatrician }
  - &mmr
    <<: *vaccination
    title: Measles, mumps and rubella vaccination
    vaccine: MMR vaccine
    targetDisease: Measles, mumps and rubella

documents:
  - id: doc-nikola-asthma-exam
    type: examination
    title: Asthma review
    status: completed
    issuedAt: !time -2d 12:40
    issuer: *specialist
    diagnoses: { J45.0: Allergic asthma, J30.1: Hay fever }
    specialty: Paediatric respiratory medicine
    reason: Six-month review. Coughs after football.
    medicalHistory: Asthma since the age of five. No hospital stays in the past year.
    findings: Clear chest. FEV1 is 94% of the predicted value. Good inhaler technique.
    procedures: [Spirometry, Inhaler technique check]
    treatment: Continue fluticasone. Take salbutamol 15 minutes before sport.
    relatedDocumentIds: [doc-nikola-referral, doc-nikola-inhalers, doc-nikola-asthma-plan]
  - id: doc-nikola-inhalers
    type: prescription
    title: Asthma inhalers
    status: active
    issuedAt: !time -2d 13:00
    issuer: *specialist
    diagnoses: *asthma
    items:
      - {
          medicineName: Fluticasone 50 mcg inhaler,
          dose: 1 puff twice a day through a spacer,
          quantity: 1,
          quantityUnit: inhaler,
          dispensed: false,
        }
      - {
          medicineName: Salbutamol 100 mcg inhaler,
          dose: 2 puffs when needed,
          quantity: 1,
          quantityUnit: inhaler,
          dispensed: false,
        }
    repeatCount: 2
    validUntil: !date +28d
    relatedDocumentIds: [doc-nikola-asthma-exam]
  - id: doc-nikola-referral
    type: referral
    title: Referral to a children's lung specialist
    status: completed
    issuedAt: !time -16d 08:50
    issuer: *paediatrician
    diagnoses: *asthma
    category: Specialist consultation
    specialty: Paediatric respiratory medicine
    reason: Planned asthma review.
    requestedServices: [Consultation, Spirometry]
    validUntil: !date +14d
    relatedDocumentIds: [doc-nikola-asthma-exam]
  - id: doc-nikola-asthma-plan
    type: longTermCare
    title: Asthma care plan
    status: active
    issuedAt: !time -1y-11m 10:00
    issuer: *specialist
    diagnoses: *asthma
    condition: Allergic asthma
    startDate: !date -1y-11m
    activities:
      - {
          name: Specialist review with spirometry,
          frequency: Every 6 months,
          lastPerformedDate: !date -2d,
          nextDueDate: !date +6m,
        }
      - {
          name: Height and weight,
          frequency: Once a year,
          lastPerformedDate: !date -11m-15d,
          nextDueDate: !date +20d,
        }
  - id: doc-nikola-assessment
    type: medicalExpertise
    title: Assessment for support at school
    status: scheduled
    issuedAt: !time -11d 09:30
    issuer: *specialist
    diagnoses: *asthma
    committee: Paediatric advisory committee
    extraFields: [{ label: Please bring, value: The asthma care plan and the latest spirometry }]
    relatedDocumentIds: [doc-nikola-asthma-plan]
  - id: doc-nikola-asthma-stay
    type: hospitalStay
    title: Asthma attack
    status: completed
    issuedAt: !time -2y 10:30
    issuer: *specialist
    diagnoses: *asthma
    admittedAt: !time -2y-3d 19:20
    dischargedAt: !time -2y 10:00
    admissionType: Emergency
    department: Paediatrics
    procedures: [Oxygen, Nebulised salbutamol, Chest X-ray]
    outcome: Improved and discharged home
    dischargeSummary: Admitted with wheeze during a cold. Breathing was normal after two days of treatment.
    instructions: Start fluticasone twice a day. Have allergy tests in a month.
    relatedDocumentIds: [doc-nikola-allergy-1]
  - id: doc-nikola-wrist
    type: examination
    title: Wrist injury
    status: completed
    issuedAt: !time -7m 15:25
    issuer: [Dr Yavor Spasov, Northgate University Hospital]
    diagnoses: { S52.5: Fracture of the lower radius }
    specialty: Orthopaedics
    reason: Fell from a bicycle onto the left hand.
    findings: The X-ray shows a buckle fracture of the left radius, not displaced.
    procedures: [Wrist X-ray, Splint]
    treatment: Wear the splint for three weeks. No sport for six weeks.
  - <<: *vaccination
    id: doc-nikola-booster
    title: Pre-school booster
    issuedAt: !time -1y-2m 08:15
    vaccine: DTaP-IPV vaccine
    targetDisease: Diphtheria, tetanus, whooping cough and polio
    doseNumber: 5
    batchNumber: DP5521
    certificateQr: !certificate nikola-booster
  - <<: *mmr
    id: doc-nikola-mmr
    issuedAt: !time -6y-2m 08:30
    doseNumber: 1
    batchNumber: MR2094
    nextDoseDate: !date +4y+9m
    certificateQr: !certificate nikola-mmr
  - <<: *vaccination
    id: doc-nikola-bcg
    title: Tuberculosis vaccination
    issuedAt: !time -7y-3m+2d 00:00
    issuedAtPrecision: day
    issuer: [Dr Rositsa Angelova, Rosehill Maternity Hospital]
    vaccine: BCG vaccine
    targetDisease: Tuberculosis
    doseNumber: 1

labPanels:
  - title: Allergy tests
    issuer: [Immunology, City Lab]
    diagnoses: *asthma
    analytes:
      - { name: Total IgE, unit: kU/L, refHigh: 90, loincCode: 19113-0 }
      - { name: Timothy grass IgE, unit: kU/L, refHigh: 0.35, labFlag: high, loincCode: 6265-3 }
      - { name: House dust mite IgE, unit: kU/L, refHigh: 0.35, labFlag: high, loincCode: 6096-2 }
      - { name: Cat dander IgE, unit: kU/L, refHigh: 0.35, loincCode: 6833-8 }
    results:
      - {
          id: doc-nikola-allergy-1,
          sampledAt: !time -1y-11m-5d 07:00,
          values: [284, 12.6, 4.1, "<0.1"],
        }
      - { id: doc-nikola-allergy-2, sampledAt: !time -9d 07:10, values: [231, 14.2, 3.3, "<0.1"] }
