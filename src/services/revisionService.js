/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Revisions"]>} */
export const fetchRevisions = (gateway) => gateway.request({ url: "/revisions" });
