const HealthSummaryScreen = () => null;

export default HealthSummaryScreen;
