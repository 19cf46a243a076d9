import { act, screen, waitFor } from "@testing-library/react-native";

import {
  enterPin,
  pressButton,
  pressControl,
  renderLinkedApp,
  restartApp,
  setOnline,
  syncApp,
  typeText,
  waitUntilAppIdle,
} from "../../../dev/testing/app";
import { CHILD, PAIRING_PAYLOAD, PARENT, buildLabResult } from "../../../dev/testing/fixtures";

const openSettings = async (options) => {
  const phone = await renderLinkedApp(options);
  await pressControl("tab", "Settings");
  return phone;
};

const findWelcome = () => screen.findByRole("button", { name: "Link with QR" });

describe("acceptance", () => {
  it("12: a revoked credential unlinks and returns to Welcome with a message", async () => {
    const phone = await renderLinkedApp();

    await syncApp(phone, { mode: "revoked" });

    expect(await findWelcome()).toBeVisible();
    expect(screen.getByText("This device was disconnected")).toBeVisible();
  });
});

describe("an invalid credential", () => {
  it("keeps the record and links again from the banner", async () => {
    const phone = await renderLinkedApp({ fixtures: { documents: [buildLabResult()] } });
    await syncApp(phone, { mode: "invalidCredential" });
    await pressButton("Link again");
    await phone.scenario.update({ mode: "online" });

    await act(async () => phone.services.camera.scan(PAIRING_PAYLOAD));

    expect(await screen.findByRole("button", { name: "Lab results, 1 document" })).toBeVisible();
  });
});

describe("Settings", () => {
  it("keeps the chosen language across a restart", async () => {
    const phone = await openSettings();
    await pressButton("Language");

    await pressControl("radio", "Български");
    await restartApp(phone);

    expect(await screen.findByText("Въведете своя ПИН")).toBeVisible();
  });

  it("changes the PIN after the current one is entered", async () => {
    const phone = await openSettings();
    await pressButton("Change PIN");
    await enterPin();
    await screen.findByText("Choose a new PIN");

    await enterPin("135790");
    await pressButton("Continue");
    await enterPin("135790");
    await pressButton("Continue");
    await screen.findByText("Your PIN has been changed");
    await restartApp(phone);
    await enterPin("135790");

    expect(await screen.findByRole("heading", { name: "Your record" })).toBeVisible();
  });

  it("turns biometrics on after one successful check", async () => {
    const biometrics = { isAvailable: async () => true, authenticate: async () => true };
    await openSettings({ services: { biometrics } });

    await pressControl("switch", "Unlock with biometrics");

    expect(await screen.findByRole("switch", { checked: true })).toBeVisible();
  });

  it("says in About that the library has had no clinical review", async () => {
    await openSettings();

    await pressButton("About");

    expect(screen.getByText(/model-written.*no clinical review/)).toBeVisible();
  });

  it("lists the linked children", async () => {
    await openSettings({ fixtures: { profiles: [PARENT, CHILD] } });

    await pressButton("Linked children");

    expect(screen.getByText("Born 12 September 2019")).toBeVisible();
  });
});

describe("unlinking", () => {
  it("says how many pending changes would be lost", async () => {
    const phone = await renderLinkedApp();
    await setOnline(phone, false);
    await pressButton("Medical notes");
    await pressButton("Add note");
    await typeText("Your note", "Ask about iron");
    await pressButton("Save");
    await screen.findByText("Ask about iron");
    await pressButton("Back");
    await pressControl("tab", "Settings");

    await pressButton("Unlink this device");

    expect(screen.getByText("1 change has not been sent yet and will be lost.")).toBeVisible();
  });

  it("tells the gateway once", async () => {
    const phone = await openSettings();

    await pressButton("Unlink this device");
    await pressButton("Unlink");
    await findWelcome();

    await waitFor(async () =>
      expect(await phone.scenario.getRequests("DELETE /link")).toHaveLength(1),
    );
  });

  it("works offline", async () => {
    const phone = await openSettings();
    await setOnline(phone, false);

    await pressButton("Unlink this device");
    await pressButton("Unlink");
    await waitUntilAppIdle(phone);
    await restartApp(phone);

    expect(await findWelcome()).toBeVisible();
  });
});
