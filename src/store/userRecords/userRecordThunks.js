import { createId } from "../../services/ids";
import { selectLink } from "../link/linkSlice";
import { saveChange } from "../saveChange";
import { selectOtherVersions, selectUserRecord } from "./userRecordSelectors";
import { recordChanged, recordKept } from "./userRecordsSlice";

const CONTENT_FIELDS = {
  note: ["profileId", "documentId", "text"],
  entry: ["profileId", "kind", "label", "value", "unit", "recordedAt", "recordedTime"],
};

const getContent = (recordKind, record) =>
  Object.fromEntries(CONTENT_FIELDS[recordKind].map((name) => [name, record[name] ?? null]));

const hasSameContent = (first, second) =>
  CONTENT_FIELDS[first.recordKind].every((name) => first[name] === second[name]);

const writeRecord = (id, kind, attributes) => (dispatch, getState) => {
  const { installationId } = selectLink(getState());
  return dispatch(saveChange(recordChanged({ id, kind, attributes, installationId })));
};

/** Returns the record that now holds the content of `original`: itself, its copy or undefined. */
const findUnchangedRecord = (state, original) =>
  [selectUserRecord(state, original.id), ...selectOtherVersions(state, original.id)].find(
    (record) => record && hasSameContent(record, original),
  );

/** Chooses where an edit of `original` goes, so that it replaces no text that the user missed. */
const findSaveTarget = (state, original, newId) => {
  if (!original) return { id: newId, conflictOfId: null };
  const unchanged = findUnchangedRecord(state, original);
  if (unchanged) return { id: unchanged.id, conflictOfId: unchanged.conflictOfId };
  if (selectUserRecord(state, original.id)) return { id: newId, conflictOfId: original.id };
  return { id: original.id, conflictOfId: null };
};

const buildAttributes = (recordKind, record) => ({
  ...getContent(recordKind, record),
  ...(recordKind === "note" && { createdAt: record.createdAt ?? record.updatedAt }),
  updatedAt: record.updatedAt,
  conflictOfId: record.conflictOfId,
});

/**
 * Saves `fields` as a new record, or over `original`: the record as it was when its form opened.
 * Resolves when the change is on disk.
 */
export const saveUserRecord =
  ({ recordKind, original, fields }) =>
  (dispatch, getState, { cipher }) => {
    const { id, conflictOfId } = findSaveTarget(getState(), original, createId(cipher));
    const record = { ...original, ...fields, conflictOfId, updatedAt: new Date().toISOString() };
    return dispatch(writeRecord(id, recordKind, buildAttributes(recordKind, record)));
  };

/** Resolves to false if another phone has edited `original` since, in which case the edit is kept. */
export const deleteUserRecord = (original) => async (dispatch, getState) => {
  const unchanged = findUnchangedRecord(getState(), original);
  if (unchanged) {
    await dispatch(writeRecord(unchanged.id, original.recordKind, null));
  } else if (selectUserRecord(getState(), original.id)) {
    dispatch(recordKept(original.id));
    return false;
  }
  return true;
};

/** Turns the record and its other versions into independent records. */
export const keepAllVersions = (id) => async (dispatch, getState) => {
  const versionIds = [id, ...selectOtherVersions(getState(), id).map((version) => version.id)];
  for (const versionId of versionIds) {
    const version = selectUserRecord(getState(), versionId);
    if (!version?.conflictOfId) continue;
    const attributes = buildAttributes(version.recordKind, { ...version, conflictOfId: null });
    await dispatch(writeRecord(versionId, version.recordKind, attributes));
  }
};
