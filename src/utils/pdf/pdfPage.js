import { toCalendarDate } from "../dates";
import { joinParts } from "../text";
import { markup } from "./markup";
import { buildStyles } from "./pdfStyles";

// Two-byte letters must stay within the 255 bytes that a file name can have.
const MAX_NAME_PART_LENGTH = 36;

export const renderBadge = ({ label, tone = "neutral" }) =>
  markup`<span class="badge ${tone}">${label}</span>`;

export const renderNotice = (tone, text) => markup`<p class="notice ${tone}">${text}</p>`;

export const renderSection = (title, content) => markup`<h2>${title}</h2>${content}`;

/** `widths` are percentages, and each of `rows` is an array of cells. */
export const renderTable = ({ widths, headers, rows }) => markup`<table>
<colgroup>${widths.map((width) => markup`<col style="width: ${width}%">`)}</colgroup>
${headers && markup`<thead><tr>${headers.map((text) => markup`<th>${text}</th>`)}</tr></thead>`}
<tbody>${rows.map((cells) => markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`)}</tbody>
</table>`;

const toFileNamePart = (text) =>
  (text.match(/[\p{L}\p{N}]+/gu) ?? []).join("-").slice(0, MAX_NAME_PART_LENGTH);

/**
 * Returns `{ html, fileName, title }` for `pdfSharing.sharePdf`. `date` is the calendar date in the
 * file name, today by default. The page loads nothing from outside.
 */
export const buildPdf = (
  { title, subtitle, date, content },
  { profile, syncedAt, now, locale },
) => {
  const { t, language, formatLongDate, formatDateTime } = locale;
  const birthDateText = formatLongDate(profile.birthDate);
  const identity = [
    [t("documents.fields.patient"), profile.displayName],
    [t("documents.fields.birthDate"), birthDateText],
    [t("sharing.pdf.lastSynced"), syncedAt ? formatDateTime(syncedAt) : t("sync.neverSynced")],
    [t("sharing.pdf.created"), formatDateTime(now)],
  ];
  const footerText = joinParts(profile.displayName, birthDateText, t("sharing.pdf.patientCopy"));
  const page = markup`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${joinParts(title, profile.displayName)}</title>
<style>${buildStyles(footerText)}</style>
</head>
<body>
<header class="masthead"><b class="brand">${t("common.appName")}</b><b class="copy">${t("sharing.pdf.patientCopy")}</b></header>
<h1>${title}</h1>
${subtitle && markup`<p>${subtitle}</p>`}
<dl class="identity">${identity.map(([label, value]) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>
<p class="small">${t("sharing.pdf.disclaimer")}</p>
${content}
</body>
</html>`;
  const nameParts = [title, profile.displayName].map(toFileNamePart).filter(Boolean);
  const fileName = `${[...nameParts, date ?? toCalendarDate(now)].join("_")}.pdf`;
  return { html: page.text, fileName, title };
};
