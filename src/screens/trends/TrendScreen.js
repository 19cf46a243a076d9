const TrendScreen = () => null;

export default TrendScreen;
