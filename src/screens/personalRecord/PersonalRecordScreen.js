const PersonalRecordScreen = () => null;

export default PersonalRecordScreen;
