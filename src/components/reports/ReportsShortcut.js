const ReportsShortcut = () => null;

export default ReportsShortcut;
