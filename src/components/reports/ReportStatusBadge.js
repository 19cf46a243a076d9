import { useLocale } from "../../hooks/useLocale";
import { describeReportStatus } from "../../utils/reports";
import StatusBadge from "../common/StatusBadge";

const ReportStatusBadge = ({ status }) => {
  const { label, tone, icon } = describeReportStatus(status, useLocale().t);
  return <StatusBadge label={label} tone={tone} icon={icon} />;
};

export default ReportStatusBadge;
