import { createSelector } from "@reduxjs/toolkit";

const NO_DOCUMENTS = [];

export const selectDocumentCache = (state, profileId) => state.documents[profileId];

/** Returns the profile's documents, newest first. */
export const selectDocuments = (state, profileId) =>
  selectDocumentCache(state, profileId)?.items ?? NO_DOCUMENTS;

/** True once the profile's whole record has been downloaded at least once. */
export const selectIsRecordDownloaded = (state, profileId) =>
  selectDocumentCache(state, profileId)?.isComplete ?? false;

const selectDocumentsById = createSelector(selectDocuments, (documents) => {
  const documentsById = new Map();
  for (const document of documents) documentsById.set(document.id, document);
  return documentsById;
});

export const selectDocument = (state, profileId, documentId) =>
  selectDocumentsById(state, profileId).get(documentId);

export const selectDocumentsByType = createSelector(selectDocuments, (documents) => {
  const documentsByType = {};
  for (const document of documents) (documentsByType[document.type] ??= []).push(document);
  return documentsByType;
});

export const selectDocumentsOfType = (state, profileId, type) =>
  selectDocumentsByType(state, profileId)[type] ?? NO_DOCUMENTS;

/** Returns the documents that `document` refers to, and those that refer to it. */
export const selectRelatedDocuments = createSelector(
  (state, document) => selectDocuments(state, document.profileId),
  (state, document) => document,
  (documents, { id, payload }) =>
    documents.filter(
      (other) =>
        other.id !== id &&
        (payload.relatedDocumentIds?.includes(other.id) ||
          other.payload.relatedDocumentIds?.includes(id)),
    ),
);
