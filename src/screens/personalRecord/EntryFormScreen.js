const EntryFormScreen = () => null;

export default EntryFormScreen;
