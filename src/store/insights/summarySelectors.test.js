import { PARENT, buildLabResult, buildVaccination } from "../../../dev/testing/fixtures";
import { createLinkedPhone } from "../../../dev/testing/phone";
import {
  buildHemoglobinResult,
  buildProfile,
  buildWarfarinOrder,
  getRelativeDate,
} from "../../../dev/testing/recordFixtures";
import { getLocale } from "../../i18n/locale";
import { getToday } from "../../utils/dates";
import { describeSummary } from "../../utils/summary/summarySections";
import { selectHealthSummary } from "./summarySelectors";

/** Returns the rows of the section `sectionName`, each with the name of its `group`. */
const loadRows = async (sectionName, { facts, ...fixtures }) => {
  const { store } = await createLinkedPhone({
    fixtures: { profiles: [buildProfile(facts)], ...fixtures },
  });
  const summary = selectHealthSummary(store.getState(), PARENT.id, getToday());
  return describeSummary(summary, getLocale("en"))
    .find(({ name }) => name === sectionName)
    .groups.flatMap(({ name, rows }) => rows.map((row) => ({ ...row, group: name })));
};

describe("medicines", () => {
  const PROTOCOL = { type: "protocol", status: "approved", ageInDays: 500 };
  const buildOfficialFacts = (status) => ({
    medications: [{ name: "WARFARIN 5mg", detail: "At night", status }],
  });
  const loadMedicines = (orders, facts) =>
    loadRows("medicines", { facts, documents: orders.map(buildWarfarinOrder) });

  it.each([
    ["an active prescription of any age", "current", { ageInDays: 900 }],
    ["a partly dispensed prescription", "current", { status: "partiallyDispensed" }],
    [
      "a protocol valid through today",
      "current",
      { ...PROTOCOL, payload: { validUntil: getToday() } },
    ],
    ["a prescription dispensed within a year", "recent", { status: "dispensed", ageInDays: 360 }],
    ["a recent prescription with no status", "recent", { status: "" }],
    ["a recent expired prescription", "recent", { status: "expired" }],
    [
      "an active prescription past its date",
      "recent",
      { payload: { validUntil: getRelativeDate(-1) } },
    ],
    ["a recently stopped prescription", "notCurrent", { status: "stopped" }],
  ])("lists %s as %s", async (_, group, order) => {
    expect(await loadMedicines([order])).toMatchObject([{ title: "Warfarin 5 mg", group }]);
  });

  it.each([
    ["a prescription dispensed over a year ago", { status: "dispensed", ageInDays: 370 }],
    ["a prescription stopped over a year ago", { status: "stopped", ageInDays: 370 }],
    ["a cancelled prescription", { status: "cancelled" }],
    ["a protocol under review", { ...PROTOCOL, status: "underReview", ageInDays: 5 }],
    ["a rejected protocol", { ...PROTOCOL, status: "rejected", ageInDays: 5 }],
    ["a protocol past its date", { ...PROTOCOL, payload: { validUntil: getRelativeDate(-1) } }],
    [
      "a protocol that is not valid yet",
      { ...PROTOCOL, payload: { validFrom: getRelativeDate(1) } },
    ],
  ])("leaves out %s", async (_, order) => {
    expect(await loadMedicines([order])).toEqual([]);
  });

  it.each([
    ["active", "current", []],
    [null, "current", []],
    ["stopped", "notCurrent", [{ label: "Stopped" }]],
    ["planned", "notCurrent", [{ label: "Planned" }]],
    ["Временно спряно", "notCurrent", [{ label: "Временно спряно" }]],
  ])("lists an official medicine of status %s as %s", async (status, group, badges) => {
    expect(await loadMedicines([], buildOfficialFacts(status))).toMatchObject([{ group, badges }]);
  });

  it("lists a medicine once, with its latest dose and date", async () => {
    const orders = [PROTOCOL, { ageInDays: 90 }, { ageInDays: 5, item: { dose: "2 a day" } }];

    const rows = await loadMedicines(orders, buildOfficialFacts("active"));

    const date = getLocale("en").formatDate(getRelativeDate(-5));
    expect(rows).toMatchObject([
      {
        detail: "2 a day",
        sources: [`Prescription, ${date}\u00a0· Active`, "Official list\u00a0· At night"],
      },
    ]);
  });

  it("keeps both doses of a medicine that one prescription names twice", async () => {
    const items = ["2 in the morning", "1 at night"].map((dose) => ({
      medicineName: "Insulin",
      dose,
    }));

    expect(await loadMedicines([{ payload: { items } }])).toMatchObject([
      { detail: "2 in the morning\n1 at night" },
    ]);
  });

  it("takes the dose from the prescription if a later protocol has none", async () => {
    const orders = [{ ageInDays: 20 }, { ...PROTOCOL, ageInDays: 5, item: { dose: null } }];

    expect(await loadMedicines(orders)).toMatchObject([{ detail: "1 a day" }]);
  });

  it("says when no dose is recorded", async () => {
    expect(await loadMedicines([{ item: { dose: null } }])).toMatchObject([
      { detail: "Dose not recorded" },
    ]);
  });

  it("lists a medicine as current if it was prescribed again after a stop", async () => {
    const orders = [{ status: "stopped", ageInDays: 60 }, { ageInDays: 5 }];

    expect(await loadMedicines(orders)).toMatchObject([{ group: "current" }]);
  });

  it.each([
    [
      "a stopped prescription and an active official entry",
      [{ status: "stopped" }],
      buildOfficialFacts("active"),
    ],
    ["an active prescription and a stopped official entry", [{}], buildOfficialFacts("stopped")],
    [
      "an old stop after an active prescription",
      [{ ageInDays: 900 }, { status: "stopped", ageInDays: 800 }],
      {},
    ],
  ])("reports a conflict between %s", async (_, orders, facts) => {
    expect(await loadMedicines(orders, facts)).toMatchObject([{ group: "conflicting" }]);
  });
});

