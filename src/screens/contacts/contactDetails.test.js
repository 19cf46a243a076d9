import { screen } from "@testing-library/react-native";

import {
  openDocument,
  pressButton,
  pressControl,
  renderLinkedApp,
  setOnline,
  typeText,
  waitUntilAppIdle,
} from "../../../dev/testing/app";
import { buildLabResult } from "../../../dev/testing/fixtures";
import { CONTACTS } from "../../../dev/testing/reportFixtures";

const renderWithContacts = () =>
  renderLinkedApp({ fixtures: { contacts: CONTACTS, documents: [buildLabResult()] } });

const openFromSettings = async () => {
  await pressControl("tab", "Settings");
  await pressButton(/Contact details/);
};

const getSavedContacts = async (phone) => (await phone.scenario.getState()).contacts;

it("sends an edit made offline on reconnection", async () => {
  const phone = await renderWithContacts();
  await setOnline(phone, false);
  await openFromSettings();

  await typeText("Phone number", "00359 87 765 4321");
  await pressButton("Save");
  await screen.findByText("Contact details saved");
  await setOnline(phone, true);

  expect(await getSavedContacts(phone)).toMatchObject({
    phone: "+359877654321",
    email: CONTACTS.email,
  });
});

it.each([
  ["Phone number", "088 123 4567", /Start with \+ and the country code/],
  ["Phone number", "+359 88", /8 to 15 digits/],
  ["E-mail address", "maria@example", /It should look like name@example.org/],
  ["E-mail address", "", "Enter your e-mail address."],
])("names the problem with %s %j", async (label, text, message) => {
  await renderWithContacts();
  await openFromSettings();

  await typeText(label, text);
  await pressButton("Save");

  expect(await screen.findByText(message)).toBeVisible();
});

it("removes the contact details after a confirmation", async () => {
  const phone = await renderWithContacts();
  await openFromSettings();

  await pressButton("Remove contact details");
  await pressButton("Remove");
  await screen.findByText("Contact details removed");
  await waitUntilAppIdle(phone);

  expect(await getSavedContacts(phone)).toBeNull();
});

it("cannot remove them while a report is queued", async () => {
  const phone = await renderWithContacts();
  await setOnline(phone, false);
  await openDocument("Lab results", /Complete blood count/);
  await pressButton("Report as not performed");
  await pressButton("Submit");
  await screen.findByText("Queued");
  await pressButton("Back");
  await pressButton("Back");
  await pressButton("Back");

  await openFromSettings();

  expect(screen.getByRole("button", { name: "Remove contact details" })).toBeDisabled();
  expect(screen.getByText(/while a report is waiting to be sent/)).toBeVisible();
});

it("asks before discarding an edit", async () => {
  await renderWithContacts();
  await openFromSettings();
  await typeText("E-mail address", "new@example.org");

  await pressButton("Back");

  expect(screen.getByText("Discard your changes?")).toBeVisible();
});

it("keeps the input when the disk is full", async () => {
  const phone = await renderWithContacts();
  await openFromSettings();
  jest.spyOn(phone.disk.asyncStorage, "multiSet").mockRejectedValue(new Error("Disk full"));

  await typeText("E-mail address", "new@example.org");
  await pressButton("Save");

  expect(await screen.findByText(/could not be saved on your phone/)).toBeVisible();
  expect(screen.getByLabelText("E-mail address")).toHaveDisplayValue("new@example.org");
});
