# Demo data: the material from which documents are generated.
doctors:
  - [Dr Anna Ivanova, Linden Family Practice]
  - [Dr Petar Marinov, Riverside Medical Centre]
  - [Dr Vesela Todorova, Riverside Medical Centre]
  - [Dr Kamen Iliev, Northgate University Hospital]
  - [Dr Daniela Hristova, Northgate University Hospital]
  - [Dr Emil Yordanov, Old Town Polyclinic]
labs:
  - [Lab 3, City Lab]
  - [Clinical laboratory, Northgate University Hospital]
vaccines:
  - { vaccine: Inactivated influenza vaccine, targetDisease: Influenza }
  - { vaccine: Td booster, targetDisease: Tetanus and diphtheria }
  - { vaccine: Pneumococcal conjugate vaccine, targetDisease: Pneumococcal disease }
  - { vaccine: Recombinant hepatitis B vaccine, targetDisease: Hepatitis B }
cases:
  - diagnoses: { I10: High blood pressure }
    specialty: Cardiology
    reason: Morning headaches and raised readings at home
    findings: [Blood pressure 132/84 mmHg. Regular pulse., Blood pressure 148/92 mmHg. No swelling.]
    procedure: Ambulatory blood pressure monitoring
    medicine: { medicineName: Amlodipine 5 mg, dose: 1 tablet every morning, quantityUnit: tablets }
    labPanel: Kidney function and electrolytes
    analytes:
      - { name: Creatinine, unit: µmol/L, refLow: 44, refHigh: 80, loincCode: 14682-9 }
      - { name: Urea, unit: mmol/L, refLow: 2.8, refHigh: 8.1, loincCode: 22664-7 }
      - { name: Potassium, unit: mmol/L, refLow: 3.5, refHigh: 5.1, loincCode: 2823-3 }
  - diagnoses: { E11.9: Type 2 diabetes }
    specialty: Endocrinology
    reason: Review of blood sugar control
    findings: [Weight is stable. Normal feeling in both feet., Fasting readings are above target.]
    procedure: Diabetic eye screening
    medicine: { medicineName: Metformin 850 mg, dose: 1 tablet with supper, quantityUnit: tablets }
    labPanel: Blood sugar
    analytes:
      - { name: Glucose, unit: mmol/L, refLow: 3.9, refHigh: 6.1, loincCode: 14749-6 }
      - { name: HbA1c, unit: "%", refLow: 4.5, refHigh: 6.5, loincCode: 4548-4 }
  - diagnoses: { E78.0: High cholesterol }
    specialty: Internal medicine
    reason: Assessment of heart and stroke risk
    findings: [No muscle pain on treatment., Small plaque in the left carotid artery. No narrowing.]
    procedure: Carotid ultrasound
    medicine: { medicineName: Atorvastatin 20 mg, dose: 1 tablet at night, quantityUnit: tablets }
    labPanel: Lipid profile
    analytes:
      - { name: Total cholesterol, unit: mmol/L, refLow: 3.1, refHigh: 5.2, loincCode: 14647-2 }
      - { name: HDL cholesterol, unit: mmol/L, refLow: 1.2, refHigh: 2.2, loincCode: 14646-4 }
      - { name: Triglycerides, unit: mmol/L, refLow: 0.5, refHigh: 1.7, loincCode: 14927-8 }
  - diagnoses: { M81.0: Osteoporosis }
    specialty: Rheumatology
    reason: Back pain and loss of height
    findings: [Bone density is unchanged., Tender lower back. No new fracture.]
    procedure: Bone density scan
    medicine: { medicineName: Vitamin D3 1000 IU, dose: 1 tablet a day, quantityUnit: tablets }
    labPanel: Bone profile
    analytes:
      - { name: Vitamin D, unit: ng/mL, refLow: 30, refHigh: 100, loincCode: 62292-8 }
      - { name: Alkaline phosphatase, unit: U/L, refLow: 35, refHigh: 104, loincCode: 6768-6 }
  - diagnoses: { K21.0: Acid reflux }
    specialty: Gastroenterology
    reason: Heartburn after meals
    findings: [Soft abdomen. No weight loss., Mild inflammation of the lower oesophagus.]
    procedure: Gastroscopy
    medicine:
      { medicineName: Pantoprazole 20 mg, dose: 1 tablet before breakfast, quantityUnit: tablets }
    labPanel: Complete blood count
    analytes:
      - { name: Hemoglobin, unit: g/L, refLow: 120, refHigh: 160, loincCode: 718-7 }
      - { name: White blood cells, unit: 10⁹/L, refLow: 3.5, refHigh: 10.5, loincCode: 6690-2 }
      - { name: Platelets, unit: 10⁹/L, refLow: 140, refHigh: 400, loincCode: 777-3 }
  - diagnoses: { J44.9: Chronic obstructive pulmonary disease }
    specialty: Respiratory medicine
    reason: Cough and breathlessness on stairs
    findings: [Scattered wheeze. Oxygen saturation 95%., Clear chest. Oxygen saturation 97%.]
    procedure: Spirometry
    medicine:
      { medicineName: Tiotropium 18 mcg, dose: Inhale 1 capsule a day, quantityUnit: capsules }
    labPanel: Inflammation markers
    analytes:
      - { name: C-reactive protein, unit: mg/L, refLow: 0, refHigh: 5, loincCode: 1988-5 }
      - { name: ESR, unit: mm/h, refLow: 2, refHigh: 30, loincCode: 4537-7 }
