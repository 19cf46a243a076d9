import { buildLabResult } from "../../../dev/testing/fixtures";
import { createLinkedPhone, syncPhone } from "../../../dev/testing/phone";
import { CONTACTS, buildReport } from "../../../dev/testing/reportFixtures";
import { createDocumentSnapshot } from "../../utils/reports";
import { contactsChanged } from "../contacts/contactsSlice";
import { selectReports } from "./reportSelectors";
import { draftSaved, reportQueued } from "./reportsSlice";

const DOCUMENT = buildLabResult();
const NEW_CONTACTS = { phone: "+359877654321", email: "new@example.org" };
const FIELDS = {
  id: "report-1",
  profileId: DOCUMENT.profileId,
  documentId: DOCUMENT.id,
  documentSnapshot: createDocumentSnapshot(DOCUMENT),
  comment: "I was abroad.",
  savedAt: "2026-01-04T18:00:00.000Z",
};

const createPhoneWithFixtures = (fixtures) =>
  createLinkedPhone({ fixtures: { documents: [DOCUMENT], contacts: CONTACTS, ...fixtures } });

const createPhoneWithQueuedReport = async () => {
  const phone = await createPhoneWithFixtures();
  phone.store.dispatch(reportQueued(FIELDS));
  return phone;
};

const getLocalReports = (phone) => selectReports(phone.store.getState());
const getSentReports = async (phone) => (await phone.scenario.getState()).reports;

describe("a queued report", () => {
  it("is stored once when the response is lost", async () => {
    const phone = await createPhoneWithQueuedReport();
    await syncPhone(phone, { mode: "responseLost" });

    await syncPhone(phone, { mode: "online" });

    expect(await phone.scenario.getRequests("POST /reports")).toHaveLength(2);
    expect(await getSentReports(phone)).toHaveLength(1);
    expect(getLocalReports(phone)).toMatchObject([{ status: "submitted" }]);
  });

  it("is sent although the phone reports no network", async () => {
    const phone = await createPhoneWithQueuedReport();
    phone.services.network.setConnected(false);

    await syncPhone(phone);

    expect(await getSentReports(phone)).toHaveLength(1);
  });

  it.each([
    [{ mode: "unavailable" }],
    [{ mode: "captivePortal" }],
    [{ mode: "invalidCredential" }],
    [{ rejection: { route: "POST /reports", status: 429, code: "too_many_reports" } }],
  ])("stays queued after the temporary failure %j", async (fault) => {
    const phone = await createPhoneWithQueuedReport();

    await syncPhone(phone, fault);

    expect(getLocalReports(phone)).toMatchObject([{ status: "queued" }]);
  });

  it("becomes a draft if its document was deleted", async () => {
    const phone = await createPhoneWithQueuedReport();

    await syncPhone(phone, { documents: [] });

    expect(getLocalReports(phone)).toMatchObject([
      { status: "draft", errorCode: "not_found", comment: FIELDS.comment },
    ]);
  });

  it("is not changed by a late edit of its form", async () => {
    const phone = await createPhoneWithQueuedReport();

    phone.store.dispatch(draftSaved({ ...FIELDS, comment: "Late" }));

    expect(getLocalReports(phone)).toMatchObject([{ status: "queued", comment: FIELDS.comment }]);
  });

  it("waits for edited contacts, so that it does not carry the old ones", async () => {
    const phone = await createPhoneWithQueuedReport();
    phone.store.dispatch(contactsChanged(NEW_CONTACTS));
    await syncPhone(phone, { mode: "offline", modeRoute: "PUT /contacts" });

    await syncPhone(phone, { mode: "online" });

    expect(await getSentReports(phone)).toMatchObject([{ contactEmail: NEW_CONTACTS.email }]);
  });

  it("becomes a draft if the edited contacts are rejected", async () => {
    const phone = await createPhoneWithQueuedReport();
    phone.store.dispatch(contactsChanged(NEW_CONTACTS));

    await syncPhone(phone, {
      rejection: { route: "PUT /contacts", status: 422, code: "invalid_request" },
    });

    expect(getLocalReports(phone)).toMatchObject([
      { status: "draft", errorCode: "contacts_required" },
    ]);
  });
});

describe("a draft", () => {
  it("is never sent", async () => {
    const phone = await createPhoneWithFixtures();
    phone.store.dispatch(draftSaved(FIELDS));

    await syncPhone(phone);

    expect(await phone.scenario.getRequests("POST /reports")).toEqual([]);
  });
});

describe("after a database restore", () => {
  const RESTORED_STATE = { syncEpoch: "epoch-2", reports: [], contacts: null };

  it("sends an open report again under its id, with the contacts", async () => {
    const phone = await createPhoneWithFixtures({
      reports: [buildReport({ status: "underReview" })],
    });

    await syncPhone(phone, RESTORED_STATE);

    expect(await getSentReports(phone)).toMatchObject([
      { id: "report-1", contactPhone: CONTACTS.phone },
    ]);
  });

  it("keeps a decided report without reopening it", async () => {
    const phone = await createPhoneWithFixtures({
      reports: [buildReport({ status: "resolvedRejected" })],
    });

    await syncPhone(phone, RESTORED_STATE);

    expect(await getSentReports(phone)).toEqual([]);
    expect(getLocalReports(phone)).toMatchObject([{ status: "resolvedRejected" }]);
  });
});
