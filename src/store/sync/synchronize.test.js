import { CHILD, PARENT, buildLabResult } from "../../../dev/testing/fixtures";
import { createLinkedPhone, restartPhone, syncPhone } from "../../../dev/testing/phone";
import { createScenario } from "../../../dev/testing/scenario";
import { selectDocuments } from "../documents/documentSelectors";
import { selectSyncErrorCode } from "./syncStatusSlice";
import { synchronize } from "./synchronize";

const buildDocuments = (ids, profileId = PARENT.id) =>
  [...ids].map((id) => buildLabResult({ id, profileId }));

const getDocumentIds = ({ store }, profileId = PARENT.id) =>
  selectDocuments(store.getState(), profileId).map(({ id }) => id);

/** Returns the requests that `action` causes. */
const recordRequests = async ({ scenario }, action) => {
  const previousCount = (await scenario.getRequests()).length;
  await action();
  return (await scenario.getRequests()).slice(previousCount);
};

const getPaths = (requests) => requests.map(({ path }) => path);

describe("an idle refresh", () => {
  const fixtures = { profiles: [PARENT, CHILD], documents: buildDocuments("ab") };

  it("makes one request", async () => {
    const phone = await createLinkedPhone({ fixtures });

    const requests = await recordRequests(phone, () => syncPhone(phone));

    expect(getPaths(requests)).toEqual(["/revisions"]);
  });

  it("writes no file", async () => {
    const phone = await createLinkedPhone({ fixtures });
    const write = jest.spyOn(phone.services.files, "write");

    await syncPhone(phone);

    expect(write).not.toHaveBeenCalled();
  });
});

it("merges calls made during a sync into one further sync", async () => {
  const phone = await createLinkedPhone();

  const requests = await recordRequests(phone, () =>
    Promise.all([1, 2, 3, 4].map(() => phone.store.dispatch(synchronize()))),
  );

  expect(getPaths(requests)).toEqual(["/revisions", "/revisions"]);
});

it("writes a profile's file once for a download of many pages", async () => {
  const phone = await createLinkedPhone();
  const write = jest.spyOn(phone.services.files, "write");

  await syncPhone(phone, { documents: buildDocuments("abcde"), pageSize: 2 });

  expect(write).toHaveBeenCalledTimes(1);
});

it("resumes a dropped first sync from its cursor, after a restart too", async () => {
  const scenario = await createScenario({ documents: buildDocuments("abcd") });
  await scenario.update({
    pageSize: 2,
    mode: "offline",
    modeRoute: "GET /documents",
    modeAfter: 1,
  });
  const phone = await restartPhone(await createLinkedPhone({ scenario }));

  const requests = await recordRequests(phone, () => syncPhone(phone, { mode: "online" }));

  expect(getPaths(requests).filter((path) => path === "/documents")).toHaveLength(1);
  expect(getDocumentIds(phone)).toEqual(["a", "b", "c", "d"]);
});

it("pulls documents although another step fails", async () => {
  const phone = await createLinkedPhone();

  await syncPhone(phone, {
    documents: buildDocuments("a"),
    mode: "unavailable",
    modeRoute: "GET /profiles",
  });

  expect(getDocumentIds(phone)).toEqual(["a"]);
});

it("removes the documents and file of a child who is no longer listed", async () => {
  const phone = await createLinkedPhone({
    fixtures: { profiles: [PARENT, CHILD], documents: buildDocuments("a", CHILD.id) },
  });

  await syncPhone(phone, { profiles: [PARENT], documents: [] });

  expect(getDocumentIds(phone, CHILD.id)).toEqual([]);
  expect(await phone.disk.files.list()).toHaveLength(1);
});

describe("a failed write of the documents", () => {
  const syncWithFullDisk = async () => {
    const phone = await createLinkedPhone();
    jest.spyOn(phone.services.files, "write").mockRejectedValueOnce(new Error("The disk is full"));
    await syncPhone(phone, { documents: buildDocuments("a") });
    return phone;
  };

  it("is reported as a storage error", async () => {
    const { store } = await syncWithFullDisk();

    expect(selectSyncErrorCode(store.getState())).toBe("storage");
  });

  it("is repeated by the next sync", async () => {
    const phone = await syncWithFullDisk();

    await syncPhone(phone);

    expect(getDocumentIds(await restartPhone(phone))).toEqual(["a"]);
  });
});

it("stores the credential that a key rotation issues", async () => {
  const phone = await createLinkedPhone();
  const { gateway } = phone.services;
  const revisions = await gateway.request({ url: "/revisions" });
  jest
    .spyOn(gateway, "request")
    .mockResolvedValueOnce({ ...revisions, deviceCredential: "renewed" });

  await syncPhone(phone);

  expect((await restartPhone(phone)).services.gateway.getCredential()).toBe("renewed");
});

describe("after a new sync epoch", () => {
  it("drops a document that the restored database lacks, with no tombstone", async () => {
    const phone = await createLinkedPhone({ fixtures: { documents: buildDocuments("ab") } });
    const restored = await createScenario({ documents: buildDocuments("a") });
    await restored.update({ syncEpoch: "restored" });
    const restoredPhone = await restartPhone({ ...phone, scenario: restored });

    await syncPhone(restoredPhone);

    expect(getDocumentIds(restoredPhone)).toEqual(["a"]);
  });

  it("keeps the whole old record until the new download is complete", async () => {
    const phone = await createLinkedPhone({ fixtures: { documents: buildDocuments("abc") } });

    await syncPhone(phone, {
      syncEpoch: "restored",
      pageSize: 1,
      mode: "offline",
      modeRoute: "GET /documents",
      modeAfter: 1,
    });

    expect(getDocumentIds(phone)).toEqual(["a", "b", "c"]);
  });
});
