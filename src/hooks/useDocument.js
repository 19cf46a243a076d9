import { useSelector } from "react-redux";

import { selectDocument } from "../store/documents/documentSelectors";

/** Returns undefined if the document is deleted or not downloaded. */
export const useDocument = (profileId, documentId) =>
  useSelector((state) => selectDocument(state, profileId, documentId));
