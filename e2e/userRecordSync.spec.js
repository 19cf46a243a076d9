import { expect, test } from "@playwright/test";
import fc from "fast-check";

import { deleteUserRecord, saveUserRecord } from "../src/store/userRecords/userRecordThunks";
import { enrolCitizen } from "./support/recordSystem";
import { createSimulatedPhone } from "./support/simulatedPhone";

const PARAMETERS = {
  seed: Number(process.env.SYNC_TEST_SEED ?? 1),
  numRuns: Number(process.env.SYNC_TEST_RUN_COUNT ?? 25),
  endOnFailure: true,
};
const FAULTS = [
  "none",
  "dropRequest",
  "dropResponse",
  "repeatRequest",
  "delayRequest",
  "delayResponse",
];
const ACTION_WEIGHTS = {
  create: 1,
  edit: 6,
  delete: 1,
  openForm: 1,
  sync: 7,
  deliverRequest: 2,
  deliverResponse: 1,
};

const stepsArbitrary = fc.array(
  fc.record({
    phoneIndex: fc.nat(1),
    action: fc.oneof(
      ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
        weight,
        arbitrary: fc.constant(action),
      })),
    ),
    fault: fc.constantFrom(...FAULTS),
    index: fc.nat(5),
  }),
  { maxLength: 80, size: "max" },
);

const getTexts = (phone) => phone.getNotes().map(({ text }) => text);
const getNotesById = (phone) => Object.fromEntries(phone.getNotes().map((note) => [note.id, note]));

/**
 * Runs `steps` on two phones, then syncs without faults. Each saved text is unique, and
 * `expectedTexts` are those that no user replaced or deleted while looking at them.
 */
const runSteps = async (steps, { editsOwnNotesOnly }) => {
  const citizen = await enrolCitizen();
  const phones = [await createSimulatedPhone(citizen), await createSimulatedPhone(citizen)];
  const expectedTexts = new Set();
  const openedNotes = new Map();
  let textCount = 0;

  const getAuthor = (phone) => `Phone ${phones.indexOf(phone)}`;

  // A form that is still open holds the note as it was then, whatever has synced since.
  const chooseNote = (phone, index) => {
    const notes = phone
      .getNotes()
      .filter(({ text }) => !editsOwnNotesOnly || text.startsWith(getAuthor(phone)))
      .sort((first, second) => first.text.localeCompare(second.text));
    const note = openedNotes.get(phone) ?? notes[index % notes.length];
    openedNotes.delete(phone);
    return note;
  };

  const saveNote = (phone, original) => {
    const fields = { profileId: citizen.profileId, text: `${getAuthor(phone)}: ${++textCount}` };
    expectedTexts.delete(original?.text);
    expectedTexts.add(fields.text);
    return phone.dispatch(saveUserRecord({ recordKind: "note", original, fields }));
  };

  const deleteNote = (phone, note) => {
    expectedTexts.delete(note?.text);
    return note && phone.dispatch(deleteUserRecord(note));
  };

  const actions = {
    create: (phone) => saveNote(phone),
    edit: (phone, { index }) => saveNote(phone, chooseNote(phone, index)),
    delete: (phone, { index }) => deleteNote(phone, chooseNote(phone, index)),
    openForm: (phone, { index }) => openedNotes.set(phone, chooseNote(phone, index)),
    sync: (phone, { fault }) => phone.sync(fault),
    deliverRequest: (phone, { index }) => phone.deliverRequest(index),
    deliverResponse: (phone) => phone.deliverResponse(),
  };

  await saveNote(phones[0]);
  for (const phone of phones) await phone.sync();
  for (const step of steps) await actions[step.action](phones[step.phoneIndex], step);
  for (const phone of phones) await phone.sync();
  for (const phone of phones) await phone.deliverAllRequests();
  for (const phone of phones) await phone.sync();
  return { phones, expectedTexts: [...expectedTexts] };
};

test("two phones that edit the same notes converge and lose no text", () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { phones, expectedTexts } = await runSteps(steps, { editsOwnNotesOnly: false });

      expect(getNotesById(phones[0])).toEqual(getNotesById(phones[1]));
      expect(getTexts(phones[0])).toEqual(expect.arrayContaining(expectedTexts));
    }),
    PARAMETERS,
  ));

test("a phone never conflicts with itself", () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { phones, expectedTexts } = await runSteps(steps, { editsOwnNotesOnly: true });

      const results = phones.flatMap((phone) => phone.results);
      expect(results.filter(({ status }) => status !== "applied")).toEqual([]);
      expect(getTexts(phones[1]).sort()).toEqual(expectedTexts.sort());
    }),
    PARAMETERS,
  ));
