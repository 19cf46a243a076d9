import { useSelector } from "react-redux";

import { useLocale } from "../../hooks/useLocale";
import { selectDocumentNotes } from "../../store/userRecords/userRecordSelectors";
import Section from "../common/Section";
import NoteCard from "./NoteCard";

const DocumentNotes = ({ document }) => {
  const { t } = useLocale();
  const notes = useSelector((state) => selectDocumentNotes(state, document));

  if (notes.length === 0) return null;
  return (
    <Section title={t("notes.onDocument")}>
      {notes.map((note) => (
        <NoteCard key={note.id} note={note} showsDocument={false} />
      ))}
    </Section>
  );
};

export default DocumentNotes;
