import { getIssueDate } from "./dates";

// A month sorts as the prefix of its days, so a partial date matches any range that it overlaps.
const DATE_LENGTHS = { year: 4, month: 7, day: 10 };

/** `from` and `to` are inclusive calendar dates; either may be null. */
export const filterByDateRange = (documents, { from, to }) => {
  if (!from && !to) return documents;
  return documents.filter((document) => {
    const length = DATE_LENGTHS[document.payload.issuedAtPrecision ?? "day"];
    const date = getIssueDate(document).slice(0, length);
    return (!from || date >= from.slice(0, length)) && (!to || date <= to.slice(0, length));
  });
};
