import { screen, waitFor } from "@testing-library/react-native";

import {
  enterPin,
  openDocument,
  pressButton,
  renderLinkedApp,
  restartApp,
  setOnline,
  syncApp,
  typeText,
  waitUntilAppIdle,
} from "../../../dev/testing/app";
import { CHILD, PARENT, buildPrescription } from "../../../dev/testing/fixtures";
import { addNote } from "../../../dev/testing/notes";
import { buildNote } from "../../../dev/testing/userRecordFixtures";

const TWO_VERSIONS = [
  buildNote({ text: "First version" }),
  buildNote({ id: "note-2", text: "Second version", conflictOfId: "note-1" }),
];

const openNotes = async (fixtures) => {
  const phone = await renderLinkedApp({ fixtures });
  await pressButton(/^Medical notes/);
  return phone;
};

const getCard = (text) => screen.getByRole("button", { name: text });

const waitForFormToClose = () =>
  waitFor(() => expect(screen.queryByLabelText("Your note")).toBeNull());

const saveText = async (text) => {
  await typeText("Your note", text);
  await pressButton("Save");
  await waitForFormToClose();
};

const deleteOpenNote = async () => {
  await pressButton("Delete note");
  await pressButton("Delete");
  await waitForFormToClose();
};

const getGatewayTexts = async (phone) => {
  await waitUntilAppIdle(phone);
  return (await phone.scenario.getState()).notes.map(({ text }) => text);
};

describe("acceptance", () => {
  it.each([
    ["online", true],
    ["offline", false],
  ])("5: a note on a prescription is added, edited and deleted %s", async (_, isOnline) => {
    const phone = await renderLinkedApp({ fixtures: { documents: [buildPrescription()] } });
    await setOnline(phone, isOnline);

    await openDocument("Prescriptions", /Iron therapy/);
    await pressButton("Add note");
    await saveText("Take after food");
    expect(await screen.findByText("Take after food")).toBeVisible();

    await pressButton("Back");
    await pressButton("Back");
    await pressButton(/^Medical notes/);
    await pressButton("Take after food");
    await saveText("Take before food");
    await pressButton(/^Take before food/);
    await deleteOpenNote();

    expect(await screen.findByText("No notes yet")).toBeVisible();
  });
});

describe("note form", () => {
  it("sends emoji, Cyrillic and line breaks as typed", async () => {
    const phone = await openNotes();

    await pressButton("Add note");
    await saveText("Хапче 💊\n\nсутрин");

    expect(await getGatewayTexts(phone)).toEqual(["Хапче 💊\n\nсутрин"]);
  });

  it.each([
    ["blank", " \n", "Write your note first."],
    ["over-long", "💊".repeat(5002), "This is 2 characters too long. The limit is 5,000."],
  ])("names the problem with %s text and keeps it", async (_, text, message) => {
    await openNotes();
    await pressButton("Add note");

    await typeText("Your note", text);
    await pressButton("Save");

    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByLabelText("Your note").props.value).toBe(text);
  });

  it("says that the disk is full and keeps the text", async () => {
    const phone = await openNotes();
    await pressButton("Add note");
    jest.spyOn(phone.disk.asyncStorage, "multiSet").mockRejectedValue(new Error("Disk full"));

    await typeText("Your note", "Headache");
    await pressButton("Save");

    expect(await screen.findByText(/could not be saved on your phone/)).toBeVisible();
    expect(screen.getByLabelText("Your note")).toHaveDisplayValue("Headache");
  });

  it("asks before leaving with changes", async () => {
    await openNotes();
    await pressButton("Add note");
    await typeText("Your note", "Headache");

    await pressButton("Back");

    expect(await screen.findByText("Discard your changes?")).toBeVisible();
  });

  it("keeps both texts when another phone edits the open note", async () => {
    const phone = await openNotes({ notes: [buildNote()] });
    await pressButton(/^Take after food/);
    await syncApp(phone, { notes: [buildNote({ text: "From the other phone" })] });

    await saveText("From this phone");

    expect(await getGatewayTexts(phone)).toEqual(["From the other phone", "From this phone"]);
  });

  it("does not delete text that arrived while the note was open", async () => {
    const phone = await openNotes({ notes: [buildNote()] });
    await pressButton(/^Take after food/);
    await syncApp(phone, { notes: [buildNote({ text: "From the other phone" })] });

    await deleteOpenNote();

    expect(getCard("From the other phone")).toHaveTextContent(/Not deleted/);
  });
});

describe("notes list", () => {
  it("keeps a note written offline, marked as pending, over a restart", async () => {
    const phone = await openNotes();
    await setOnline(phone, false);
    await pressButton("Add note");
    await saveText("Headache");

    await restartApp(phone);
    await enterPin();
    await pressButton(/^Medical notes/);

    expect(getCard("Headache")).toHaveTextContent(/Waiting to sync/);
  });

  it("opens a rejected note with the gateway's reason", async () => {
    const phone = await openNotes();
    await addNote(phone, "x".repeat(5001));
    await syncApp(phone);

    await pressButton(/Could not sync/);

    expect(screen.getByText(/too long for the record service/)).toBeVisible();
  });

  it("searches without regard to case", async () => {
    await openNotes({ notes: [buildNote(), buildNote({ id: "note-2", text: "Главоболие" })] });

    await typeText("Search notes", " ГЛАВО ");

    await waitFor(() => expect(screen.queryByText("Take after food")).toBeNull());
    expect(screen.getByText("Главоболие")).toBeVisible();
  });

  it("shows a note after its document is deleted", async () => {
    const document = buildPrescription();
    const phone = await openNotes({
      documents: [document],
      notes: [buildNote({ documentId: document.id })],
    });

    await syncApp(phone, { documents: [] });

    expect(getCard("Take after food")).toHaveTextContent(/document is no longer available/);
  });

  it("shows a note about a child after access ends", async () => {
    const phone = await openNotes({
      profiles: [PARENT, CHILD],
      notes: [buildNote({ profileId: CHILD.id })],
    });
    expect(screen.queryByText("Take after food")).toBeNull();

    await syncApp(phone, { profiles: [PARENT] });

    expect(screen.getByText("About a child who is no longer linked")).toBeVisible();
    expect(screen.getByText("Take after food")).toBeVisible();
  });
});

describe("two versions", () => {
  it("are announced on Home", async () => {
    await renderLinkedApp({ fixtures: { notes: TWO_VERSIONS } });

    expect(await screen.findByText("2 need your attention")).toBeVisible();
  });

  it("become ordinary notes when the user keeps both", async () => {
    const phone = await openNotes({ notes: TWO_VERSIONS });
    await pressButton("First version");

    await pressButton("Keep both");
    await screen.findByText("Both versions kept");

    expect(screen.queryByText("Two versions")).toBeNull();
    expect(await getGatewayTexts(phone)).toEqual(["First version", "Second version"]);
  });
});
