import { screen } from "@testing-library/react-native";

import {
  enterPin,
  openDocument,
  pressButton,
  pressControl,
  renderLinkedApp,
  restartApp,
  setOnline,
  syncApp,
  typeText,
  waitUntilAppIdle,
} from "../../../dev/testing/app";
import { CHILD, PARENT, buildLabResult } from "../../../dev/testing/fixtures";
import { CONTACTS } from "../../../dev/testing/reportFixtures";

const REPORT_BUTTON = "Report as not performed";
const COMMENT_LABEL = "Comment (optional)";
const COMMENT = "I was abroad that week.";

const renderWithFixtures = (fixtures) =>
  renderLinkedApp({ fixtures: { documents: [buildLabResult()], contacts: CONTACTS, ...fixtures } });

const openLabResult = () => openDocument("Lab results", /Complete blood count/);

const openForm = async () => {
  await openLabResult();
  await pressButton(REPORT_BUTTON);
};

const submitReport = async (phone) => {
  await typeText(COMMENT_LABEL, COMMENT);
  await pressButton("Submit");
  await screen.findByRole("heading", { name: "My reports" });
  await waitUntilAppIdle(phone);
};

const getSentReports = async (phone) => (await phone.scenario.getState()).reports;

describe("acceptance", () => {
  it("6: the first report asks for contact details, then opens with them", async () => {
    await renderWithFixtures({ contacts: null });
    await openForm();
    expect(screen.getByRole("heading", { name: "Contact details" })).toBeVisible();

    await typeText("Phone number", " +359 (88) 123-4567 ");
    await typeText("E-mail address", "Maria@Example.org ");
    await pressButton("Save and continue");

    expect(await screen.findByLabelText(COMMENT_LABEL)).toBeVisible();
    expect(screen.getByText("+359 88 123 4567")).toBeVisible();
    expect(screen.getByText("maria@example.org")).toBeVisible();
  });

  it("7: a report is listed as submitted, and its document's button is disabled", async () => {
    const phone = await renderWithFixtures();
    await openForm();

    await submitReport(phone);

    expect(screen.getByText("Submitted")).toBeVisible();
    await pressButton("Back");
    expect(await screen.findByRole("button", { name: REPORT_BUTTON })).toBeDisabled();
    expect(screen.getByText("A report on this document is already open.")).toBeVisible();
  });

  it("8: a child's report carries the parent's contacts and says so", async () => {
    const documents = [buildLabResult({ profileId: CHILD.id })];
    const phone = await renderWithFixtures({ profiles: [PARENT, CHILD], documents });
    await pressControl("radio", /Nikola/);
    await openForm();
    expect(screen.getByText(/your own contact details are used/)).toBeVisible();

    await submitReport(phone);

    expect(await getSentReports(phone)).toMatchObject([
      {
        profileId: CHILD.id,
        submittedByCitizenId: PARENT.citizenId,
        contactPhone: CONTACTS.phone,
        contactEmail: CONTACTS.email,
      },
    ]);
  });

  it("9: a report made offline is queued, and is submitted on reconnection", async () => {
    const phone = await renderWithFixtures();
    await setOnline(phone, false);
    await openForm();
    await submitReport(phone);
    expect(screen.getByText("Queued")).toBeVisible();

    await setOnline(phone, true);

    expect(await screen.findByText("Submitted")).toBeVisible();
  });

  it("9: a queued report survives a restart, and is submitted on reconnection", async () => {
    const phone = await renderWithFixtures();
    await setOnline(phone, false);
    await openForm();
    await submitReport(phone);

    const restartedPhone = await restartApp(phone);
    await enterPin();
    await pressButton(/Public control/);
    expect(screen.getByText("Queued")).toBeVisible();
    await setOnline(restartedPhone, true);

    expect(await screen.findByText("Submitted")).toBeVisible();
    expect(await getSentReports(phone)).toMatchObject([{ comment: COMMENT }]);
  });
});

