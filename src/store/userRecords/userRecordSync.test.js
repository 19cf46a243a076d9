import { PARENT } from "../../../dev/testing/fixtures";
import { addNote, editNote } from "../../../dev/testing/notes";
import { createLinkedPhone, restartPhone, syncPhone } from "../../../dev/testing/phone";
import { buildEntry, buildNote } from "../../../dev/testing/userRecordFixtures";
import { selectEntries, selectNotes, selectRecordStatus } from "./userRecordSelectors";
import { selectPendingUserRecordCount, selectUnsyncedUserRecordCount } from "./userRecordsSlice";
import { deleteUserRecord } from "./userRecordThunks";

const getNotes = ({ store }) => selectNotes(store.getState(), PARENT.id);
const getTexts = (notes) => notes.map(({ text }) => text);
const getGatewayTexts = async ({ scenario }) => getTexts((await scenario.getState()).notes);

const buildNotes = (count, overrides) =>
  Array.from({ length: count }, (_, index) => buildNote({ id: `note-${index}`, ...overrides }));

it("downloads every page on a newly linked phone", async () => {
  const fixtures = { notes: buildNotes(5), entries: [buildEntry()], pageSize: 2 };

  const phone = await createLinkedPhone({ fixtures });

  expect(getNotes(phone)).toHaveLength(5);
  expect(selectEntries(phone.store.getState(), PARENT.id)).toHaveLength(1);
});

it("keeps 3 MB of notes over an offline restart", async () => {
  const notes = buildNotes(600, { text: "x".repeat(5000) });
  const phone = await createLinkedPhone({ fixtures: { notes } });
  await phone.scenario.update({ mode: "offline" });

  expect(getNotes(await restartPhone(phone))).toHaveLength(600);
});

it("makes no request when nothing has changed", async () => {
  const phone = await createLinkedPhone();
  const requests = await phone.scenario.getRequests("POST /sync");

  await syncPhone(phone);

  expect(await phone.scenario.getRequests("POST /sync")).toEqual(requests);
});

it("keeps a change pending when the response is lost", async () => {
  const phone = await createLinkedPhone();
  await addNote(phone, "Headache");

  await syncPhone(phone, { mode: "responseLost" });

  expect(getNotes(phone)).toMatchObject([{ text: "Headache", isPending: true }]);
});

it("sends no change that failed to reach the disk", async () => {
  const phone = await createLinkedPhone();
  jest.spyOn(phone.disk.asyncStorage, "multiSet").mockRejectedValue(new Error("Disk full"));

  await Promise.allSettled([addNote(phone, "Headache"), syncPhone(phone)]);

  expect(await getGatewayTexts(phone)).toEqual([]);
});

describe("a rejected change", () => {
  const createPhoneWithRejection = async () => {
    const phone = await createLinkedPhone();
    await addNote(phone, "x".repeat(5001));
    await addNote(phone, "Valid");
    await syncPhone(phone);
    return { phone, rejected: getNotes(phone).find(({ errorCode }) => errorCode) };
  };

  it("blocks no other", async () => {
    const { phone } = await createPhoneWithRejection();

    expect(await getGatewayTexts(phone)).toEqual(["Valid"]);
  });

  it("stays on the phone with its reason", async () => {
    const { phone, rejected } = await createPhoneWithRejection();

    expect(selectRecordStatus(phone.store.getState(), rejected)).toBe("rejected");
    expect(rejected.errorCode).toBe("too_long");
  });

  it("is not retried", async () => {
    const { phone } = await createPhoneWithRejection();

    expect(selectPendingUserRecordCount(phone.store.getState())).toBe(0);
  });

  it("counts as a change that an unlink would lose", async () => {
    const { phone } = await createPhoneWithRejection();

    expect(selectUnsyncedUserRecordCount(phone.store.getState())).toBe(1);
  });

  it("syncs once it is corrected", async () => {
    const { phone, rejected } = await createPhoneWithRejection();

    await editNote(phone, rejected, "Shorter");
    await syncPhone(phone);

    expect(await getGatewayTexts(phone)).toEqual(["Valid", "Shorter"]);
  });
});

describe("after a database restore", () => {
  it("pushes every note again, in batches", async () => {
    const phone = await createLinkedPhone({ fixtures: { notes: buildNotes(150) } });

    await syncPhone(phone, { syncEpoch: "epoch-2", notes: [] });

    expect(await getGatewayTexts(phone)).toHaveLength(150);
  });

  it("keeps its notes when a push is the first request to see the restore", async () => {
    const phone = await createLinkedPhone({ fixtures: { notes: [buildNote({ text: "Newer" })] } });
    await addNote(phone, "Pending");

    await syncPhone(phone, { syncEpoch: "epoch-2", notes: [buildNote({ text: "Restored" })] });

    expect((await getGatewayTexts(phone)).sort()).toEqual(["Newer", "Pending"]);
  });

  it("deletes a restored note again", async () => {
    const phone = await createLinkedPhone({ fixtures: { notes: [buildNote()] } });
    await phone.store.dispatch(deleteUserRecord(getNotes(phone)[0]));
    await syncPhone(phone);

    await syncPhone(phone, { syncEpoch: "epoch-2", notes: [buildNote()] });

    expect(await getGatewayTexts(phone)).toEqual([]);
  });
});
