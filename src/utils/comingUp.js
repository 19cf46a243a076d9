import { addToCalendarDate } from "./dates";
import { hasUsableStatus } from "./documentStatus";
import { getNameKey } from "./nameKey";

const EXPIRY_NOTICE_DAYS = 14;
const DUE_NOTICE_DAYS = 30;
const MAX_OVERDUE_DAYS = 90;

const isFullyDispensed = ({ items, repeatCount }) =>
  !repeatCount && items?.length > 0 && items.every(({ dispensed }) => dispensed);

const listExpiries = (documents) =>
  documents
    .filter((document) => hasUsableStatus(document) && !isFullyDispensed(document.payload))
    .map((document) => ({
      kind: "expiry",
      title: document.title,
      date: document.payload.validUntil,
      document,
    }));

const isSameCourse = (first, second) =>
  ["vaccine", "targetDisease"].some(
    (field) =>
      first[field] && second[field] && getNameKey(first[field]) === getNameKey(second[field]),
  );

const hasLaterDose = ({ issuedAt, payload }, vaccinations) =>
  vaccinations.some((other) => other.issuedAt > issuedAt && isSameCourse(other.payload, payload));

const listNextDoses = (vaccinations) =>
  vaccinations
    .filter((document) => document.payload.nextDoseDate && !hasLaterDose(document, vaccinations))
    .map((document) => ({
      kind: "dose",
      title: document.title,
      date: document.payload.nextDoseDate,
      document,
    }));

const isPerformed = ({ lastPerformedDate, nextDueDate }) =>
  Boolean(lastPerformedDate) && lastPerformedDate >= nextDueDate;

const listActivities = (plans) =>
  plans
    .filter(({ status }) => status === "active")
    .flatMap((document) =>
      (document.payload.activities ?? [])
        .filter((activity) => !isPerformed(activity))
        .map(({ name, nextDueDate }) => ({
          kind: "activity",
          title: name,
          date: nextDueDate,
          document,
        })),
    );

/** Returns `{ kind, title, date, document }` for each stated date near `today`, earliest first. */
export const listComingUp = ({ referrals, prescriptions, vaccinations, plans }, today) => {
  const filterByOffset = (events, minDays, maxDays) => {
    const from = addToCalendarDate(today, minDays, "days");
    const to = addToCalendarDate(today, maxDays, "days");
    return events.filter(({ date }) => date && date >= from && date <= to);
  };
  const dueEvents = [...listNextDoses(vaccinations), ...listActivities(plans)];
  return [
    ...filterByOffset(listExpiries([...referrals, ...prescriptions]), 0, EXPIRY_NOTICE_DAYS),
    ...filterByOffset(dueEvents, -MAX_OVERDUE_DAYS, DUE_NOTICE_DAYS),
  ].sort((first, second) => first.date.localeCompare(second.date));
};
