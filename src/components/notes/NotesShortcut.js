const NotesShortcut = () => null;

export default NotesShortcut;
