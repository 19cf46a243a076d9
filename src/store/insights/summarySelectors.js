import { createSelector } from "@reduxjs/toolkit";

import { groupBy } from "../../utils/groupBy";
import { getNameKey } from "../../utils/nameKey";
import { listConditions, omitRetracted } from "../../utils/summary/clinicalFacts";
import { listMedicines } from "../../utils/summary/medicines";
import { selectIsRecordDownloaded } from "../documents/documentSelectors";
import { selectProfile } from "../profiles/profilesSlice";
import { selectAreReportsDownloaded } from "../reports/reportsSlice";
import { selectEntries } from "../userRecords/userRecordSelectors";
import { selectAreUserRecordsDownloaded } from "../userRecords/userRecordsSlice";
import { selectAnalyteIndex } from "./trendSelectors";
import { selectValidDocuments, selectValidDocumentsOfType } from "./validDocuments";

const NO_FACTS = [];

const createFactSelector = (listName) => (state, profileId) =>
  selectProfile(state, profileId)?.clinicalSummary?.[listName] ?? NO_FACTS;

const selectAllergies = createSelector(createFactSelector("allergies"), omitRetracted);

const selectConditions = createSelector(
  createFactSelector("conditions"),
  selectValidDocuments,
  listConditions,
);

const selectMedicines = createSelector(
  createFactSelector("medications"),
  (state, profileId) => selectValidDocumentsOfType(state, profileId, "prescription"),
  (state, profileId) => selectValidDocumentsOfType(state, profileId, "protocol"),
  (state, profileId, today) => today,
  (officialFacts, prescriptions, protocols, today) =>
    listMedicines({ officialFacts, prescriptions, protocols }, today),
);

/** Returns the documents of each vaccine, newest first. */
const selectVaccinations = createSelector(
  (state, profileId) => selectValidDocumentsOfType(state, profileId, "vaccination"),
  (documents) => [...groupBy(documents, ({ payload }) => getNameKey(payload.vaccine)).values()],
);

// One sample can give a series several values, as a glucose tolerance test does.
const getLatestResults = (series) =>
  series.filter(({ document }) => document === series[0].document);

const selectLatestResults = createSelector(selectAnalyteIndex, (index) =>
  index
    .listSeries()
    .flatMap(getLatestResults)
    .sort((first, second) => second.time - first.time),
);

const selectDownloadStatus = createSelector(
  selectIsRecordDownloaded,
  selectAreUserRecordsDownloaded,
  selectAreReportsDownloaded,
  (documents, entries, reports) => ({ documents, entries, reports }),
);

/** Returns the input of `describeSummary`, for the screen and the PDF alike. */
export const selectHealthSummary = createSelector(
  selectAllergies,
  selectConditions,
  selectMedicines,
  selectVaccinations,
  selectLatestResults,
  selectEntries,
  selectDownloadStatus,
  (allergies, conditions, medicines, vaccinations, labResults, entries, downloadStatus) => ({
    allergies,
    conditions,
    medicines,
    vaccinations,
    labResults,
    entries,
    downloadStatus,
    isDownloaded: Object.values(downloadStatus).every(Boolean),
  }),
);
