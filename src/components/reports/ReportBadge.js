import { useDocumentReport } from "../../hooks/useDocumentReport";
import { useLocale } from "../../hooks/useLocale";
import StatusBadge from "../common/StatusBadge";

/** Marks a document that has an open or a confirmed report. */
const ReportBadge = ({ document }) => {
  const { t } = useLocale();
  const { isOpen, isConfirmed } = useDocumentReport(document);
  if (isConfirmed)
    return <StatusBadge tone="danger" icon="flag" label={t("reports.badge.confirmed")} />;
  if (isOpen)
    return <StatusBadge tone="warning" icon="flag-outline" label={t("reports.badge.open")} />;
  return null;
};

export default ReportBadge;
