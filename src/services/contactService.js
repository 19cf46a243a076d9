/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["ContactDetails"] | null>} Null if none are saved. */
export const fetchContacts = (gateway) =>
  gateway.request({ url: "/contacts" }).catch((error) => {
    if (error.code === "not_found") return null;
    throw error;
  });

/** @param {Schemas["ContactsInput"]} contacts */
export const putContacts = (gateway, contacts) =>
  gateway.request({ method: "PUT", url: "/contacts", data: contacts });

export const deleteContacts = (gateway) => gateway.request({ method: "DELETE", url: "/contacts" });
