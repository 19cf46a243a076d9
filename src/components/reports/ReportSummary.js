import { useLocale } from "../../hooks/useLocale";
import { describeRejection, describeReportStatus } from "../../utils/reports";
import AppText from "../common/AppText";
import Card from "../common/Card";
import WrapRow from "../common/WrapRow";
import ReportStatusBadge from "./ReportStatusBadge";

/** Where the report stands, and what happens next. */
const ReportSummary = ({ report: { status, errorCode } }) => {
  const { t } = useLocale();
  const { headline, explanation } = describeReportStatus(status, t);
  return (
    <Card>
      <WrapRow>
        <ReportStatusBadge status={status} />
      </WrapRow>
      <AppText role="heading" aria-level={2} variant="title">
        {headline}
      </AppText>
      <AppText color="secondaryText">
        {errorCode ? describeRejection(errorCode, t) : explanation}
      </AppText>
    </Card>
  );
};

export default ReportSummary;
