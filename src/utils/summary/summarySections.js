import { hasEnded } from "./clinicalFacts";
import {
  describeDiagnosis,
  describeOwnEntry,
  describeFact,
  describeLabValue,
  describeMedicine,
  describeVaccine,
} from "./summaryRows";

const MEDICINE_STATES = ["current", "conflicting", "recent", "notCurrent"];
// An empty section says "none recorded" only once each of its sources has been downloaded.
const SECTION_SOURCES = {
  allergies: ["entries"],
  medicines: ["documents"],
  conditions: ["documents", "entries"],
  bloodGroup: ["entries"],
  emergencyContact: ["entries"],
  vaccinations: ["documents"],
  labValues: ["documents"],
};

const listRowsByGroup = (summary, locale) => {
  const { allergies, conditions, medicines, vaccinations, labResults, entries } = summary;
  const describeAll = (items, describe) => items.map((item) => describe(item, locale));
  const describeEntries = (kind) =>
    describeAll(
      entries.filter((entry) => entry.kind === kind),
      describeOwnEntry,
    );
  const describeCurrent = (facts, entryKind) => [
    ...describeAll(
      facts.filter((fact) => !hasEnded(fact)),
      describeFact,
    ),
    ...describeEntries(entryKind),
  ];

  return {
    allergies: {
      current: describeCurrent(allergies, "allergy"),
      ended: describeAll(allergies.filter(hasEnded), describeFact),
    },
    medicines: Object.fromEntries(
      MEDICINE_STATES.map((name) => [
        name,
        describeAll(
          medicines.filter(({ state }) => state === name),
          describeMedicine,
        ),
      ]),
    ),
    conditions: {
      current: describeCurrent(conditions.facts, "condition"),
      diagnoses: describeAll(conditions.diagnoses, describeDiagnosis),
      ended: describeAll(conditions.facts.filter(hasEnded), describeFact),
    },
    bloodGroup: { current: describeEntries("bloodGroup") },
    emergencyContact: { current: describeEntries("emergencyContact") },
    vaccinations: { latest: describeAll(vaccinations, describeVaccine) },
    labValues: { latest: describeAll(labResults, describeLabValue) },
  };
};

/**
 * Returns the sections of `summary` in reading order, as `{ name, title, note, emptyText, groups }`.
 * A group is `{ name, title, rows }` and has at least one row; a section's main group has no title.
 */
export const describeSummary = (summary, locale) => {
  const { t } = locale;
  return Object.entries(listRowsByGroup(summary, locale)).map(([name, rowsByGroup]) => ({
    name,
    title: t(`summary.sections.${name}`),
    note: name === "medicines" ? t("summary.medicineRule") : "",
    emptyText: SECTION_SOURCES[name].every((source) => summary.downloadStatus[source])
      ? t("summary.noneRecorded")
      : t("summary.notDownloaded"),
    groups: Object.entries(rowsByGroup)
      .map(([groupName, rows], index) => ({
        name: groupName,
        title: index === 0 ? "" : t(`summary.groups.${groupName}`),
        rows,
      }))
      .filter(({ rows }) => rows.length > 0),
  }));
};
