import { screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import {
  pressButton,
  pressControl,
  renderLinkedApp,
  typeText,
  waitUntilAppIdle,
} from "../../../dev/testing/app";
import { buildEntry } from "../../../dev/testing/userRecordFixtures";

const CONTACT = buildEntry({ kind: "emergencyContact", label: "Ivan", value: "+359877654321" });
const WEIGHT = buildEntry({ kind: "measurement", label: "weight", value: "140", unit: "lb" });

const openPersonalRecord = async (entries = []) => {
  const phone = await renderLinkedApp({ fixtures: { entries } });
  await pressButton(/^Personal record/);
  return phone;
};

const startEntry = async (kindTitle) => {
  await pressButton("Add entry");
  await pressButton(kindTitle);
};

/** Saves the open form, and returns the gateway's entries after the sync. */
const saveEntry = async (phone) => {
  await pressButton("Save");
  await waitFor(() => expect(screen.queryByRole("button", { name: "Save" })).toBeNull());
  await waitUntilAppIdle(phone);
  return (await phone.scenario.getState()).entries;
};

it("adds an allergy", async () => {
  const phone = await openPersonalRecord();
  await startEntry("Allergy");

  await typeText("Allergic to", "Walnuts");
  await typeText("Reaction (optional)", "Itchy throat");
  await saveEntry(phone);

  expect(screen.getByRole("button", { name: "Walnuts" })).toHaveTextContent(/Itchy throat/);
});

it("stores a weight typed as 93,5 as 93.5", async () => {
  const phone = await openPersonalRecord();
  await startEntry("Measurement");

  await typeText("Value (kg)", "93,5");

  expect(await saveEntry(phone)).toMatchObject([{ label: "weight", value: "93.5", unit: "kg" }]);
});

it("stores the optional time of a measurement", async () => {
  const phone = await openPersonalRecord();
  await startEntry("Measurement");
  await typeText("Value (kg)", "93");

  await pressButton(/^Time \(optional\)/);
  await typeText("Fake time picker", "07:30");
  if (Platform.OS === "ios") await pressButton("Done");

  expect(await saveEntry(phone)).toMatchObject([{ recordedTime: "07:30" }]);
});

it("takes blood pressure as two values", async () => {
  const phone = await openPersonalRecord();
  await startEntry("Measurement");

  await pressControl("radio", "Blood pressure");
  await typeText("Upper (mmHg)", "118");
  await typeText("Lower (mmHg)", "76");
  await saveEntry(phone);

  expect(screen.getByRole("button", { name: "118/76" })).toHaveTextContent(/mmHg/);
});

it("adds a reading in the unit of its series", async () => {
  const phone = await openPersonalRecord([WEIGHT]);

  await pressButton("Add a reading: Weight");
  await typeText("Value (lb)", "141");
  await saveEntry(phone);

  expect(screen.getByRole("button", { name: "141" })).toHaveTextContent(/lb/);
  expect(screen.getByRole("button", { name: "History, Weight, 2 readings" })).toBeVisible();
});

it("replaces the blood group when it is added again", async () => {
  const phone = await openPersonalRecord([buildEntry({ kind: "bloodGroup", value: "A+" })]);
  await startEntry("Blood group");

  await pressControl("radio", "AB−");

  expect(await saveEntry(phone)).toMatchObject([{ value: "AB-" }]);
});

it("calls an emergency contact", async () => {
  const phone = await openPersonalRecord([CONTACT]);

  await pressButton("Call Ivan");

  expect(phone.services.links.openUrl).toHaveBeenCalledWith("tel:+359877654321");
});

it("shows an error beside its field and keeps the input", async () => {
  await openPersonalRecord();
  await startEntry("Measurement");

  await typeText("Value (kg)", "935");
  await pressButton("Save");

  expect(await screen.findByText("Enter a value from 0.2 to 650 kg.")).toBeVisible();
  expect(screen.getByLabelText("Value (kg)")).toHaveDisplayValue("935");
});

it("deletes an entry after confirmation", async () => {
  await openPersonalRecord([buildEntry()]);
  await pressButton(/^Penicillin/);

  await pressButton("Delete entry");
  await pressButton("Delete");

  expect(await screen.findByText("No entries yet")).toBeVisible();
});
