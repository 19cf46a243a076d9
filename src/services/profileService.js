/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["ProfileList"]>} */
export const fetchProfiles = (gateway) => gateway.request({ url: "/profiles" });
