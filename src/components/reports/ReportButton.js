const ReportButton = () => null;

export default ReportButton;
