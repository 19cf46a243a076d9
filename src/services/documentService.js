/** @typedef {import("./schema").components["schemas"]} Schemas */

const PAGE_SIZE = 500;

/** @returns {Promise<Schemas["DocumentPage"]>} */
export const fetchDocumentPage = (gateway, { profileId, since }) =>
  gateway.request({ url: "/documents", params: { profileId, since, limit: PAGE_SIZE } });
