const AddNoteButton = () => null;

export default AddNoteButton;
