import { randomUUID } from "node:crypto";

import axios from "axios";

import devSettings from "../../dev/backend/dev-settings.json";
import { GATEWAY_URL } from "./environment";

/** The record system's API on the real gateway. */
export const recordSystem = axios.create({
  baseURL: `${GATEWAY_URL}/record-system`,
  headers: { Authorization: `Bearer ${devSettings.recordSystemApiKey}` },
});
recordSystem.interceptors.response.use(null, ({ message, response }) => {
  throw new Error(`${message}: ${JSON.stringify(response?.data)}`);
});

/** Enrols a citizen whom no other test uses, and returns the enrolment. */
export const enrolCitizen = async (overrides) => {
  const id = randomUUID();
  const citizen = {
    citizenId: `c-${id}`,
    profileId: `p-${id}`,
    displayName: "Maria Petrova",
    birthDate: "1989-03-06",
    ...overrides,
  };
  await recordSystem.post("/citizens", { citizens: [citizen] });
  return citizen;
};

/** Ingests `documents` for the citizen, with ids of their own, and returns them. */
export const ingestDocuments = async ({ profileId }, documents, options) => {
  const ingestedDocuments = documents.map((document) => ({
    ...document,
    id: `doc-${randomUUID().slice(0, 8)}`,
    profileId,
  }));
  await recordSystem.post("/documents", { documents: ingestedDocuments, ...options });
  return ingestedDocuments;
};

export const createPairingPayload = async (citizenId) =>
  (await recordSystem.post(`/citizens/${citizenId}/pairing-codes`)).data.payload;
