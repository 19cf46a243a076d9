import moment from "moment";

/** The format of a calendar date, which belongs to no time zone and sorts as text. */
export const CALENDAR_DATE_FORMAT = "YYYY-MM-DD";

const padNumber = (value, length) => String(value).padStart(length, "0");

/** Returns the local calendar date of `date`. Avoids moment, as it runs once for each document. */
export const toCalendarDate = (date) =>
  `${padNumber(date.getFullYear(), 4)}-${padNumber(date.getMonth() + 1, 2)}-${padNumber(date.getDate(), 2)}`;

/** Returns local midnight of `calendarDate`. */
export const parseCalendarDate = (calendarDate) =>
  moment(calendarDate, CALENDAR_DATE_FORMAT).toDate();

export const getToday = () => toCalendarDate(new Date());

export const addToCalendarDate = (calendarDate, amount, unit) =>
  toCalendarDate(moment(calendarDate, CALENDAR_DATE_FORMAT).add(amount, unit).toDate());

/** A date is valid through its last day, until local midnight. */
export const isPastDate = (calendarDate, today = getToday()) => calendarDate < today;

export const getAgeInMonths = (birthDate) => moment().diff(parseCalendarDate(birthDate), "months");

/** A document with a precision has no time of day, so its UTC date holds in every time zone. */
export const getIssueDate = ({ issuedAt, payload }) =>
  payload.issuedAtPrecision ? issuedAt.slice(0, 10) : toCalendarDate(new Date(issuedAt));
