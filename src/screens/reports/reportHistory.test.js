import { screen } from "@testing-library/react-native";

import { openDocument, pressButton, renderLinkedApp, syncApp } from "../../../dev/testing/app";
import { buildLabResult } from "../../../dev/testing/fixtures";
import { buildReport } from "../../../dev/testing/reportFixtures";

const renderWithFixtures = (fixtures) =>
  renderLinkedApp({ fixtures: { documents: [buildLabResult()], ...fixtures } });

const openReport = async () => {
  await pressButton(/Public control/);
  await pressButton(/Complete blood count/);
};

const openLabResult = () => openDocument("Lab results", /Complete blood count/);

describe("My reports", () => {
  it("explains how to report when there are none", async () => {
    await renderWithFixtures();

    await pressButton(/Public control/);

    expect(screen.getByText(/open that document and choose/)).toBeVisible();
  });

  it("does not claim that there are none before they are downloaded", async () => {
    await renderWithFixtures({ mode: "offline", modeRoute: "GET /reports" });

    await pressButton(/Public control/);

    expect(screen.getByText("This record is not on your phone yet")).toBeVisible();
  });
});

describe("a report's history", () => {
  it.each([
    ["submitted", "Your report has been sent"],
    ["underReview", "Your report is being checked"],
    ["resolvedConfirmed", "Your report was confirmed"],
    ["resolvedRejected", "Your report was not confirmed"],
  ])("explains the status %s", async (status, headline) => {
    await renderWithFixtures({ reports: [buildReport({ status })] });

    await openReport();

    expect(screen.getByRole("heading", { name: headline })).toBeVisible();
  });

  it("replaces the awaited decision with the one that arrives", async () => {
    const phone = await renderWithFixtures({ reports: [buildReport()] });
    await openReport();
    expect(screen.getByText("Not yet made")).toBeVisible();

    const decided = buildReport({ status: "resolvedRejected", message: "The lab has the sample." });
    await syncApp(phone, { reports: [decided] });

    expect(screen.getByText("The lab has the sample.")).toBeVisible();
    expect(screen.queryByText("Not yet made")).toBeNull();
  });

  it("stays readable after the document is deleted", async () => {
    await renderWithFixtures({ documents: [], reports: [buildReport()] });

    await openReport();

    expect(screen.getByText("4 Mar 2025 · City Lab")).toBeVisible();
    expect(screen.getByText("This document is no longer available.")).toBeVisible();
  });
});

describe("a reported document", () => {
  it("says that someone else's report is open", async () => {
    await renderWithFixtures({ documentIdsWithOpenReport: ["doc-88412"] });

    await openLabResult();

    expect(screen.getByText(/Someone else with access to this record/)).toBeVisible();
    expect(screen.getByRole("button", { name: "Report as not performed" })).toBeDisabled();
  });

  it("can be reported again after a decision", async () => {
    await renderWithFixtures({ reports: [buildReport({ status: "resolvedRejected" })] });

    await openLabResult();

    expect(screen.getByRole("button", { name: "Report as not performed" })).toBeEnabled();
  });

  it("is marked in its list once a report is confirmed", async () => {
    await renderWithFixtures({ documentIdsWithConfirmedReport: ["doc-88412"] });

    await pressButton(/^Lab results, /);

    expect(screen.getByText("Did not take place")).toBeVisible();
  });

  it("leads to the report's history", async () => {
    await renderWithFixtures({ reports: [buildReport()] });
    await openLabResult();

    await pressButton(/See its history/);

    expect(screen.getByText("I was abroad that week.")).toBeVisible();
  });
});
