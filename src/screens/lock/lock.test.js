import { act, screen, waitFor } from "@testing-library/react-native";

import {
  enterPin,
  pressButton,
  renderApp,
  renderLinkedApp,
  restartApp,
  setAppStatus,
  syncApp,
  typeText,
  waitUntilAppIdle,
} from "../../../dev/testing/app";
import { buildLabResult } from "../../../dev/testing/fixtures";
import { selectPin } from "../../store/lock/lockSlice";
import { setBiometricsEnabled } from "../../store/lock/pinThunks";

const MINUTE_MS = 60_000;
const WRONG_PIN = "0000";

const shiftClock = (offsetMs) =>
  jest.spyOn(Date, "now").mockImplementation(() => new Date().getTime() + offsetMs);

const simulateBackgroundPeriod = async (phone, durationMs) => {
  await setAppStatus(phone, "background");
  shiftClock(durationMs);
  await setAppStatus(phone, "active");
  await waitUntilAppIdle(phone);
};

const renderLockedApp = async () => restartApp(await renderLinkedApp());

const enterWrongPins = async (phone, count) => {
  for (let attempt = 0; attempt < count; attempt += 1) {
    await enterPin(WRONG_PIN);
    await waitUntilAppIdle(phone);
  }
};

const findHome = () => screen.findByRole("heading", { name: "Your record" });

describe("locking", () => {
  it("hides the record from sight and screen readers on launch", async () => {
    await renderLockedApp();

    expect(screen.getByText("Enter your PIN")).toBeVisible();
    expect(screen.queryByText("Maria Petrova")).toBeNull();
  });

  it.each([
    ["five minutes in the background", 5 * MINUTE_MS],
    ["the clock is set backwards", -MINUTE_MS],
  ])("locks after %s", async (_, durationMs) => {
    await simulateBackgroundPeriod(await renderLinkedApp(), durationMs);

    expect(screen.getByText("Enter your PIN")).toBeVisible();
  });

  it("locks when the views are destroyed but the process keeps running", async () => {
    const phone = await renderLinkedApp();

    screen.unmount();
    await renderApp(phone);

    expect(screen.getByText("Enter your PIN")).toBeVisible();
  });

  it("stays open after four minutes in the background", async () => {
    await simulateBackgroundPeriod(await renderLinkedApp(), 4 * MINUTE_MS);

    expect(await findHome()).toBeVisible();
  });

  it("returns to the same screen with its typed text", async () => {
    const phone = await renderLinkedApp({ fixtures: { documents: [buildLabResult()] } });
    await pressButton(/^Lab results, /);
    await typeText("Search lab results", "blood");
    await simulateBackgroundPeriod(phone, 5 * MINUTE_MS);

    await enterPin();

    expect(await screen.findByDisplayValue("blood")).toBeVisible();
  });

  it("syncs while locked", async () => {
    const phone = await renderLockedApp();
    await syncApp(phone, { documents: [buildLabResult()] });

    await enterPin();

    expect(await screen.findByRole("button", { name: "Lab results, 1 document" })).toBeVisible();
  });

  it("covers the record in the app switcher", async () => {
    await setAppStatus(await renderLinkedApp(), "inactive");

    expect(screen.getByTestId("privacy-overlay")).toBeVisible();
  });
});

describe("wrong PINs", () => {
  it("counts down the remaining tries", async () => {
    await enterWrongPins(await renderLockedApp(), 2);

    expect(screen.getByText(/3 more tries/)).toBeVisible();
  });

  it("keeps the lockout across a restart", async () => {
    const phone = await renderLockedApp();
    await enterWrongPins(phone, 5);

    await restartApp(phone);

    expect(screen.getByRole("button", { name: "1" })).toBeDisabled();
  });

  it("ends the lockout on time after the clock is set backwards", async () => {
    const phone = await renderLockedApp();
    await enterWrongPins(phone, 5);
    shiftClock(-60 * MINUTE_MS);
    await waitFor(() =>
      expect(selectPin(phone.store.getState()).lastFailureTime).toBeLessThanOrEqual(Date.now()),
    );

    shiftClock(-59 * MINUTE_MS);

    expect(await screen.findByRole("button", { name: "1", disabled: false })).toBeVisible();
  });

  it("opens the intact record after the lockout", async () => {
    const phone = await renderLockedApp();
    await enterWrongPins(phone, 5);

    shiftClock(30_000);
    await screen.findByRole("button", { name: "1", disabled: false });
    await enterPin();

    expect(await findHome()).toBeVisible();
  });

  it("unlinks after a forgotten PIN is confirmed", async () => {
    await renderLockedApp();

    await pressButton("Forgot your PIN?");
    await pressButton("Unlink");

    expect(await screen.findByRole("button", { name: "Link with QR" })).toBeVisible();
  });
});

describe("biometrics", () => {
  const launchWithBiometrics = async (authenticate) => {
    const phone = await renderLinkedApp();
    await act(() => phone.store.dispatch(setBiometricsEnabled(true)));
    return restartApp(phone, { biometrics: { isAvailable: async () => true, authenticate } });
  };

  it("unlock without the PIN", async () => {
    await launchWithBiometrics(async () => true);

    expect(await findHome()).toBeVisible();
  });

  it("prompt once, although the prompt makes the app inactive", async () => {
    const authenticate = jest.fn(async () => false);
    const phone = await launchWithBiometrics(authenticate);

    await setAppStatus(phone, "inactive");
    await setAppStatus(phone, "active");

    expect(authenticate).toHaveBeenCalledTimes(1);
  });

  it.each([
    ["fail", () => Promise.reject(new Error("The sensor is unavailable"))],
    ["never answer", () => new Promise(() => {})],
  ])("leave the PIN pad working when they %s", async (_, authenticate) => {
    await launchWithBiometrics(authenticate);

    await enterPin();

    expect(await findHome()).toBeVisible();
  });
});

describe("a keychain read that throws", () => {
  it("offers a retry that finds the record intact", async () => {
    const phone = await renderLinkedApp();
    const keychain = {
      ...phone.disk.keychain,
      get: jest.fn().mockRejectedValue(new Error("Busy")),
    };
    await restartApp(phone, { keychain });

    keychain.get.mockImplementation(phone.disk.keychain.get);
    await pressButton("Try again");
    await enterPin();

    expect(await findHome()).toBeVisible();
  });
});
