const TimelineScreen = () => null;

export default TimelineScreen;
