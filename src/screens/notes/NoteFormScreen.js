const NoteFormScreen = () => null;

export default NoteFormScreen;
