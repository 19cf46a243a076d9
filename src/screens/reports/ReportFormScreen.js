const ReportFormScreen = () => null;

export default ReportFormScreen;
