import { addToCalendarDate } from "../dates";
import { filterByDateRange } from "../documentDateFilter";
import { hasUsableStatus } from "../documentStatus";
import { groupBy } from "../groupBy";
import { getNameKey } from "../nameKey";
import { isCurrentFact, omitRetracted } from "./clinicalFacts";

const RECENT_MONTH_COUNT = 12;

const isStopped = ({ status }) => status === "stopped";
const hasExpired = ({ payload }, today) =>
  Boolean(payload.validUntil) && payload.validUntil < today;

const isValidProtocol = (document, today) =>
  document.status === "approved" &&
  !hasExpired(document, today) &&
  (document.payload.validFrom ?? today) <= today;

const isInForce = (document, today) =>
  document.type === "protocol"
    ? isValidProtocol(document, today)
    : hasUsableStatus(document) && !hasExpired(document, today);

/** Newest first; of two issued at once, the stopped one is the one that was replaced. */
const compareMentions = ({ document: first }, { document: second }) =>
  Date.parse(second.issuedAt) - Date.parse(first.issuedAt) || isStopped(first) - isStopped(second);

const listMentions = (documents) =>
  documents
    .flatMap((document) => (document.payload.items ?? []).map((item) => ({ document, item })))
    .sort(compareMentions);

const groupByMedicine = (mentions) =>
  groupBy(mentions, ({ item }) => getNameKey(item.medicineName));

const classifyMedicine = ({ facts, documents }, today) => {
  const isListedAsCurrent = facts.some(isCurrentFact);
  const isPrescribed = documents.some((document) => isInForce(document, today));
  const isDiscontinued =
    (facts.length > 0 && !isListedAsCurrent) || (documents.length > 0 && isStopped(documents[0]));
  if (isListedAsCurrent || isPrescribed) return isDiscontinued ? "conflicting" : "current";
  return isDiscontinued ? "notCurrent" : "recent";
};

const buildMedicine = (allFacts, mentions, today) => {
  const facts = allFacts.some(isCurrentFact) ? allFacts.filter(isCurrentFact) : allFacts;
  const documents = mentions.map(({ document }) => document);
  const [latestDocument] = documents;
  const documentInForce = documents.find((document) => isInForce(document, today));
  const getItems = (document) =>
    mentions.filter((mention) => mention.document === document).map(({ item }) => item);
  const documentWithDose = mentions.find(
    ({ document, item }) => item.dose && !isStopped(document),
  )?.document;
  const sourceDocuments = new Set([latestDocument, documentWithDose, documentInForce]);
  return {
    name: facts[0]?.name ?? mentions[0].item.medicineName,
    state: classifyMedicine({ facts, documents }, today),
    facts,
    sources: [...sourceDocuments].filter(Boolean).map((document) => ({
      document,
      items: getItems(document),
      isOutdated: hasUsableStatus(document) && hasExpired(document, today),
    })),
  };
};

/**
 * Returns each medicine once, as `{ name, state, facts, sources }`. `state` is "current",
 * "conflicting", "recent" or "notCurrent". `sources` has the latest document that names it, the
 * latest with a dose and the latest in force, once each, as `{ document, items, isOutdated }`.
 */
export const listMedicines = ({ officialFacts, prescriptions, protocols }, today) => {
  const from = addToCalendarDate(today, -RECENT_MONTH_COUNT, "months");
  const includedDocuments = new Set([
    ...prescriptions.filter(hasUsableStatus),
    ...filterByDateRange(prescriptions, { from, to: null }),
    ...protocols.filter((protocol) => isValidProtocol(protocol, today)),
  ]);
  // An old stop adds no medicine, but it does override a still older active prescription.
  const oldStops = prescriptions.filter((item) => isStopped(item) && !includedDocuments.has(item));
  const mentionsByKey = groupByMedicine(listMentions([...includedDocuments]));
  const oldStopsByKey = groupByMedicine(listMentions(oldStops));
  const factsByKey = groupBy(omitRetracted(officialFacts), ({ name }) => getNameKey(name));

  return [...new Set([...factsByKey.keys(), ...mentionsByKey.keys()])].map((key) => {
    const mentions = mentionsByKey.has(key)
      ? [...mentionsByKey.get(key), ...(oldStopsByKey.get(key) ?? [])].sort(compareMentions)
      : [];
    return buildMedicine(factsByKey.get(key) ?? [], mentions, today);
  });
};
