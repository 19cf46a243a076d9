/** @typedef {import("./schema").components["schemas"]} Schemas */

/**
 * @param {Schemas["LinkRequest"]} linkRequest
 * @returns {Promise<Schemas["DeviceLink"]>}
 */
export const createLink = (gateway, linkRequest) =>
  gateway.request({ method: "POST", url: "/link", data: linkRequest, isPublic: true });

/** Takes `credential` explicitly, because the client has cleared it by the time of this call. */
export const deleteLink = (gateway, credential) =>
  gateway.request({
    method: "DELETE",
    url: "/link",
    headers: { Authorization: `Bearer ${credential}` },
    isPublic: true,
  });
