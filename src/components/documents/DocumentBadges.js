import { useDocumentValidity } from "../../hooks/useDocumentValidity";
import { useLocale } from "../../hooks/useLocale";
import { countMarkers } from "../../utils/analytes";
import { describeStatus } from "../../utils/documentText";
import StatusBadge from "../common/StatusBadge";
import WrapRow from "../common/WrapRow";
import ReportBadge from "../reports/ReportBadge";

/** The document's status and report state; with `showsMarkers`, also its abnormal lab values. */
const DocumentBadges = ({ document, showsMarkers = false }) => {
  const { t } = useLocale();
  const { status, payload } = document;
  // A confirmed report overrides the status and the values: the event did not take place.
  const { isVoid, isReportConfirmed } = useDocumentValidity(document);
  const hasMarkers = showsMarkers && !isVoid;
  const { outOfRangeCount, flaggedCount } = countMarkers(hasMarkers ? payload.analytes : []);

  return (
    <WrapRow>
      {outOfRangeCount > 0 && (
        <StatusBadge tone="danger" label={t("analytes.outOfRangeBadge", { outOfRangeCount })} />
      )}
      {outOfRangeCount === 0 && flaggedCount > 0 && (
        <StatusBadge tone="warning" label={t("analytes.markers.flagged")} />
      )}
      <ReportBadge document={document} />
      {status !== "" && !isReportConfirmed && (
        <StatusBadge
          icon={status === "cancelled" ? "cancel" : undefined}
          {...describeStatus(status, t)}
        />
      )}
    </WrapRow>
  );
};

export default DocumentBadges;
