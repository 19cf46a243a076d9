/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["ReportList"]>} */
export const fetchReports = (gateway) => gateway.request({ url: "/reports" });

/**
 * Safe to repeat: the gateway stores one report for each `id`.
 * @param {Schemas["ReportSubmission"]} submission
 * @returns {Promise<Schemas["PublicControlReport"]>}
 */
export const postReport = (gateway, { id, documentId, comment }) =>
  gateway.request({ method: "POST", url: "/reports", data: { id, documentId, comment } });
