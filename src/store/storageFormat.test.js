// Phones hold data in every format that was ever released. If a change fails these tests, add a
// migration: the fixture was written by the release that introduced its format, and stays as it is.
import { screen } from "@testing-library/react-native";
import { Buffer } from "node:buffer";

import { enterPin, openDocument, renderApp } from "../../dev/testing/app";
import { CHILD, PARENT, PIN, buildLabResult } from "../../dev/testing/fixtures";
import { launchPhone, syncPhone } from "../../dev/testing/phone";
import { CONTACTS } from "../../dev/testing/reportFixtures";
import version1 from "../../dev/testing/storageVersion1.json";
import { createDisk } from "../../dev/testing/testServices";
import { loadAttachment } from "./attachments/attachmentThunks";
import { selectContacts } from "./contacts/contactsSlice";
import { selectDocuments } from "./documents/documentSelectors";
import { selectLink } from "./link/linkSlice";
import { selectIsLocked } from "./lock/lockSlice";
import { verifyPin } from "./lock/pinThunks";
import { selectNotifications } from "./notifications/notificationsSlice";
import { selectProfiles } from "./profiles/profilesSlice";
import { selectReport } from "./reports/reportsSlice";
import { rootReducer } from "./rootReducer";
import { selectChosenLanguage } from "./settings/settingsSlice";
import { selectEntries, selectNotes } from "./userRecords/userRecordSelectors";

const NOTE_TEXT = "Ask about iron, желязо 💊";
const COMMENT = "I was abroad that week.";

const launchFromFixture = async (fixtures = { mode: "offline" }) => {
  const disk = createDisk();
  await disk.asyncStorage.multiSet(Object.entries(version1.asyncStorage));
  for (const [name, value] of Object.entries(version1.keychain)) {
    await disk.keychain.set(name, value);
  }
  for (const [name, base64] of Object.entries(version1.files)) {
    await disk.files.write(name, new Uint8Array(Buffer.from(base64, "base64")));
  }
  return launchPhone({ disk, fixtures });
};

const listFieldPaths = (state) =>
  Object.entries(state).flatMap(([sliceName, slice]) =>
    Object.keys(slice).map((fieldName) => `${sliceName}.${fieldName}`),
  );

describe("format version 1", () => {
  it.each([
    ["link", selectLink, { citizenId: PARENT.citizenId, installationId: expect.any(String) }],
    ["profiles", selectProfiles, [PARENT, CHILD]],
    [
      "documents",
      (state) => selectDocuments(state, PARENT.id),
      [{ title: "Iron therapy" }, { payload: buildLabResult().payload }],
    ],
    [
      "child's documents",
      (state) => selectDocuments(state, CHILD.id),
      [{ title: "Tetanus booster" }],
    ],
    [
      "pending note",
      (state) => selectNotes(state, PARENT.id),
      [{ text: NOTE_TEXT, isPending: true }],
    ],
    [
      "entry",
      (state) => selectEntries(state, PARENT.id),
      [{ kind: "allergy", label: "Penicillin", isPending: false }],
    ],
    ["contacts", selectContacts, { phone: CONTACTS.phone, email: CONTACTS.email }],
    [
      "queued report",
      (state) => selectReport(state, "report-queued"),
      { status: "queued", comment: COMMENT },
    ],
    [
      "draft",
      (state) => selectReport(state, "report-draft"),
      { status: "draft", comment: "I never got" },
    ],
    ["notification", selectNotifications, [{ targetId: "doc-88412", read: false }]],
  ])("restores the %s", async (_, selectValue, expected) => {
    const { store } = await launchFromFixture();

    expect(selectValue(store.getState())).toMatchObject(expected);
  });

  it("restores the chosen language", async () => {
    const { store } = await launchFromFixture();

    expect(selectChosenLanguage(store.getState())).toBe("en");
  });

  it("restores the credential", async () => {
    const { services } = await launchFromFixture();

    expect(services.gateway.getCredential()).toBe(version1.keychain.credential);
  });

  it("gives every field of the current state a value", async () => {
    const { store } = await launchFromFixture();

    const expectedPaths = listFieldPaths(rootReducer(undefined, { type: "init" }));
    expect(listFieldPaths(store.getState())).toEqual(expect.arrayContaining(expectedPaths));
  });

  it("opens locked", async () => {
    const { store } = await launchFromFixture();

    expect(selectIsLocked(store.getState())).toBe(true);
  });

  it.each([
    [PIN, true],
    ["0000", false],
  ])("verifies the PIN %s as %s", async (pin, expected) => {
    const { store } = await launchFromFixture();

    expect(await store.dispatch(verifyPin(pin))).toBe(expected);
  });

  it("opens an attachment's offline copy", async () => {
    const { store } = await launchFromFixture();

    const { bytes } = await store.dispatch(
      loadAttachment({ document: buildLabResult(), attachment: { id: "letter" } }),
    );

    expect(Buffer.from(bytes).toString()).toBe("%PDF-1.7 Test letter");
  });

  it("shows a stored document offline", async () => {
    await renderApp(await launchFromFixture());

    await enterPin();
    await openDocument("Lab results", /Complete blood count/);

    expect(screen.getByText("Below range")).toBeVisible();
  });

  it("pushes its pending changes", async () => {
    const phone = await launchFromFixture({ documents: [buildLabResult()], contacts: CONTACTS });

    await syncPhone(phone);

    expect(await phone.scenario.getState()).toMatchObject({
      notes: [{ text: NOTE_TEXT }],
      reports: [{ id: "report-queued", comment: COMMENT }],
    });
  });
});
