export const PAIRING_PAYLOAD = "ANAMNA1:TESTCODE";
export const PIN = "2580";

const EMPTY_SUMMARY = { allergies: [], conditions: [], medications: [] };

export const PARENT = {
  id: "p-1",
  citizenId: "c-maria",
  displayName: "Maria Petrova",
  birthDate: "1989-03-06",
  relation: "self",
  parentCitizenId: null,
  clinicalSummary: EMPTY_SUMMARY,
};

export const CHILD = {
  id: "p-2",
  citizenId: "c-nikola",
  displayName: "Nikola Petrov",
  birthDate: "2019-09-12",
  relation: "child",
  parentCitizenId: PARENT.citizenId,
  clinicalSummary: EMPTY_SUMMARY,
};

export const HEMOGLOBIN = {
  name: "Hemoglobin",
  value: 112,
  unit: "g/L",
  refLow: 120,
  refHigh: 160,
};

export const buildLabResult = (overrides) => ({
  id: "doc-88412",
  profileId: PARENT.id,
  type: "labResult",
  issuedAt: "2025-03-04T09:12:00Z",
  title: "Complete blood count",
  issuerName: "Lab 3",
  facilityName: "City Lab",
  status: "final",
  diagnosisCodes: ["D50.9"],
  attachments: [],
  payload: { analytes: [HEMOGLOBIN] },
  ...overrides,
});

export const buildPrescription = (overrides) =>
  buildLabResult({
    id: "doc-prescription",
    type: "prescription",
    issuedAt: "2025-03-05T10:00:00Z",
    title: "Iron therapy",
    issuerName: "Dr Ivanova",
    facilityName: "Riverside Clinic",
    status: "active",
    payload: {
      items: [
        { medicineName: "Ferrous sulfate", dose: "1 tablet a day", quantity: 90, dispensed: true },
      ],
    },
    ...overrides,
  });

export const buildVaccination = (overrides) =>
  buildLabResult({
    id: "doc-vaccination",
    type: "vaccination",
    issuedAt: "2024-09-12T18:00:00Z",
    title: "Tetanus booster",
    issuerName: "Dr Marinov",
    facilityName: "Northside Practice",
    status: "completed",
    diagnosisCodes: [],
    payload: { vaccine: "Td", doseNumber: 2, certificateQr: "HC1:TEST", validUntil: "2034-09-12" },
    ...overrides,
  });
