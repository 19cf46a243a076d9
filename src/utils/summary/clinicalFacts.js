import { getDiagnoses } from "../documentText";
import { getNameKey } from "../nameKey";

const RETRACTED_STATUSES = ["refuted", "cancelled", "enteredinerror", "notdone", "nottaken"];
const ENDED_STATUSES = ["inactive", "resolved", "remission", "completed", "stopped"];

/** A fact's status is free text, so "Entered-in-error" and "enteredInError" get the same key. */
export const getStatusKey = ({ status }) => (status ?? "").toLowerCase().replace(/[\s_-]/g, "");

export const omitRetracted = (facts) =>
  facts.filter((fact) => !RETRACTED_STATUSES.includes(getStatusKey(fact)));

export const isCurrentFact = (fact) => ["active", ""].includes(getStatusKey(fact));

/** A fact of unknown status has not ended: an allergy must not be shown as inactive by mistake. */
export const hasEnded = (fact) => ENDED_STATUSES.includes(getStatusKey(fact));

const getCodeKey = (code) => `code ${code.toUpperCase().replace(/[.\s]/g, "")}`;

/**
 * Returns `{ facts, diagnoses }`. Each official fact gains the latest `document` that has it as a
 * diagnosis; every other diagnosis of `documents`, newest first, is `{ code, name, document }`.
 */
export const listConditions = (officialFacts, documents) => {
  const conditionsByKey = new Map();
  const addCondition = (condition) => {
    if (condition.code) conditionsByKey.set(getCodeKey(condition.code), condition);
    if (condition.name) conditionsByKey.set(getNameKey(condition.name), condition);
    return condition;
  };
  const findCondition = ({ code, name }) => {
    const codeMatch = code && conditionsByKey.get(getCodeKey(code));
    if (codeMatch) return codeMatch;
    const nameMatch = name && conditionsByKey.get(getNameKey(name));
    return nameMatch && !(code && nameMatch.code) ? nameMatch : null;
  };

  // Retracted facts take part, so that an older document does not list a refuted condition again.
  const facts = officialFacts.map((fact) => addCondition({ ...fact }));
  const diagnoses = [];
  // A vaccination's code is the reason for the visit, not a condition.
  for (const document of documents.filter(({ type }) => type !== "vaccination")) {
    for (const diagnosis of getDiagnoses(document)) {
      const condition = findCondition(diagnosis);
      if (condition) {
        condition.document ??= document;
        condition.name ||= diagnosis.name;
      } else {
        diagnoses.push(addCondition({ ...diagnosis, document }));
      }
    }
  }
  return { facts: omitRetracted(facts), diagnoses };
};
