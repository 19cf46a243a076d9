import { screen, waitFor } from "@testing-library/react-native";

import {
  openDocument,
  pressButton,
  renderLinkedApp,
  setAppStatus,
  syncApp,
} from "../../../dev/testing/app";
import { advanceDateByOneDay } from "../../../dev/testing/clock";
import { buildLabResult, buildPrescription, buildVaccination } from "../../../dev/testing/fixtures";
import { getToday } from "../../utils/dates";

/** Opens `document` from Home's card, which shows the newest one. */
const showDocument = async (document, otherDocuments = []) => {
  const phone = await renderLinkedApp({ fixtures: { documents: [document, ...otherDocuments] } });
  await pressButton(document.title);
  return phone;
};

const showAnalyte = (analyte) =>
  showDocument(buildLabResult({ payload: { analytes: [{ name: "Test", ...analyte }] } }));

const showCertificate = (payload, overrides) =>
  showDocument(
    buildVaccination({
      payload: { vaccine: "Td", certificateQr: "HC1:TEST", ...payload },
      ...overrides,
    }),
  );

describe("acceptance", () => {
  it("3: hemoglobin 112 with range 120 to 160 is marked below range", async () => {
    await renderLinkedApp({ fixtures: { documents: [buildLabResult()] } });

    await openDocument("Lab results", "Complete blood count");

    expect(screen.getByText("Below range")).toBeVisible();
  });
});

describe("analytes", () => {
  it.each([
    [{ value: "<0.5", refLow: 1, refHigh: 5 }, "Test, less than 0.5, Reference range: 1 to 5"],
    [
      { value: 180, refLow: null, refHigh: 150 },
      "Test, 180, Above range, Reference range: up to 150",
    ],
    [{ value: "Negative" }, "Test, Negative"],
    [{ value: 5.2 }, "Test, 5.2"],
    [{ value: "Positive", labFlag: "abnormal" }, "Test, Positive, Flagged by the lab"],
  ])("reads %j as %j", async (analyte, expectedLabel) => {
    await showAnalyte(analyte);

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });

  it("shows a value with a comparator as written", async () => {
    await showAnalyte({ value: "<0.5", refLow: 1, refHigh: 5 });

    expect(screen.getByText("<0.5")).toBeVisible();
  });
});

describe("fields", () => {
  it.each([
    ["examination", { findings: "Clear lungs" }, "Clear lungs"],
    ["referral", { validUntil: "2025-04-01" }, "1 Apr 2025"],
    ["prescription", { items: [{ medicineName: "Iron", dispensed: false }] }, "Not dispensed"],
    ["vaccination", { vaccine: "Td", batchNumber: "B-17" }, "B-17"],
    ["labResult", { analytes: [], conclusion: "Sample unusable" }, "Sample unusable"],
    ["hospitalStay", { admittedAt: "2025-03-01T17:30:00Z" }, "1 Mar 2025, 09:30"],
    ["protocol", { items: [{ medicineName: "Insulin", quantity: 5 }] }, "Quantity: 5"],
    ["medicalExpertise", { incapacityPercent: 0 }, "0%"],
    ["longTermCare", { activities: [{ name: "Eye test", frequency: "Yearly" }] }, "Yearly"],
    ["examination", { extraFields: [{ label: "Room", value: "12B" }] }, "12B"],
  ])("shows a %s with %j", async (type, payload, expectedText) => {
    await showDocument(buildLabResult({ type, payload }));

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it("shows the birth date unshifted in Los Angeles", async () => {
    await showDocument(buildLabResult());

    expect(screen.getByText("6 March 1989")).toBeVisible();
  });

  it("spells out the document number for a screen reader", async () => {
    await showDocument(buildLabResult({ payload: { analytes: [], documentNumber: "25A7" } }));

    expect(screen.getByLabelText("Document number: 2 5 A 7")).toBeVisible();
  });

  it("shows an unknown status as given", async () => {
    await showDocument(buildLabResult({ status: "On hold" }));

    expect(screen.getByText("On hold")).toBeVisible();
  });

  it("lists a document that refers to this one", async () => {
    const labResult = buildLabResult({
      payload: { analytes: [], relatedDocumentIds: ["doc-prescription"] },
    });

    await showDocument(buildPrescription(), [labResult]);

    expect(screen.getByRole("button", { name: "Complete blood count" })).toBeVisible();
  });
});

describe("changes while open", () => {
  it("marks a prescription that the record system cancels", async () => {
    const phone = await showDocument(buildPrescription());

    await syncApp(phone, { documents: [buildPrescription({ status: "cancelled" })] });

    expect(screen.getByText(/was cancelled and is no longer valid/)).toBeVisible();
  });

  it("says that a document was deleted", async () => {
    const phone = await showDocument(buildPrescription());

    await syncApp(phone, { documents: [] });

    expect(screen.getByText("This document is no longer in the record")).toBeVisible();
  });
});

describe("certificate", () => {
  it("is valid on its last day", async () => {
    await showCertificate({ validUntil: getToday() });

    expect(screen.getByText(/^Valid until \d/)).toBeVisible();
  });

  it("is expired after its last day", async () => {
    await showCertificate({ validUntil: "2020-01-01" });

    expect(screen.getByText("Expired on 1 Jan 2020")).toBeVisible();
  });

  it("expires while it is open", async () => {
    const phone = await showCertificate({ validUntil: getToday() });

    advanceDateByOneDay();
    await setAppStatus(phone, "active");

    expect(screen.getByText(/^Expired on/)).toBeVisible();
  });

  it.each(["cancelled", "notDone", "rejected"])("is not valid with status %s", async (status) => {
    await showCertificate({ validUntil: "2999-01-01" }, { status });

    expect(screen.getByText("Not valid")).toBeVisible();
  });

  it("gives a message for 5,000 characters", async () => {
    await showCertificate({ certificateQr: "x".repeat(5000) });

    expect(screen.getByText(/too long to show as a QR code/)).toBeVisible();
  });

  it("opens full screen at full brightness", async () => {
    const phone = await showCertificate();

    await pressButton("Show full screen");

    expect(phone.services.brightness.maximize).toHaveBeenCalledTimes(1);
  });

  it("restores the brightness on leaving", async () => {
    const phone = await showCertificate();
    const restoreBrightness = jest.fn();
    phone.services.brightness.maximize.mockResolvedValue(restoreBrightness);
    await pressButton("Show full screen");

    await pressButton("Back");

    await waitFor(() => expect(restoreBrightness).toHaveBeenCalledTimes(1));
  });
});
