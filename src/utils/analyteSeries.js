import { groupBy } from "./groupBy";
import { getNameKey } from "./nameKey";

// Case is significant in a unit (mIU, MIU), except in the symbol of the litre.
const getUnitKey = (unit) => (unit ?? "").normalize("NFKC").replace(/\s+/g, "").replace(/l$/, "L");

const getNameAndUnitKey = ({ name, unit }) => `${getUnitKey(unit)} name ${getNameKey(name)}`;

/** Groups results by exact name, code and unit, so that keys are built once per variant. */
const listVariants = (documents) => {
  const variantsByName = new Map();
  for (const document of documents) {
    for (const analyte of document.payload.analytes) {
      const { name, loincCode, unit } = analyte;
      let variants = variantsByName.get(name);
      if (!variants) variantsByName.set(name, (variants = []));
      const variant = variants.find((item) => item.loincCode === loincCode && item.unit === unit);
      if (variant) variant.results.push({ document, analyte });
      else variants.push({ name, loincCode, unit, results: [{ document, analyte }] });
    }
  }
  return [...variantsByName.values()].flat();
};

const getSampleTime = ({ issuedAt, payload }) => Date.parse(payload.sampledAt ?? issuedAt);

/** Returns `{ document, analyte, time }`, newest sample first, then newest document first. */
const sortResults = (variants) =>
  variants
    .flatMap(({ results }) => results)
    .map(({ document, analyte }) => ({ document, analyte, time: getSampleTime(document) }))
    .sort(
      (first, second) =>
        second.time - first.time ||
        Date.parse(second.document.issuedAt) - Date.parse(first.document.issuedAt),
    );

/**
 * Joins the analytes of lab `documents` into series of one unit and one LOINC code. An analyte
 * with no code joins by name, also to a coded series if that name has exactly one code.
 */
export const indexAnalyteSeries = (documents) => {
  const variants = listVariants(documents);
  const codedVariants = groupBy(
    variants.filter(({ loincCode }) => loincCode),
    getNameAndUnitKey,
  );
  const inferCode = (analyte) => {
    const nameMatches = codedVariants.get(getNameAndUnitKey(analyte)) ?? [];
    const codes = new Set(nameMatches.map(({ loincCode }) => loincCode));
    return codes.size === 1 ? nameMatches[0].loincCode : null;
  };
  const getSeriesKey = (analyte) => {
    const code = analyte.loincCode || inferCode(analyte);
    return code ? `${getUnitKey(analyte.unit)} code ${code}` : getNameAndUnitKey(analyte);
  };
  const variantsBySeries = groupBy(variants, getSeriesKey);

  return {
    getSeries: (analyte) => sortResults(variantsBySeries.get(getSeriesKey(analyte)) ?? []),
    listSeries: () => [...variantsBySeries.values()].map(sortResults),
  };
};

export const formatSampleDate = (document, { formatDate, formatIssueDate }) =>
  document.payload.sampledAt ? formatDate(document.payload.sampledAt) : formatIssueDate(document);
