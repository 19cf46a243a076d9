import { PARENT } from "./fixtures";

const TIMESTAMP = "2026-05-04T09:12:00Z";

export const buildNote = (overrides) => ({
  id: "note-1",
  profileId: PARENT.id,
  documentId: null,
  text: "Take after food",
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  ...overrides,
});

export const buildEntry = (overrides) => ({
  id: "entry-1",
  profileId: PARENT.id,
  kind: "allergy",
  label: "Penicillin",
  value: "Rash",
  unit: null,
  recordedAt: "2026-05-04",
  updatedAt: TIMESTAMP,
  ...overrides,
});
