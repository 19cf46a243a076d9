/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["NotificationList"]>} */
export const fetchNotifications = (gateway) => gateway.request({ url: "/notifications" });

export const sendReadStatus = (gateway, ids) =>
  gateway.request({ method: "POST", url: "/notifications/read", data: { ids } });
