const ReportNotice = () => null;

export default ReportNotice;
