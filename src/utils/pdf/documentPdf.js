import { getDocumentType } from "../../constant/documentTypes";
import { MARKER_STYLES } from "../analytes";
import { describeAnalyte } from "../analyteText";
import { getIssueDate, isPastDate } from "../dates";
import { hasVoidStatus } from "../documentStatus";
import {
  describeFields,
  describeStatus,
  formatQuantity,
  getDiagnoses,
  getDocumentNumber,
} from "../documentText";
import { joinParts } from "../text";
import { markup } from "./markup";
import { buildPdf, renderBadge, renderNotice, renderSection, renderTable } from "./pdfPage";
import { renderQrCode } from "./qrCodeSvg";

const getHeaders = (names, t) => names.map((name) => t(`sharing.pdf.columns.${name}`));

const renderAnalytes = (analytes, locale) => {
  const { t } = locale;
  const rows = analytes.map((analyte) => {
    const { marker, markerText, valueText, rangeText } = describeAnalyte(analyte, locale);
    return [
      analyte.name,
      markup`<b>${valueText}</b> ${analyte.unit}`,
      joinParts(rangeText, analyte.refText !== rangeText && analyte.refText),
      marker && renderBadge({ label: markerText, ...MARKER_STYLES[marker] }),
    ];
  });
  const headers = getHeaders(["test", "result", "range", "marker"], t);
  return renderSection(
    t("analytes.title"),
    rows.length > 0
      ? renderTable({ widths: [32, 24, 24, 20], headers, rows })
      : markup`<p>${t("analytes.none")}</p>`,
  );
};

const renderMedicines = (items, locale) => {
  const { t } = locale;
  const rows = items.map((item) => [
    markup`<b>${item.medicineName}</b>`,
    item.dose,
    joinParts(
      formatQuantity(item, locale),
      item.dispensed === true && t("documents.medicines.dispensed"),
      item.dispensed === false && t("documents.medicines.notDispensed"),
    ),
  ]);
  const headers = getHeaders(["medicine", "dose", "quantity"], t);
  return renderSection(
    t("documents.medicines.title"),
    renderTable({ widths: [33, 37, 30], headers, rows }),
  );
};

const renderActivities = (activities, { t, formatDate }) => {
  const describeDate = (key, date) =>
    date && t(`documents.activities.${key}`, { date: formatDate(date) });
  const rows = activities.map(({ name, frequency, lastPerformedDate, nextDueDate }) => [
    markup`<b>${name}</b>`,
    frequency,
    joinParts(
      describeDate("lastPerformed", lastPerformedDate),
      describeDate(nextDueDate && isPastDate(nextDueDate) ? "wasDue" : "nextDue", nextDueDate),
    ),
  ]);
  const headers = getHeaders(["activity", "frequency", "dates"], t);
  return renderSection(
    t("documents.activities.title"),
    renderTable({ widths: [33, 22, 45], headers, rows }),
  );
};

const renderCertificate = ({ certificateQr, validUntil }, { t, formatDate }) => {
  const validityKey = validUntil && isPastDate(validUntil) ? "expired" : "validUntil";
  const validity =
    validUntil && t(`documents.certificate.${validityKey}`, { date: formatDate(validUntil) });
  return renderSection(
    joinParts(t("documents.certificate.title"), validity),
    markup`<figure>${renderQrCode(certificateQr) ?? t("documents.certificate.tooLong")}</figure>`,
  );
};

const renderLabelledValues = (title, fields) =>
  renderSection(
    title,
    renderTable({
      widths: [32, 68],
      rows: fields.map(({ label, value }) => [markup`<p class="small">${label}</p>`, value]),
    }),
  );

/** The user's notes are private, and are not part of the PDF. */
export const buildDocumentPdf = ({ document, isReportConfirmed }, context) => {
  const { locale } = context;
  const { t } = locale;
  const { title, type, status, payload, attachments } = document;
  const { paragraphs, details } = describeFields(document, locale);
  const isVoid = isReportConfirmed || hasVoidStatus(document);
  const diagnoses = getDiagnoses(document).map(({ code, name }) => joinParts(code, name));
  const renderLines = (heading, lines) =>
    lines.length > 0 && renderSection(heading, markup`<p>${lines.join("\n")}</p>`);

  const typeText = t(`documents.types.${getDocumentType(type).name}.singular`);
  const subtitle = markup`${joinParts(typeText, locale.formatIssueDateTime(document))} ${status && renderBadge(describeStatus(status, t))}`;
  const content = [
    status === "cancelled" && renderNotice("danger", t("documents.cancelledNotice")),
    isReportConfirmed && renderNotice("danger", t("sharing.pdf.reportConfirmed")),
    payload.analytes && renderAnalytes(payload.analytes, locale),
    payload.items?.length > 0 && renderMedicines(payload.items, locale),
    payload.activities?.length > 0 && renderActivities(payload.activities, locale),
    payload.certificateQr && !isVoid && renderCertificate(payload, locale),
    paragraphs.map(({ label, value }) => renderLines(label, [value])),
    renderLines(t("documents.diagnoses"), diagnoses),
    renderLabelledValues(t("documents.details"), [
      { label: t("documents.fields.documentNumber"), value: getDocumentNumber(document) },
      ...details,
    ]),
    renderLines(
      t("sharing.pdf.attachments"),
      attachments.map(({ fileName }) => fileName),
    ),
  ];
  return buildPdf({ title, subtitle, date: getIssueDate(document), content }, context);
};
