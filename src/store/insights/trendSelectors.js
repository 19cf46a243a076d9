import { createSelector } from "@reduxjs/toolkit";

import { indexAnalyteSeries } from "../../utils/analyteSeries";
import { getSeriesKey } from "../../utils/measurements";
import { selectEntries } from "../userRecords/userRecordSelectors";
import { selectValidDocumentsOfType } from "./validDocuments";

export const selectAnalyteIndex = createSelector(
  (state, profileId) => selectValidDocumentsOfType(state, profileId, "labResult"),
  (documents) => indexAnalyteSeries(documents),
);

/** Returns the results of `analyte`, which is `{ name, loincCode, unit }`, newest first. */
export const selectAnalyteSeries = createSelector(
  selectAnalyteIndex,
  (state, profileId, analyte) => analyte,
  (index, analyte) => index.getSeries(analyte),
);

/** Returns the entries of `measurement`, which is `{ label, unit }`, newest first. */
export const selectMeasurementSeries = createSelector(
  selectEntries,
  (state, profileId, measurement) => getSeriesKey(measurement),
  (entries, seriesKey) =>
    entries.filter((entry) => entry.kind === "measurement" && getSeriesKey(entry) === seriesKey),
);
