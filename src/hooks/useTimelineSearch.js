import { useDeferredValue, useMemo } from "react";
import { useSelector } from "react-redux";

import { selectDocuments, selectDocumentsOfType } from "../store/documents/documentSelectors";
import { selectNotes } from "../store/userRecords/userRecordSelectors";
import { filterByText, getSearchText } from "../utils/documentSearch";
import { filterNotes, getNoteSearchText } from "../utils/noteSearch";
import { useSearchIndexing } from "./useSearchIndexing";

/** Returns the matching `documents` and `notes`. With a `type`, only documents are listed. */
export const useTimelineSearch = ({ profileId, type, query }) => {
  const allDocuments = useSelector((state) => selectDocuments(state, profileId));
  const documentsOfType = useSelector((state) => selectDocumentsOfType(state, profileId, type));
  const notes = useSelector((state) => selectNotes(state, profileId));
  const documents = type ? documentsOfType : allDocuments;
  const deferredQuery = useDeferredValue(query);
  const isSearching = deferredQuery.trim() !== "";
  useSearchIndexing(allDocuments, getSearchText);
  useSearchIndexing(notes, getNoteSearchText);

  return useMemo(
    () => ({
      documents: filterByText(documents, deferredQuery, notes),
      notes: isSearching && !type ? filterNotes(notes, deferredQuery) : [],
      isSearching,
      isRecordEmpty: allDocuments.length === 0 && notes.length === 0,
    }),
    [allDocuments, documents, notes, type, deferredQuery, isSearching],
  );
};
