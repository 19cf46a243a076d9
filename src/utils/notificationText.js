import { getDocumentType } from "../constant/documentTypes";
import { joinParts } from "./text";

const REPORT_APPEARANCES = {
  resolvedConfirmed: { icon: "flag-checkered", color: "success" },
  resolvedRejected: { icon: "flag-remove-outline", color: "neutral" },
};
const OPEN_REPORT_APPEARANCE = { icon: "flag-outline", color: "warning" };

const describeDocument = ({ kind, documentType, status, isCorrection, title, body }, t) => {
  const { name, icon, color } = getDocumentType(documentType);
  const headingKeys =
    kind === "referralStatus"
      ? [`notifications.referral.${status}`, "notifications.referral.other"]
      : `notifications.${isCorrection ? "corrected" : "new"}.${name}`;
  return { icon, color, heading: t(headingKeys), text: joinParts(title, body) };
};

const describeReport = ({ status, title }, t) => ({
  ...(REPORT_APPEARANCES[status] ?? OPEN_REPORT_APPEARANCE),
  heading: t([`notifications.report.${status}`, "notifications.report.other"]),
  text: title,
});

const describeMessage = (notification, language) => {
  const { title, body } = notification.texts?.[language] ?? notification;
  return { icon: "bullhorn-outline", color: "neutral", heading: title, text: body };
};

/** Returns `{ icon, color, heading, text }`. An unknown kind is shown as a system message. */
export const describeNotification = (notification, { t, language }) => {
  switch (notification.kind) {
    case "newDocument":
    case "referralStatus":
      return describeDocument(notification, t);
    case "reportStatus":
      return describeReport(notification, t);
    default:
      return describeMessage(notification, language);
  }
};
