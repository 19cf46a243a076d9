import { getDocumentType } from "../../constant/documentTypes";
import { formatSampleDate } from "../analyteSeries";
import { describeAnalyte } from "../analyteText";
import { describeStatus } from "../documentText";
import { describeEntry } from "../entryText";
import { joinParts } from "../text";
import { getResultBadges } from "../trendPoints";
import { getStatusKey, isCurrentFact } from "./clinicalFacts";

// A row is `{ title, detail, badges, sources, documentId }`. `badges` are StatusBadge props, and
// `sources` are lines that say where the row comes from.

const TRANSLATED_STATUSES = [
  "inactive",
  "resolved",
  "remission",
  "completed",
  "stopped",
  "planned",
  "onhold",
];

const joinDistinct = (texts, separator = "; ") =>
  [...new Set(texts.filter(Boolean))].join(separator);

// One dose to a line, because a dose can itself contain "; ".
const joinDoses = (doses) => joinDistinct(doses, "\n");

const getFactStatusText = (fact, t) => {
  if (isCurrentFact(fact)) return "";
  const key = getStatusKey(fact);
  return TRANSLATED_STATUSES.includes(key) ? t(`summary.statuses.${key}`) : fact.status;
};

const getFactBadges = (facts, t) => {
  const label = joinDistinct(facts.map((fact) => getFactStatusText(fact, t)));
  return label ? [{ label, tone: "neutral" }] : [];
};

const formatDocumentLabel = (document, { t, formatIssueDate }) =>
  `${t(`documents.types.${getDocumentType(document.type).name}.singular`)}, ${formatIssueDate(document)}`;

export const describeFact = (fact, locale) => ({
  title: fact.name,
  detail: joinParts(fact.code, fact.detail),
  badges: getFactBadges([fact], locale.t),
  sources: [
    joinParts(
      locale.t("summary.sources.official"),
      fact.document && formatDocumentLabel(fact.document, locale),
    ),
  ],
  documentId: fact.document?.id,
});

export const describeDiagnosis = ({ code, name, document }, locale) =>
  describeFact({ name: name || code, code: name && code, document }, locale);

export const describeOwnEntry = (entry, locale) => ({
  ...describeEntry(entry, locale),
  badges: [],
  sources: [
    joinParts(locale.t("summary.sources.selfEntered"), locale.formatDate(entry.recordedAt)),
  ],
  isSelfEntered: true,
});

const getDose = ({ items }) => joinDoses(items.map(({ dose }) => dose));

const describeMedicineSource = ({ document, items, isOutdated }, showsDose, locale) => {
  const { t } = locale;
  const isDispensed = items.every(({ dispensed }) => dispensed === true);
  const isUndispensed = items.every(({ dispensed }) => dispensed === false);
  const isSupplyStatus = ["dispensed", "partiallyDispensed"].includes(document.status);
  const status = isOutdated ? "expired" : document.status;
  const statusText = describeStatus(status, t).label;
  const supplyText =
    (isDispensed && t("documents.medicines.dispensed")) ||
    (isUndispensed && t("documents.medicines.notDispensed"));
  return joinParts(
    formatDocumentLabel(document, locale),
    // The item's own supply is more exact than a status that covers the whole prescription.
    !(supplyText && isSupplyStatus && !isOutdated) && statusText,
    supplyText,
    showsDose && getDose({ items }),
  );
};

export const describeMedicine = ({ name, state, facts, sources }, locale) => {
  const { t } = locale;
  const officialDose = joinDoses(facts.map(({ detail }) => detail));
  const dose = sources.map(getDose).find(Boolean) ?? officialDose;
  const officialSource = joinParts(
    t("summary.sources.officialList"),
    joinDistinct(facts.map((fact) => getFactStatusText(fact, t))),
    facts.every((fact) => !getStatusKey(fact)) && t("summary.statuses.unknown"),
    officialDose !== dose && officialDose,
  );
  const isStopped = sources[0]?.document.status === "stopped";
  const stateBadges = {
    conflicting: [{ label: t("summary.checkMedicine"), tone: "warning", icon: "alert-outline" }],
    notCurrent: getFactBadges(isStopped ? [{ status: "stopped" }] : facts, t),
  };
  return {
    title: name,
    detail: dose || t("summary.noDose"),
    badges: stateBadges[state] ?? [],
    sources: [
      ...sources.map((source, index) => describeMedicineSource(source, index > 0, locale)),
      ...(facts.length > 0 ? [officialSource] : []),
    ],
    documentId: sources[0]?.document.id,
  };
};

/** `documents` are the vaccinations with one vaccine, newest first. */
export const describeVaccine = (documents, { t, formatIssueDate }) => {
  const [latest] = documents;
  const { vaccine, targetDisease, doseNumber } = latest.payload;
  return {
    title: vaccine,
    detail: joinParts(
      targetDisease,
      doseNumber && t("documents.certificate.dose", { number: doseNumber }),
    ),
    badges: ["completed", ""].includes(latest.status) ? [] : [describeStatus(latest.status, t)],
    sources: [
      joinParts(
        formatIssueDate(latest),
        documents.length > 1 && t("summary.latestOf", { totalCount: documents.length }),
      ),
    ],
    documentId: latest.id,
  };
};

export const describeLabValue = (result, locale) => {
  const { document, analyte } = result;
  const { valueText, rangeText } = describeAnalyte(analyte, locale);
  const range = analyte.refText || rangeText;
  return {
    title: analyte.name,
    detail: `${valueText} ${analyte.unit ?? ""}`.trim(),
    badges: getResultBadges(result, locale.t),
    sources: [
      joinParts(
        formatSampleDate(document, locale),
        range && locale.t("analytes.range.label", { range }),
      ),
    ],
    documentId: document.id,
  };
};
