const PersonalRecordShortcut = () => null;

export default PersonalRecordShortcut;
