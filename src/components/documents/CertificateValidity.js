import { useDocumentValidity } from "../../hooks/useDocumentValidity";
import { useLocale } from "../../hooks/useLocale";
import { useToday } from "../../hooks/useToday";
import { isPastDate } from "../../utils/dates";
import StatusBadge from "../common/StatusBadge";

const CertificateValidity = ({ document }) => {
  const { t, formatDate } = useLocale();
  const today = useToday();
  const { isVoid } = useDocumentValidity(document);
  const { validUntil } = document.payload;

  if (isVoid) {
    return <StatusBadge tone="danger" icon="cancel" label={t("documents.certificate.notValid")} />;
  }
  if (!validUntil) return null;
  const date = formatDate(validUntil);
  return isPastDate(validUntil, today) ? (
    <StatusBadge tone="danger" label={t("documents.certificate.expired", { date })} />
  ) : (
    <StatusBadge tone="success" label={t("documents.certificate.validUntil", { date })} />
  );
};

export default CertificateValidity;
