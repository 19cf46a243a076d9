/** @typedef {import("./schema").components["schemas"]} Schemas */

export const MAX_CHANGE_COUNT = 100;

/** @returns {Promise<Schemas["SyncResponse"]>} */
export const postChanges = (gateway, { since, installationId, changes }) =>
  gateway.request({ method: "POST", url: "/sync", data: { since, installationId, changes } });
