# Demo data: Elena Petrova's record. It has no referral, to show an empty category.
aliases:
  - &paediatrician [Dr Milena Stoeva, Linden Family Practice]
  - &otitis { H66.0: Middle ear infection }
  - &six_in_one
    type: vaccination
    title: Six-in-one vaccination
    status: completed
    issuer: *paediatrician
    vaccine: DTaP-IPV-Hib-HepB vaccine
    targetDisease: Diphtheria, tetanus, whooping cough, polio, Hib and hepatitis B

documents:
  - id: doc-elena-ear-exam
    type: examination
    title: Visit for earache
    status: completed
    issuedAt: !time -19d 07:50
    issuer: *paediatrician
    diagnoses: *otitis
    specialty: Paediatrics
    reason: Pain in the right ear and fever for three days.
    findings: Temperature 38.9 °C. The right eardrum is red and bulging. Weight 15 kg.
    treatment: Amoxicillin for seven days, and ibuprofen for pain.
    relatedDocumentIds: [doc-elena-ear-prescription]
  - id: doc-elena-ear-prescription
    type: prescription
    title: Amoxicillin and ibuprofen
    status: dispensed
    issuedAt: !time -19d 08:05
    issuer: *paediatrician
    diagnoses: *otitis
    items:
      - {
          medicineName: Amoxicillin 250 mg/5 mL,
          dose: 5 mL three times a day for 7 days,
          quantity: 120,
          quantityUnit: mL,
          dispensed: true,
        }
      - {
          medicineName: Ibuprofen 100 mg/5 mL,
          dose: 5 mL up to three times a day,
          quantity: 100,
          quantityUnit: mL,
          dispensed: true,
        }
    relatedDocumentIds: [doc-elena-ear-exam]
  - id: doc-elena-influenza
    type: vaccination
    title: Influenza vaccination
    status: notDone
    issuedAt: !time -19d 07:45
    issuer: *paediatrician
    vaccine: Nasal influenza vaccine
    targetDisease: Influenza
    nextDoseDate: !date +9d
    extraFields: [{ label: Reason, value: Postponed because of fever }]
  - id: doc-elena-check-up
    type: examination
    title: Three-year check-up
    status: completed
    issuedAt: !time -5m+4d 08:00
    issuer: *paediatrician
    diagnoses: { Z00.1: Routine child health check }
    specialty: Paediatrics
    findings: Height 96 cm, weight 14.2 kg. Speech, sight and movement are normal for her age.
    relatedDocumentIds: [doc-elena-blood-count]
  - id: doc-elena-chickenpox
    type: examination
    title: Visit for a rash
    status: completed
    issuedAt: !time -10m 13:10
    issuer: *paediatrician
    diagnoses: { B01.9: Chickenpox }
    specialty: Paediatrics
    findings: Itchy blisters on the body and scalp. Drinking well.
    treatment: Paracetamol for fever. Stay at home until every blister has crusted over.
  - id: doc-elena-stay
    type: hospitalStay
    title: Stomach infection with dehydration
    status: completed
    issuedAt: !time -1y-8m 10:20
    issuer: [Dr Boris Nedev, Northgate Children's Clinic]
    diagnoses: { A09.0: Gastroenteritis }
    admittedAt: !time -1y-8m-2d 17:45
    dischargedAt: !time -1y-8m 10:00
    admissionType: Emergency
    department: Paediatrics
    procedures: [Fluids through a drip]
    outcome: Recovered and discharged home
    instructions: Offer small drinks often, and normal food as her appetite returns.
  - id: doc-elena-mmr
    type: vaccination
    title: Measles, mumps and rubella vaccination
    status: completed
    issuedAt: !time -2y-4m 08:20
    issuer: *paediatrician
    vaccine: MMR vaccine
    targetDisease: Measles, mumps and rubella
    doseNumber: 1
    batchNumber: MR6318
    certificateQr: !certificate elena-mmr
  - { <<: *six_in_one, id: doc-elena-six-in-one-1, issuedAt: !time -3y-3m 08:00, doseNumber: 1 }
  - { <<: *six_in_one, id: doc-elena-six-in-one-2, issuedAt: !time -3y-2m 08:10, doseNumber: 2 }
  - <<: *six_in_one
    id: doc-elena-six-in-one-3
    issuedAt: !time -3y-1m 08:05
    doseNumber: 3
    certificateQr: !certificate elena-six-in-one

labPanels:
  - title: Full blood count
    issuer: [Lab 3, City Lab]
    analytes:
      - { name: Hemoglobin, unit: g/L, refLow: 110, refHigh: 140, loincCode: 718-7 }
      - { name: White blood cells, unit: 10⁹/L, refLow: 5, refHigh: 15, loincCode: 6690-2 }
      - { name: Platelets, unit: 10⁹/L, refLow: 200, refHigh: 450, loincCode: 777-3 }
    results:
      - { id: doc-elena-blood-count, sampledAt: !time -5m+2d 06:50, values: [122, 8.4, 318] }
