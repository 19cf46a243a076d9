import moment from "moment";
import "moment/locale/bg";

import { getIssueDate } from "./dates";

// Importing a locale makes it moment's default.
moment.locale("en");

// No-break spaces keep a date from wrapping after its day.
const DATE_FORMATS = {
  en: {
    day: "D\u00a0MMM\u00a0YYYY",
    longDay: "D\u00a0MMMM YYYY",
    month: "MMMM YYYY",
    year: "YYYY",
  },
  bg: {
    day: "D.MM.YYYY\u00a0[г.]",
    longDay: "D\u00a0MMMM YYYY\u00a0[г.]",
    month: "MMMM YYYY\u00a0[г.]",
    year: "YYYY\u00a0[г.]",
  },
};
const TIME_FORMAT = "HH:mm";

/** Dates are calendar dates, RFC 3339 datetimes or `Date` objects, and are shown in local time. */
export const createFormatter = (language) => {
  const dateFormats = DATE_FORMATS[language];
  const numberFormat = new Intl.NumberFormat(language, { maximumSignificantDigits: 15 });
  const formatAs = (value, format) => moment(value).locale(language).format(format);

  const formatDate = (value, precision = "day") => formatAs(value, dateFormats[precision]);
  const formatTime = (value) => formatAs(value, TIME_FORMAT);
  const formatDateTime = (value) => `${formatDate(value)}, ${formatTime(value)}`;
  const formatIssueDate = (document) =>
    formatDate(getIssueDate(document), document.payload.issuedAtPrecision ?? "day");

  return {
    formatDate,
    formatTime,
    formatDateTime,
    formatIssueDate,
    formatLongDate: (value) => formatDate(value, "longDay"),
    formatIssueDateTime: (document) =>
      document.payload.issuedAtPrecision
        ? formatIssueDate(document)
        : formatDateTime(document.issuedAt),
    formatNumber: (value) => numberFormat.format(value),
  };
};
