import { screen } from "@testing-library/react-native";

import {
  enterPin,
  openDocument,
  pressButton,
  pressControl,
  renderApp,
  renderLinkedApp,
  restartApp,
  setAppStatus,
  setOnline,
  syncApp,
} from "../../../dev/testing/app";
import { advanceDateByOneDay } from "../../../dev/testing/clock";
import { CHILD, PARENT, buildLabResult, buildVaccination } from "../../../dev/testing/fixtures";
import { addNote } from "../../../dev/testing/notes";
import { createLinkedPhone } from "../../../dev/testing/phone";
import { createScenario } from "../../../dev/testing/scenario";
import { synchronize } from "../../store/sync/synchronize";

const OFFLINE_BANNER = /^Offline · Last synced today, \d\d:\d\d$/;
const FAMILY = {
  profiles: [PARENT, CHILD],
  documents: [buildVaccination(), buildLabResult({ profileId: CHILD.id })],
};

const restartOffline = async () => {
  const phone = await renderLinkedApp({ fixtures: FAMILY });
  await setOnline(phone, false);
  await restartApp(phone);
  await enterPin();
};

describe("acceptance", () => {
  it("10: offline, the cached certificate is shown under the last synced banner", async () => {
    await restartOffline();

    await openDocument("Vaccinations", "Tetanus booster");

    expect(screen.getByRole("img", { name: "Certificate QR code" })).toBeVisible();
    expect(screen.getByText(OFFLINE_BANNER)).toBeVisible();
  });
});

it("reads a child's record that was never opened", async () => {
  await restartOffline();

  await pressControl("radio", "Nikola");
  await openDocument("Lab results", "Complete blood count");

  expect(screen.getByText("Below range")).toBeVisible();
});

it("says that a child's record was never downloaded", async () => {
  const scenario = await createScenario(FAMILY);
  await scenario.update({ mode: "offline", modeRoute: "GET /documents", modeAfter: 1 });
  await renderApp(await createLinkedPhone({ scenario }));

  await pressControl("radio", "Nikola");
  await pressButton("Lab results, not downloaded yet");

  expect(screen.getByText("This record is not on your phone yet")).toBeVisible();
});

it("syncs with no tap when the network returns", async () => {
  const phone = await renderLinkedApp();
  await setOnline(phone, false);
  await phone.scenario.update({ documents: [buildLabResult()] });

  await setOnline(phone, true);

  expect(screen.getByRole("button", { name: "Lab results, 1 document" })).toBeVisible();
});

it("retries by itself when the gateway returns", async () => {
  const phone = await renderLinkedApp();
  await syncApp(phone, { mode: "unavailable" });

  await phone.scenario.update({ mode: "online", documents: [buildLabResult()] });

  expect(await screen.findByRole("button", { name: "Lab results, 1 document" })).toBeVisible();
});

it.each(["captivePortal", "captivePortalUnauthorized"])(
  "treats mode %s as offline and keeps the record",
  async (mode) => {
    const phone = await renderLinkedApp({ fixtures: FAMILY });

    await syncApp(phone, { mode });

    expect(screen.getByText(OFFLINE_BANNER)).toBeVisible();
    expect(screen.getByRole("button", { name: "Vaccinations, 1 document" })).toBeVisible();
  },
);

it("shows the banner after a stalled request is aborted", async () => {
  const phone = await renderLinkedApp({ services: { timeoutMs: 3000 } });

  await syncApp(phone, { mode: "slow" });

  expect(screen.getByText(OFFLINE_BANNER)).toBeVisible();
});

it("shows the banner after the first failed push, while later steps still wait", async () => {
  const phone = await renderLinkedApp();
  const rejection = { route: "POST /sync", status: 503, code: "unavailable" };
  await phone.scenario.update({ rejection, mode: "slow", modeRoute: "GET /revisions" });
  await addNote(phone, "Pending note");

  phone.store.dispatch(synchronize());

  expect(
    await screen.findByText(/^The record service is down/, {}, { timeout: 10_000 }),
  ).toBeVisible();
});

it("gives the date of the last sync on the next day", async () => {
  const phone = await renderLinkedApp();
  await setOnline(phone, false);

  advanceDateByOneDay();
  await setAppStatus(phone, "active");

  expect(screen.getByText(/^Offline · Last synced \d+ \w+ \d{4}/)).toBeVisible();
});

it("gives the reason for another rejection", async () => {
  const phone = await renderLinkedApp();

  await syncApp(phone, { mode: "unavailable" });

  expect(screen.getByText(/^The record service is down for now · Last synced/)).toBeVisible();
});
