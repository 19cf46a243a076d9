# Demo data: Maria Petrova's lab results.
aliases:
  - &lab [Lab 3, City Lab]
  - &anaemia { D50.9: Iron deficiency anaemia }

labPanels:
  - title: Full blood count
    issuer: *lab
    analytes:
      # No LOINC code, as in minimal-document.yaml: this series joins by name.
      - { name: Hemoglobin, unit: g/L, refLow: 120, refHigh: 160 }
      - { name: Red blood cells, unit: 10¹²/L, refLow: 3.8, refHigh: 5.2, loincCode: 789-8 }
      - { name: Mean cell volume, unit: fL, refLow: 80, refHigh: 98, loincCode: 787-2 }
      - { name: White blood cells, unit: 10⁹/L, refLow: 3.5, refHigh: 10.5, loincCode: 6690-2 }
      - { name: Platelets, unit: 10⁹/L, refLow: 140, refHigh: 400, loincCode: 777-3 }
    results:
      - {
          id: doc-maria-blood-count-1,
          sampledAt: !time -5y-1m 06:10,
          values: [134, 4.6, 89, 6.2, 255],
        }
      - {
          id: doc-maria-blood-count-2,
          sampledAt: !time -3y-7m 06:25,
          values: [118, 4.0, 84, 9.1, 231],
        }
      - {
          id: doc-maria-blood-count-3,
          sampledAt: !time -2y-10m-8d 06:05,
          values: [125, 4.4, 86, 5.8, 268],
        }
      - {
          id: doc-maria-blood-count-4,
          sampledAt: !time -1y-1m-2d 06:40,
          values: [131, 4.5, 88, 6.6, 274],
        }
      - {
          id: doc-maria-blood-count-5,
          sampledAt: !time -8m-6d 06:15,
          values: [127, 4.4, 85, 7.3, 290],
        }
      - id: doc-maria-blood-count-6
        sampledAt: !time -4d 06:20
        values: [108, 4.1, 76, 6.4, 412]
        diagnoses: *anaemia
        conclusion: Mild anaemia with small red cells, consistent with iron deficiency.
        relatedDocumentIds: [doc-maria-anaemia-exam, doc-maria-iron-4]
  - title: Iron studies
    issuer: *lab
    diagnoses: *anaemia
    analytes:
      - { name: Ferritin, unit: µg/L, refLow: 15, refHigh: 150, loincCode: 2276-4 }
      - { name: Iron, unit: µmol/L, refLow: 9, refHigh: 30, loincCode: 14798-3 }
      - { name: C-reactive protein, unit: mg/L, refHigh: 5, loincCode: 1988-5 }
    results:
      - { id: doc-maria-iron-1, sampledAt: !time -3y-7m 06:24, values: [13, 8.4, 2.1] }
      - { id: doc-maria-iron-2, sampledAt: !time -1y-1m-2d 06:39, values: [46, 17.2, "<0.5"] }
      - { id: doc-maria-iron-3, sampledAt: !time -8m-6d 06:14, values: [31, 13.5, 3.8] }
      - { id: doc-maria-iron-4, sampledAt: !time -4d 06:19, values: [8, 6.1, "<0.5"] }
  - title: Thyroid function
    issuer: *lab
    diagnoses: { E03.9: Hypothyroidism }
    analytes:
      - { name: TSH, unit: mIU/L, refLow: 0.4, refHigh: 4.0, loincCode: 3016-3 }
      - { name: Free T4, unit: pmol/L, refLow: 12, refHigh: 22, loincCode: 14920-3 }
    results:
      - { id: doc-maria-thyroid-1, sampledAt: !time -2y-10m-8d 06:04, values: [9.8, 10.1] }
      - { id: doc-maria-thyroid-2, sampledAt: !time -2y-7m 06:30, values: [5.1, 12.8] }
      - { id: doc-maria-thyroid-3, sampledAt: !time -1y-10m 06:45, values: [2.9, 15.2] }
      - { id: doc-maria-thyroid-4, sampledAt: !time -11m-14d 06:20, values: [2.2, 16.4] }
      - id: doc-maria-thyroid-5
        sampledAt: !time -6m-25d 06:35
        status: corrected
        values: [2.6, 15.9]
        conclusion: Free T4 was first reported in the wrong unit and has been corrected.
      - { id: doc-maria-thyroid-6, sampledAt: !time -27d 06:10, values: [2.4, 16.1] }
  - title: Cholesterol and glucose
    issuer: *lab
    diagnoses: { Z00.0: General health check }
    analytes:
      - { name: Total cholesterol, unit: mmol/L, refHigh: 5.2, loincCode: 14647-2 }
      - { name: HDL cholesterol, unit: mmol/L, refLow: 1.2, loincCode: 14646-4 }
      - { name: LDL cholesterol, unit: mmol/L, refHigh: 3.0, loincCode: 22748-8 }
      - { name: Glucose, unit: mmol/L, refLow: 3.9, refHigh: 6.1, loincCode: 14749-6 }
    results:
      - { id: doc-maria-lipids-1, sampledAt: !time -2y-10m-8d 06:03, values: [5.8, 1.5, 3.7, 4.9] }
      - { id: doc-maria-lipids-2, sampledAt: !time -1y-1m-2d 06:38, values: [4.8, 1.6, 2.7, 5.0] }
  - title: Throat swab
    issuer: [Microbiology, City Lab]
    diagnoses: { J03.0: Streptococcal tonsillitis }
    analytes:
      - { name: Group A streptococcus, refText: Negative, labFlag: abnormal, loincCode: 78012-2 }
    results:
      - id: doc-maria-throat-swab
        sampledAt: !time -2m-9d 07:55
        values: [Positive]
        relatedDocumentIds: [doc-maria-throat-exam]
