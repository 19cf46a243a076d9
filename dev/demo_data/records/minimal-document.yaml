# Demo data: a document with only the required payload fields. It is sent exactly as it is here.
id: doc-88412
profileId: p-1
type: labResult
issuedAt: "2025-03-04T09:12:00Z"
title: Complete blood count
issuerName: Lab 3
facilityName: City Lab
status: final
diagnosisCodes: [D50.9]
payload:
  analytes:
    - { name: Hemoglobin, value: 112, unit: g/L, refLow: 120, refHigh: 160 }
