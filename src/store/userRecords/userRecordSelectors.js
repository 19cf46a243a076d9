import { createSelector } from "@reduxjs/toolkit";

import { selectOwnProfile, selectProfiles } from "../profiles/profilesSlice";
import { selectUserRecordState } from "./userRecordsSlice";

const NO_RECORDS = [];

// An unchanged record keeps its identity, so that its row does not render again.
const recordCache = new WeakMap();

const toRecord = (id, stored) => {
  if (!recordCache.has(stored)) {
    recordCache.set(stored, {
      ...stored.attributes,
      id,
      recordKind: stored.kind,
      isPending: "sequenceNumber" in stored && !stored.errorCode,
      errorCode: stored.errorCode ?? null,
    });
  }
  return recordCache.get(stored);
};

const selectRecordsById = createSelector(
  (state) => selectUserRecordState(state).versions,
  (state) => selectUserRecordState(state).changes,
  (versions, changes) => {
    const recordsById = new Map();
    for (const [id, stored] of Object.entries({ ...versions, ...changes })) {
      if (stored.attributes) recordsById.set(id, toRecord(id, stored));
    }
    return recordsById;
  },
);

/**
 * Returns the record's attributes with `id`, `recordKind`, `isPending` and `errorCode`, or
 * undefined if it is deleted.
 */
export const selectUserRecord = (state, id) => selectRecordsById(state).get(id);

// Datetimes are in UTC, so they sort as text.
const getSortKey = ({ recordedAt = "", recordedTime, updatedAt }) =>
  `${recordedAt} ${recordedTime ?? ""} ${updatedAt}`;

const selectRecordsOfKind = createSelector(
  selectRecordsById,
  (state, recordKind) => recordKind,
  (recordsById, recordKind) =>
    [...recordsById.values()]
      .filter((record) => record.recordKind === recordKind)
      .map((record) => [getSortKey(record), record])
      .sort(([firstKey], [secondKey]) => (firstKey > secondKey ? -1 : Number(firstKey < secondKey)))
      .map(([, record]) => record),
);

const createProfileSelector = (recordKind) =>
  createSelector(
    (state) => selectRecordsOfKind(state, recordKind),
    (state, profileId) => profileId,
    (records, profileId) => records.filter((record) => record.profileId === profileId),
  );

/** Returns the profile's notes, the last edited first. */
export const selectNotes = createProfileSelector("note");

/** Returns the profile's entries, the last recorded first. */
export const selectEntries = createProfileSelector("entry");

export const selectDocumentNotes = createSelector(
  (state, document) => selectNotes(state, document.profileId),
  (state, document) => document.id,
  (notes, documentId) => notes.filter((note) => note.documentId === documentId),
);

const selectUnlistedRecords = createSelector(
  selectRecordsOfKind,
  selectProfiles,
  (records, profiles) =>
    records.filter(({ profileId }) => !profiles.some(({ id }) => id === profileId)),
);

/** Records about a child who is no longer listed appear under the author's own profile only. */
export const selectFormerChildRecords = (state, profileId, recordKind) =>
  selectOwnProfile(state)?.id === profileId ? selectUnlistedRecords(state, recordKind) : NO_RECORDS;

const selectOtherVersionsById = createSelector(selectRecordsById, (recordsById) => {
  const otherVersionsById = new Map();
  const addVersion = (id, other) =>
    otherVersionsById.set(id, [...(otherVersionsById.get(id) ?? []), other]);
  for (const copy of recordsById.values()) {
    const original = recordsById.get(copy.conflictOfId);
    if (!original) continue;
    addVersion(copy.id, original);
    addVersion(original.id, copy);
  }
  return otherVersionsById;
});

/** Returns the record's conflict copies, and the original if it is a copy itself. */
export const selectOtherVersions = (state, id) =>
  selectOtherVersionsById(state).get(id) ?? NO_RECORDS;

export const selectWasKept = (state, id) => id in selectUserRecordState(state).keptIds;

/** Returns "rejected", "twoVersions", "kept", "pending", or null for a synced record. */
export const selectRecordStatus = (state, { id, errorCode, isPending }) => {
  if (errorCode) return "rejected";
  if (selectOtherVersions(state, id).length > 0) return "twoVersions";
  if (selectWasKept(state, id)) return "kept";
  return isPending ? "pending" : null;
};

export const selectNeedsReview = (state, record) =>
  ![null, "pending"].includes(selectRecordStatus(state, record));

/** Counts the records that the profile's list of `recordKind` marks for review. */
export const selectReviewCount = createSelector(
  selectUserRecordState,
  (state, profileId, recordKind) =>
    (recordKind === "note" ? selectNotes : selectEntries)(state, profileId),
  selectFormerChildRecords,
  (userRecords, records, formerChildRecords) =>
    [...records, ...formerChildRecords].filter((record) =>
      selectNeedsReview({ userRecords }, record),
    ).length,
);
