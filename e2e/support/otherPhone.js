import { Agent } from "node:http";

import axios from "axios";

import { GATEWAY_URL } from "./environment";
import { createPairingPayload } from "./recordSystem";

/** Links a device for the citizen, and returns an axios instance with its credential. */
export const linkHttpClient = async ({ citizenId }) => {
  const payload = await createPairingPayload(citizenId);
  const { deviceCredential } = (await axios.post(`${GATEWAY_URL}/link`, { payload })).data;
  const headers = { Authorization: `Bearer ${deviceCredential}` };
  // The gateway may close an idle connection just as a request reuses it.
  const httpAgent = new Agent({ keepAlive: false });
  return axios.create({ baseURL: GATEWAY_URL, headers, httpAgent });
};

/** Links a second phone of the citizen, which writes notes and entries through the API. */
export const linkOtherPhone = async (citizen) => {
  const http = await linkHttpClient(citizen);
  let sequenceNumber = 0;

  return {
    /** Writes `records` of `kind`, each over its `revision` if it has one. Returns the response. */
    push: async (kind, records) => {
      const changes = records.map(({ id, revision, versionVector, ...attributes }) => ({
        id,
        kind,
        attributes,
        baseRevision: revision,
        sequenceNumber: ++sequenceNumber,
      }));
      const body = { installationId: "other-phone", changes };
      return (await http.post("/sync", body)).data;
    },
  };
};
