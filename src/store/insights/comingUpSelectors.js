import { createSelector } from "@reduxjs/toolkit";

import { listComingUp } from "../../utils/comingUp";
import { selectValidDocumentsOfType } from "./validDocuments";

export const selectComingUp = createSelector(
  (state, profileId) => selectValidDocumentsOfType(state, profileId, "referral"),
  (state, profileId) => selectValidDocumentsOfType(state, profileId, "prescription"),
  (state, profileId) => selectValidDocumentsOfType(state, profileId, "vaccination"),
  (state, profileId) => selectValidDocumentsOfType(state, profileId, "longTermCare"),
  (state, profileId, today) => today,
  (referrals, prescriptions, vaccinations, plans, today) =>
    listComingUp({ referrals, prescriptions, vaccinations, plans }, today),
);
