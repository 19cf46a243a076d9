const ReportsScreen = () => null;

export default ReportsScreen;
