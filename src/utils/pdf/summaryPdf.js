import { markup } from "./markup";
import { buildPdf, renderBadge, renderNotice, renderSection, renderTable } from "./pdfPage";

const COLUMN_WIDTHS = [31, 29, 40];

const renderCells = ({ title, detail, badges, sources, isSelfEntered }) => [
  markup`<b>${title}</b>`,
  markup`${detail}${badges.map((badge) => markup` ${renderBadge(badge)}`)}`,
  sources.map((label) =>
    isSelfEntered ? renderBadge({ label, tone: "info" }) : markup`<p class="small">${label}</p>`,
  ),
];

const renderGroup = ({ title, rows }) => [
  title && markup`<h3>${title}</h3>`,
  renderTable({ widths: COLUMN_WIDTHS, rows: rows.map(renderCells) }),
];

const renderSummarySection = ({ title, note, emptyText, groups }) =>
  renderSection(title, [
    groups.length > 0 ? groups.map(renderGroup) : markup`<p>${emptyText}</p>`,
    note && markup`<p class="small note">${note}</p>`,
  ]);

/** `sections` come from `describeSummary`. Omitted ones are named, so that none reads as empty. */
export const buildSummaryPdf = ({ sections, omittedNames, isDownloaded }, context) => {
  const { t } = context.locale;
  const isOmitted = ({ name }) => omittedNames.includes(name);
  const omittedTitles = sections.filter(isOmitted).map(({ title }) => title);
  const content = [
    !isDownloaded && renderNotice("warning", t("summary.incomplete")),
    omittedTitles.length > 0 &&
      renderNotice("neutral", t("sharing.pdf.omitted", { sections: omittedTitles.join(", ") })),
    sections.filter((section) => !isOmitted(section)).map(renderSummarySection),
    markup`<p class="small note">${t("summary.scope")}</p>`,
  ];
  return buildPdf({ title: t("summary.title"), content }, context);
};
