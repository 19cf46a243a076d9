const DocumentNotes = () => null;

export default DocumentNotes;
