const ReportBadge = () => null;

export default ReportBadge;
