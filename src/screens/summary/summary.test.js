import { screen } from "@testing-library/react-native";

import {
  pressButton,
  pressControl,
  renderLinkedApp,
  setOnline,
  syncApp,
} from "../../../dev/testing/app";
import { CHILD, PARENT, buildLabResult } from "../../../dev/testing/fixtures";
import { buildProfile, buildWarfarinOrder } from "../../../dev/testing/recordFixtures";
import { buildEntry } from "../../../dev/testing/userRecordFixtures";
import { getLocale } from "../../i18n/locale";
import { selectLastSyncedAt } from "../../store/sync/lastSyncSlice";

const RECORD = {
  profiles: [buildProfile({ allergies: [{ name: "Penicillin", status: "active" }] })],
  documents: [buildLabResult(), buildWarfarinOrder()],
  entries: [
    buildEntry({ label: "Walnuts", value: "Itchy throat", recordedAt: "2025-02-01" }),
    buildEntry({
      id: "entry-2",
      kind: "bloodGroup",
      label: "",
      value: "A+",
      recordedAt: "2025-02-02",
    }),
    buildEntry({
      id: "entry-3",
      kind: "emergencyContact",
      label: "Ivan",
      value: "+359877654321",
      recordedAt: "2025-02-03",
    }),
  ],
};

const openSummary = async (fixtures = RECORD) => {
  const phone = await renderLinkedApp({ fixtures });
  await pressButton(/^Health summary/);
  return phone;
};

const getSharedHtml = ({ services }) => services.pdfSharing.sharePdf.mock.lastCall[0].html;

describe("screen", () => {
  it("shows the person, blood group and emergency contact", async () => {
    await openSummary();

    expect(screen.getByText("Born 6 March 1989")).toBeOnTheScreen();
    expect(screen.getByText("A+")).toBeOnTheScreen();
    expect(screen.getByText("+359 87 765 4321")).toBeOnTheScreen();
  });

  it("marks each allergy as official or self-entered", async () => {
    await openSummary();

    expect(screen.getByText("Official record")).toBeOnTheScreen();
    expect(screen.getByText("Self-entered · 1 Feb 2025")).toBeOnTheScreen();
  });

  it("states the rule of the medicine list", async () => {
    await openSummary();

    expect(screen.getByText(/active or from the last twelve months/)).toBeOnTheScreen();
  });

  it("opens the prescription of a medicine", async () => {
    await openSummary();

    await pressButton("Warfarin 5 mg");

    expect(await screen.findByRole("heading", { name: "Iron therapy" })).toBeOnTheScreen();
  });

  it("says 'None recorded' in each empty section", async () => {
    await openSummary({});

    expect(screen.getAllByText("None recorded")).toHaveLength(7);
  });

  it("does not call the sections of a record that was never downloaded empty", async () => {
    await openSummary({ ...RECORD, mode: "offline", modeRoute: "GET /documents" });

    expect(screen.getByText(/This summary is incomplete/)).toBeOnTheScreen();
    expect(screen.getAllByText("Not downloaded yet")).toHaveLength(4);
  });

  it("does not call the sections of entries that were never downloaded empty", async () => {
    await openSummary({ entries: RECORD.entries, mode: "offline", modeRoute: "POST /sync" });

    expect(screen.getByText(/This summary is incomplete/)).toBeOnTheScreen();
    expect(screen.getAllByText("Not downloaded yet")).toHaveLength(4);
  });

  it("is incomplete until the confirmed reports are known", async () => {
    await openSummary({ ...RECORD, mode: "offline", modeRoute: "GET /reports" });

    expect(screen.getByText(/This summary is incomplete/)).toBeOnTheScreen();
  });

  it("closes a child's summary when the guardianship ends", async () => {
    const phone = await renderLinkedApp({ fixtures: { profiles: [PARENT, CHILD] } });
    await pressControl("radio", "Nikola");
    await pressButton(/^Health summary/);

    await syncApp(phone, { profiles: [PARENT] });

    expect(await screen.findByText("This record is no longer available")).toBeOnTheScreen();
  });
});

describe("sharing", () => {
  const openSharing = async (fixtures) => {
    const phone = await openSummary(fixtures);
    await pressButton("Share as PDF");
    return phone;
  };

  it("shares a patient's copy with the last synced time, offline", async () => {
    const phone = await openSharing();
    await setOnline(phone, false);

    await pressButton("Create and share");

    const syncedAt = getLocale("en").formatDateTime(selectLastSyncedAt(phone.store.getState()));
    expect(getSharedHtml(phone)).toContain(`<dt>Last synced</dt><dd>${syncedAt}</dd>`);
    expect(getSharedHtml(phone)).toContain("Patient&#39;s copy");
    expect(getSharedHtml(phone)).toMatch(/Penicillin.*Walnuts.*Warfarin 5 mg.*112 g\/L/s);
  });

  it("leaves out a section that is turned off, and names it", async () => {
    const phone = await openSharing();

    await pressControl("switch", "Medicines");
    await pressButton("Create and share");

    expect(getSharedHtml(phone)).not.toContain("Warfarin");
    expect(getSharedHtml(phone)).toContain("Left out of this copy by the patient: Medicines.");
  });

  it("says in the PDF that a record is not fully downloaded", async () => {
    const phone = await openSharing({ ...RECORD, mode: "offline", modeRoute: "GET /documents" });

    await pressButton("Create and share");

    expect(getSharedHtml(phone)).toContain("This summary is incomplete");
  });

  it("prints markup in facts and entries as text", async () => {
    const text = "<x-tag>";
    const facts = [{ name: text, detail: text, code: text, status: text }];
    const phone = await openSharing({
      profiles: [buildProfile({ allergies: facts, conditions: facts, medications: facts })],
      entries: [buildEntry({ label: text, value: text })],
    });

    await pressButton("Create and share");

    expect(getSharedHtml(phone)).not.toContain(text);
    expect(getSharedHtml(phone)).toContain("&lt;x-tag&gt;");
  });

  it("shows a failure and keeps the choices", async () => {
    const phone = await openSharing();
    phone.services.pdfSharing.sharePdf.mockRejectedValueOnce(new Error("Disk full"));
    await pressControl("switch", "Medicines");

    await pressButton("Create and share");

    expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Medicines" })).not.toBeChecked();
  });
});
