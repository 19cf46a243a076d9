import { useSelector } from "react-redux";

import { useLocale } from "../../hooks/useLocale";
import { selectConfirmedDocumentIds } from "../../store/reports/confirmedReports";
import { isPastDate } from "../../utils/dates";
import StatusBadge from "../common/StatusBadge";

const VOID_STATUSES = ["cancelled", "notDone"];

const CertificateValidity = ({ document }) => {
  const { t, formatDate } = useLocale();
  const isReportConfirmed = useSelector(selectConfirmedDocumentIds).has(document.id);
  const { validUntil } = document.payload;

  if (isReportConfirmed || VOID_STATUSES.includes(document.status)) {
    return <StatusBadge tone="danger" icon="cancel" label={t("documents.certificate.notValid")} />;
  }
  if (!validUntil) return null;
  const date = formatDate(validUntil);
  return isPastDate(validUntil) ? (
    <StatusBadge tone="danger" label={t("documents.certificate.expired", { date })} />
  ) : (
    <StatusBadge tone="success" label={t("documents.certificate.validUntil", { date })} />
  );
};

export default CertificateValidity;
