/** Equates names that differ only in case, spacing, decimal separator or Unicode form. */
export const getNameKey = (name) =>
  name.normalize("NFKC").toLowerCase().replace(/\s+/g, "").replace(/,/g, ".");
