const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** `locale` is the result of `useLocale`. */
export const formatByteCount = (byteCount, { t, formatNumber }) => {
  const kilobytes = Math.ceil(byteCount / KILOBYTE);
  if (kilobytes < 1000) return t("attachments.kilobytes", { size: formatNumber(kilobytes) });
  const megabytes = Number((byteCount / MEGABYTE).toFixed(1));
  return t("attachments.megabytes", { size: formatNumber(megabytes) });
};

/** The file name without its extension, and with spaces at which a long name can wrap. */
export const getAttachmentTitle = (fileName) =>
  fileName
    .replace(/\.\w+$/, "")
    .replaceAll("_", " ")
    .trim() || fileName;