describe("draft", () => {
  it("keeps an unfinished comment across a restart", async () => {
    const phone = await renderWithFixtures();
    await openForm();
    await typeText(COMMENT_LABEL, COMMENT);

    await restartApp(phone);
    await enterPin();
    await openLabResult();
    await pressButton("Continue your report");

    expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue(COMMENT);
  });

  it("is not created by opening and closing the form", async () => {
    await renderWithFixtures();
    await openForm();

    await pressButton("Back");

    expect(await screen.findByRole("button", { name: REPORT_BUTTON })).toBeEnabled();
  });

  it("can be deleted", async () => {
    await renderWithFixtures();
    await openForm();
    await typeText(COMMENT_LABEL, COMMENT);

    await pressButton("Delete draft");
    await pressButton("Delete");

    expect(await screen.findByRole("button", { name: REPORT_BUTTON })).toBeEnabled();
  });

  it("is what a rejected report becomes, with the reason and the comment", async () => {
    const rejection = { route: "POST /reports", status: 409, code: "report_already_open" };
    const phone = await renderWithFixtures({ rejection });
    await openForm();
    await submitReport(phone);

    expect(screen.getByText("Draft")).toBeVisible();
    expect(screen.getByText(/This document has already been reported/)).toBeVisible();
    await pressButton("Draft");

    expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue(COMMENT);
  });
});

describe("form", () => {
  it("requests the notification permission after a submission", async () => {
    const phone = await renderWithFixtures();
    await openForm();

    await submitReport(phone);

    expect(phone.services.push.state.permissionRequestCount).toBe(1);
  });

  it("accepts 1,000 characters counted as code points", async () => {
    const phone = await renderWithFixtures();
    await openForm();

    await typeText(COMMENT_LABEL, "😷".repeat(1000));
    await pressButton("Submit");

    expect(await screen.findByText("Submitted")).toBeVisible();
    await waitUntilAppIdle(phone);
  });

  it("sends a pasted comment without the characters that the gateway cannot store", async () => {
    const phone = await renderWithFixtures();
    await openForm();
    await typeText(COMMENT_LABEL, `${COMMENT}\0\ud83d`);

    await pressButton("Submit");
    await screen.findByRole("heading", { name: "My reports" });
    await waitUntilAppIdle(phone);

    expect(await getSentReports(phone)).toMatchObject([{ comment: COMMENT }]);
  });

  it("keeps a longer comment and names the limit", async () => {
    await renderWithFixtures();
    await openForm();

    await typeText(COMMENT_LABEL, "a".repeat(1001));
    await pressButton("Submit");

    expect(await screen.findByText("Shorten your comment to 1,000 characters.")).toBeVisible();
    expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue("a".repeat(1001));
  });

  it("says that the disk is full, keeps the comment and sends nothing", async () => {
    const phone = await renderWithFixtures();
    await openForm();
    await typeText(COMMENT_LABEL, COMMENT);
    await waitUntilAppIdle(phone);
    jest.spyOn(phone.disk.asyncStorage, "multiSet").mockRejectedValue(new Error("Disk full"));

    await pressButton("Submit");
    await screen.findByText(/could not be saved on your phone/);
    await syncApp(phone);

    expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue(COMMENT);
    expect(await getSentReports(phone)).toEqual([]);
  });

  it.each([
    ["the document is deleted", { documents: [] }, /The document was removed/],
    ["someone else reports it", { documentIdsWithOpenReport: ["doc-88412"] }, /already been/],
    ["the contacts are removed", { contacts: null }, /phone number and e-mail address are saved/],
  ])("gives the reason that it cannot be sent when %s", async (_, changes, reason) => {
    const phone = await renderWithFixtures();
    await openForm();

    await syncApp(phone, changes);

    expect(screen.getByText(reason)).toBeVisible();
    expect(screen.getByRole("button", { name: "Submit" })).toBeDisabled();
  });
});
