import { shallowEqual, useSelector } from "react-redux";

import {
  selectConfirmedDocumentIds,
  selectDraft,
  selectHasOpenReport,
  selectSentReport,
} from "../store/reports/reportSelectors";

/** `report` and `hasDraft` are this citizen's own; `isOpen` and `isConfirmed` cover anyone's. */
export const useDocumentReport = ({ id, profileId }) =>
  useSelector(
    (state) => ({
      report: selectSentReport(state, profileId, id),
      hasDraft: selectDraft(state, profileId, id) !== undefined,
      isOpen: selectHasOpenReport(state, profileId, id),
      isConfirmed: selectConfirmedDocumentIds(state).has(id),
    }),
    shallowEqual,
  );
