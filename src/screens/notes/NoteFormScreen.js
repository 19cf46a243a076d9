import { useForm } from "react-hook-form";

import Card from "../../components/common/Card";
import Section from "../../components/common/Section";
import TextField from "../../components/common/TextField";
import DocumentRow from "../../components/documents/DocumentRow";
import NoteDocumentLine from "../../components/notes/NoteDocumentLine";
import RecordFormLayout from "../../components/userRecords/RecordFormLayout";
import { useDocument } from "../../hooks/useDocument";
import { useLocale } from "../../hooks/useLocale";
import { useOpenedRecord } from "../../hooks/useOpenedRecord";
import { MAX_NOTE_LENGTH, cleanRecordText, findTextError } from "../../utils/recordText";

/** Takes `noteId` to edit a note. A new note takes an optional `documentId`. */
const NoteFormScreen = ({ route }) => {
  const { profileId, noteId } = route.params;
  const { t } = useLocale();
  const original = useOpenedRecord(noteId);
  const documentId = original?.documentId ?? route.params.documentId;
  const document = useDocument(profileId, documentId);
  const form = useForm({ defaultValues: { text: original?.text ?? "" } });

  const validateText = (text) =>
    findTextError(text, { maxLength: MAX_NOTE_LENGTH, requiredKey: "notes.textRequired", t });

  return (
    <RecordFormLayout
      title={t(original ? "notes.editTitle" : "notes.newTitle")}
      profileId={profileId}
      recordKind="note"
      original={original}
      form={form}
      toFields={({ text }) => ({ documentId, text: cleanRecordText(text) })}
    >
      <TextField
        control={form.control}
        name="text"
        label={t("notes.textLabel")}
        hint={t("notes.textHint")}
        rules={{ validate: validateText }}
        characterLimit={MAX_NOTE_LENGTH}
        autoFocus={!original}
        multiline
        rows={10}
      />
      {documentId && (
        <Section isMinor title={t("notes.aboutDocument")}>
          {document ? (
            <DocumentRow document={document} />
          ) : (
            <Card>
              <NoteDocumentLine profileId={profileId} documentId={documentId} />
            </Card>
          )}
        </Section>
      )}
    </RecordFormLayout>
  );
};

export default NoteFormScreen;
