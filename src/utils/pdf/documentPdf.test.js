import {
  HEMOGLOBIN,
  PARENT,
  buildLabResult,
  buildVaccination,
} from "../../../dev/testing/fixtures";
import { DOCUMENT_TYPES } from "../../constant/documentTypes";
import { getLocale } from "../../i18n/locale";
import { buildDocumentPdf } from "./documentPdf";

const MARKUP = `</style><x-tag a="'">&amp;`;
const SAMPLE_VALUES = {
  list: [MARKUP, MARKUP],
  date: "2025-01-01",
  dateTime: "2025-01-01T10:00:00Z",
  number: 1,
  percent: 1,
};

const buildPdf = (document, profile = PARENT) =>
  buildDocumentPdf(
    { document, isReportConfirmed: false },
    { profile, syncedAt: "2025-04-01T10:00:00Z", now: new Date(), locale: getLocale("en") },
  );

const fillFields = (...names) => Object.fromEntries(names.map((name) => [name, MARKUP]));

it.each(Object.keys(DOCUMENT_TYPES))("prints markup in every field of a %s as text", (type) => {
  const fields = Object.entries(DOCUMENT_TYPES[type].fields);
  const document = buildLabResult({
    type,
    ...fillFields("title", "issuerName", "facilityName", "status"),
    diagnosisCodes: [MARKUP],
    attachments: [fillFields("fileName")],
    payload: {
      ...Object.fromEntries(
        fields.map(([name, format]) => [name, SAMPLE_VALUES[format] ?? MARKUP]),
      ),
      ...fillFields("documentNumber", "certificateQr"),
      analytes: [fillFields("name", "value", "unit", "refText")],
      items: [{ ...fillFields("medicineName", "dose", "quantityUnit"), quantity: 1 }],
      activities: [fillFields("name", "frequency")],
      diagnoses: [fillFields("code", "name")],
      extraFields: [fillFields("label", "value")],
    },
  });

  const { html } = buildPdf(document, { ...PARENT, displayName: MARKUP });

  expect(html).not.toContain("<x-tag");
  expect(html.match(/<\/style>/g)).toHaveLength(1);
  expect(html).toContain("&lt;/style&gt;&lt;x-tag a=&quot;&#39;&quot;&gt;&amp;amp;");
});

it("refers to no outside resource", () => {
  expect(buildPdf(buildVaccination()).html).not.toMatch(/https?:|url\(|@import|src=|href=/);
});

it("prints no placeholder for an absent field", () => {
  const analytes = [{ name: "Nitrites", value: "Negative", unit: null }];
  const document = buildLabResult({ status: "", issuerName: "", payload: { analytes } });

  expect(buildPdf(document).html).not.toMatch(/null|undefined|false|Issued by/);
});

it("does not round a value into its range", () => {
  const payload = { analytes: [{ ...HEMOGLOBIN, value: 160.0004123 }] };

  expect(buildPdf(buildLabResult({ payload })).html).toMatch(/160\.0004<.*Above range/s);
});

it("marks a cancelled document", () => {
  expect(buildPdf(buildLabResult({ status: "cancelled" })).html).toContain("no longer valid");
});

it.each([
  ["completed", true],
  ["cancelled", false],
  ["notDone", false],
  ["rejected", false],
])("for a vaccination of status %s, printing the certificate is %s", (status, expected) => {
  expect(buildPdf(buildVaccination({ status })).html.includes("<svg")).toBe(expected);
});

it("explains a certificate that no QR code can hold", () => {
  const payload = { vaccine: "Td", certificateQr: "x".repeat(5000) };

  expect(buildPdf(buildVaccination({ payload })).html).toContain("too long to show");
});

it("makes a safe file name of a long title with path characters", () => {
  const { fileName } = buildPdf(buildLabResult({ title: `../${"я".repeat(300)}?#` }));

  expect(fileName).toBe(`${"я".repeat(36)}_Maria-Petrova_2025-03-04.pdf`);
});
