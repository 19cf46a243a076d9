import { selectNotes } from "../../src/store/userRecords/userRecordSelectors";
import { saveUserRecord } from "../../src/store/userRecords/userRecordThunks";
import { PARENT } from "./fixtures";

export const editNote = ({ store }, original, text) =>
  store.dispatch(
    saveUserRecord({ recordKind: "note", original, fields: { profileId: PARENT.id, text } }),
  );

export const addNote = (phone, text) => editNote(phone, undefined, text);

export const getNoteTexts = ({ store }) =>
  selectNotes(store.getState(), PARENT.id)
    .map(({ text }) => text)
    .sort();