describe("allergies", () => {
  const loadAllergies = (status) =>
    loadRows("allergies", { facts: { allergies: [{ name: "Penicillin", status }] } });

  it.each([
    ["active", "current"],
    [null, "current"],
    ["suspected", "current"],
    ["resolved", "ended"],
    ["Inactive", "ended"],
  ])("lists an allergy of status %s as %s", async (status, group) => {
    expect(await loadAllergies(status)).toMatchObject([{ group, sources: ["Official record"] }]);
  });

  it.each(["refuted", "entered-in-error"])("leaves out an allergy of status %s", async (status) => {
    expect(await loadAllergies(status)).toEqual([]);
  });
});

describe("conditions", () => {
  const loadAnaemia = (status) =>
    loadRows("conditions", {
      facts: { conditions: [{ name: "Anaemia", code: "D50.9", status }] },
      documents: [buildLabResult()],
    });

  it.each([
    [
      "active",
      [{ group: "current", sources: ["Official record\u00a0· Lab result, 4\u00a0Mar\u00a02025"] }],
    ],
    ["resolved", [{ group: "ended", badges: [{ label: "Resolved" }] }]],
    ["refuted", []],
  ])("lets the official status %s decide over a document's diagnosis", async (status, expected) => {
    expect(await loadAnaemia(status)).toMatchObject(expected);
  });

  it("lists a diagnosis once, apart from the current conditions, with its latest document", async () => {
    const payload = { analytes: [], diagnoses: [{ code: "D50.9", name: "Anaemia" }] };
    const older = buildLabResult({ id: "doc-older", issuedAt: "2020-01-10T10:00:00Z", payload });

    expect(await loadRows("conditions", { documents: [older, buildLabResult()] })).toMatchObject([
      { title: "Anaemia", detail: "D50.9", group: "diagnoses", documentId: "doc-88412" },
    ]);
  });
});

describe("vaccinations", () => {
  it("lists each vaccine with its latest dose", async () => {
    const first = buildVaccination({ id: "doc-first", issuedAt: "2014-09-12T10:00:00Z" });
    const documents = [first, buildVaccination({ issuedAt: "2024-09-12T12:00:00Z" })];

    expect(await loadRows("vaccinations", { documents })).toMatchObject([
      {
        title: "Td",
        detail: "Dose 2",
        sources: ["12\u00a0Sep\u00a02024\u00a0· latest of 2 recorded"],
      },
    ]);
  });

  it.each(["notDone", "cancelled"])("leaves out a vaccination of status %s", async (status) => {
    expect(await loadRows("vaccinations", { documents: [buildVaccination({ status })] })).toEqual(
      [],
    );
  });
});

describe("lab values", () => {
  const loadLatest = (analyte, overrides) =>
    loadRows("labValues", {
      documents: [
        buildHemoglobinResult("2024-01-10"),
        buildHemoglobinResult("2025-01-10", analyte, overrides),
      ],
    });

  it.each([
    [
      "a number",
      { value: 130.123456 },
      {},
      { detail: "130.12 g/L", badges: [{ label: "In range" }] },
    ],
    ["text", { value: "<50" }, {}, { detail: "<50 g/L", badges: [] }],
    [
      "preliminary",
      { value: "<50" },
      { status: "preliminary" },
      { badges: [{ label: "Preliminary" }] },
    ],
    ["after a cancelled one", { value: 200 }, { status: "cancelled" }, { detail: "112 g/L" }],
  ])("gives the latest value when it is %s", async (_, analyte, overrides, expected) => {
    expect(await loadLatest(analyte, overrides)).toMatchObject([expected]);
  });
});

it.each([
  ["medicines", buildWarfarinOrder()],
  ["conditions", buildLabResult()],
  ["vaccinations", buildVaccination()],
  ["labValues", buildLabResult()],
])("leaves a document with a confirmed report out of %s", async (sectionName, document) => {
  const fixtures = { documents: [document], documentIdsWithConfirmedReport: [document.id] };

  expect(await loadRows(sectionName, fixtures)).toEqual([]);
});
