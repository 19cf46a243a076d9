const VOID_STATUSES = ["cancelled", "notDone", "rejected"];
const USABLE_STATUSES = ["active", "partiallyDispensed"];

/** True if the document's status says that its care did not, or will not, take place. */
export const hasVoidStatus = ({ status }) => VOID_STATUSES.includes(status);

/** True if a referral's or prescription's status lets it be used, whatever its dates. */
export const hasUsableStatus = ({ status }) => USABLE_STATUSES.includes(status);
