import { STATUS_TONES, getDocumentType } from "../constant/documentTypes";
import { joinParts } from "./text";

const LONG_FORMATS = ["paragraph", "list"];

const isPresent = (value) => value !== null && value !== undefined && value.length !== 0;

const formatField = (value, format, { formatDate, formatDateTime, formatNumber }) => {
  switch (format) {
    case "date":
      return formatDate(value);
    case "dateTime":
      return formatDateTime(value);
    case "number":
      return formatNumber(value);
    case "percent":
      return `${formatNumber(value)}%`;
    case "list":
      return value.length === 1 ? value[0] : value.map((item) => `•  ${item}`).join("\n");
    default:
      return value;
  }
};

/**
 * Returns the document's non-empty fields as `{ label, value }`: `paragraphs` for long text and
 * `details` for the rest. `locale` is the result of `useLocale`.
 */
export const describeFields = ({ type, issuerName, facilityName, payload }, locale) => {
  const { t, formatNumber } = locale;
  const fields = Object.entries(getDocumentType(type).fields)
    .filter(([name]) => isPresent(payload[name]))
    .map(([name, format]) => ({
      label: t(`documents.fields.${name}`),
      value: formatField(payload[name], format, locale),
      isLong: LONG_FORMATS.includes(format),
    }));
  const extraFields = (payload.extraFields ?? []).map(({ label, value }) => ({
    label,
    value: typeof value === "number" ? formatNumber(value) : value,
  }));
  const details = [
    { label: t("documents.fields.issuerName"), value: issuerName },
    { label: t("documents.fields.facilityName"), value: facilityName },
    ...fields.filter(({ isLong }) => !isLong),
    ...extraFields,
  ];
  return {
    paragraphs: fields.filter(({ isLong }) => isLong),
    details: details.filter(({ value }) => isPresent(value)),
  };
};

/** Returns `{ label, tone }`. A status that the app does not know is shown as given. */
export const describeStatus = (status, t) =>
  Object.hasOwn(STATUS_TONES, status)
    ? { label: t(`documents.statuses.${status}`), tone: STATUS_TONES[status] }
    : { label: status, tone: "neutral" };

/** Returns the named diagnoses, then the codes that have no name, as `{ code, name }`. */
export const getDiagnoses = ({ diagnosisCodes, payload }) => {
  const diagnoses = (payload.diagnoses ?? []).filter(({ code, name }) => code || name);
  const unnamedCodes = diagnosisCodes.filter(
    (code) => code && !diagnoses.some((diagnosis) => diagnosis.code === code),
  );
  return [...diagnoses, ...unnamedCodes.map((code) => ({ code, name: null }))];
};

export const getDocumentNumber = ({ id, payload }) => payload.documentNumber || id;

export const getIssuerText = ({ issuerName, facilityName }) =>
  joinParts(issuerName, facilityName !== issuerName && facilityName);

export const formatQuantity = ({ quantity, quantityUnit }, { t, formatNumber }) => {
  if (!isPresent(quantity)) return "";
  return quantityUnit
    ? `${formatNumber(quantity)} ${quantityUnit}`
    : t("documents.medicines.quantity", { quantity: formatNumber(quantity) });
};
