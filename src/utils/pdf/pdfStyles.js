import { PDF_PAGE } from "../../constant/pdfPage";
import { LIGHT_THEME, TONES } from "../../constant/theme";
import { markup, quoteCssString } from "./markup";

const { colors } = LIGHT_THEME;
const FONT_FAMILY = "-apple-system, Roboto, Helvetica, Arial, sans-serif";
const FOOTER_STYLE = `font: 8pt ${FONT_FAMILY}; color: ${colors.secondaryText};`;

/** No meaning rests on a background, which a printer may drop. `footerText` is on every page. */
export const buildStyles = (footerText) => markup`
@page {
  size: ${PDF_PAGE.width}pt ${PDF_PAGE.height}pt;
  margin: ${PDF_PAGE.margin}pt;
  @bottom-left { content: ${quoteCssString(footerText)}; ${FOOTER_STYLE} }
  @bottom-right { content: counter(page) " / " counter(pages); ${FOOTER_STYLE} }
}
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; font: 10pt/1.35 ${FONT_FAMILY}; color: ${colors.text}; overflow-wrap: anywhere; }
p { margin: 0; white-space: pre-line; orphans: 2; widows: 2; }
h1 { margin: 12pt 0 2pt; font-size: 20pt; line-height: 1.2; }
h2 { margin: 16pt 0 4pt; font-size: 12pt; color: ${colors.info}; break-after: avoid; }
h3 { margin: 10pt 0 3pt; font-size: 9pt; color: ${colors.secondaryText}; break-after: avoid; }

.masthead { display: flex; justify-content: space-between; align-items: baseline; padding-bottom: 6pt; border-bottom: 2pt solid ${colors.brand}; }
.brand { font-size: 13pt; color: ${colors.brand}; }
.copy { font-size: 9pt; letter-spacing: 0.06em; text-transform: uppercase; }
.identity { display: flex; justify-content: space-between; gap: 14pt; margin: 10pt 0 6pt; padding: 9pt 12pt; border-radius: 6pt; background: ${colors.background}; }
.identity dt { font-size: 8pt; color: ${colors.secondaryText}; }
.identity dd { margin: 0; font-weight: bold; }
.identity div + div { flex: none; }

table { width: 100%; table-layout: fixed; border-collapse: collapse; border-top: 0.75pt solid ${colors.outline}; }
tr, figure { break-inside: avoid; }
th, td { padding: 4pt 8pt 4pt 0; border-bottom: 0.5pt solid ${colors.divider}; text-align: left; vertical-align: baseline; white-space: pre-line; }
th:last-child, td:last-child { padding-right: 0; }
th, .small { font-size: 8.5pt; color: ${colors.secondaryText}; }
.note { margin-top: 6pt; }
.notice { margin: 8pt 0; padding: 7pt 10pt; border: 1pt solid; border-radius: 6pt; font-weight: bold; }
.badge { display: inline-block; padding: 0.5pt 5pt; border-radius: 6pt; font-size: 8.5pt; font-weight: bold; }
figure { margin: 0; }
figure svg { display: block; width: 190pt; height: 190pt; }
${TONES.map((tone) => `.${tone} { color: ${colors[tone]}; background: ${colors[`${tone}Tint`]}; }`)}
`;
