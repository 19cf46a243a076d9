import { selectNotes } from "../../src/store/userRecords/userRecordSelectors";
import { saveUserRecord } from "../../src/store/userRecords/userRecordThunks";
import { PARENT } from "./fixtures";

export const addNote = ({ store }, text, profileId = PARENT.id) =>
  store.dispatch(saveUserRecord({ recordKind: "note", fields: { profileId, text } }));

export const getNoteTexts = ({ store }, profileId = PARENT.id) =>
  selectNotes(store.getState(), profileId)
    .map(({ text }) => text)
    .sort();
