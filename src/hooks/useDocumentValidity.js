import { useSelector } from "react-redux";

import { selectConfirmedDocumentIds } from "../store/reports/reportSelectors";
import { hasVoidStatus } from "../utils/documentStatus";

/** `isVoid`: by the document's status or by a confirmed report, its care did not take place. */
export const useDocumentValidity = (document) => {
  const isReportConfirmed = useSelector(selectConfirmedDocumentIds).has(document.id);
  return { isReportConfirmed, isVoid: isReportConfirmed || hasVoidStatus(document) };
};
