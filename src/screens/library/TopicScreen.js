const TopicScreen = () => null;

export default TopicScreen;
