import { act, screen } from "@testing-library/react-native";

import {
  enterPin,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setAppStatus,
  typeText,
  waitUntilAppIdle,
} from "../../../dev/testing/app";
import { PAIRING_PAYLOAD, PIN, buildLabResult } from "../../../dev/testing/fixtures";
import { launchPhone } from "../../../dev/testing/phone";

const openScanner = async (mode = "online") => {
  const phone = await renderApp(await launchPhone({ fixtures: { documents: [buildLabResult()] } }));
  await act(() => phone.scenario.update({ mode }));
  await pressButton("Link with QR");
  return phone;
};

const scanCode = (phone, text = PAIRING_PAYLOAD) =>
  act(async () => phone.services.camera.scan(text));

const choosePin = async (pin) => {
  await enterPin(pin);
  await pressButton("Continue");
};

describe("acceptance", () => {
  it("1: a valid code leads to PIN setup, then to Home with counts", async () => {
    const phone = await openScanner();

    await scanCode(phone);
    await screen.findByText("Choose a PIN");
    await waitUntilAppIdle(phone);
    await choosePin(PIN);
    await choosePin(PIN);

    expect(await screen.findByRole("heading", { name: "Maria Petrova" })).toBeVisible();
    expect(screen.getByRole("button", { name: "Lab results, 1 document" })).toBeVisible();
  });

  it("2: a used code is refused and no link is stored", async () => {
    const phone = await openScanner("usedCode");

    await scanCode(phone);

    expect(await screen.findByText("Code expired or used")).toBeVisible();
    expect(await phone.disk.keychain.get("credential")).toBeNull();
  });
});

describe("scanner", () => {
  it.each([
    ["expiredCode", /This code has expired/],
    ["offline", /You are offline/],
    ["captivePortal", /You are offline/],
    ["unavailable", /not responding/],
  ])("gives the reason when the gateway is in mode %s", async (mode, reason) => {
    const phone = await openScanner(mode);

    await scanCode(phone);

    expect(await screen.findByText(reason)).toBeVisible();
  });

  it("gives the reason for a code that the gateway cannot read", async () => {
    const phone = await openScanner();
    const rejection = { route: "POST /link", status: 422, code: "unreadable" };
    await phone.scenario.update({ rejection });

    await scanCode(phone);

    expect(await screen.findByText("Code not recognised")).toBeVisible();
  });

  it("sends one request for a code reported five times in a tick", async () => {
    const phone = await openScanner();

    await act(async () =>
      Array(5)
        .fill(PAIRING_PAYLOAD)
        .forEach((text) => phone.services.camera.scan(text)),
    );
    await screen.findByText("Choose a PIN");
    await waitUntilAppIdle(phone);

    expect(await phone.scenario.getRequests("POST /link")).toHaveLength(1);
  });

  it("links with a fresh code after an expired one", async () => {
    const phone = await openScanner("expiredCode");
    await scanCode(phone);
    await pressButton("Scan again");
    await phone.scenario.update({ mode: "online" });

    await scanCode(phone, "ANAMNA1:FRESH");

    expect(await screen.findByText("Choose a PIN")).toBeVisible();
  });

  it("keeps scanning after a code that is not ours", async () => {
    const phone = await openScanner();

    await scanCode(phone, "https://example.org");
    expect(screen.getByText(/not an Anamna code/)).toBeVisible();
    await scanCode(phone);

    expect(await screen.findByText("Choose a PIN")).toBeVisible();
  });

  it("offers a retry when the permission request throws", async () => {
    const phone = await renderApp(await launchPhone());
    phone.services.camera.requestPermission.mockRejectedValue(new Error("No activity"));

    await pressButton("Link with QR");

    expect(screen.getByRole("button", { name: "Try again" })).toBeVisible();
  });

  it("works on return after the camera is allowed in settings", async () => {
    const phone = await renderApp(await launchPhone());
    phone.services.camera.requestPermission.mockResolvedValue(false);
    await pressButton("Link with QR");
    await pressButton("Open settings");

    await setAppStatus(phone, "active");
    await scanCode(phone);

    expect(await screen.findByText("Choose a PIN")).toBeVisible();
  });
});

describe("entering a code", () => {
  it("links with a code pasted in lowercase with whitespace", async () => {
    await openScanner();
    await pressButton("Enter code");

    await typeText("Pairing code", " anamna1: testcode\n");
    await pressButton("Link this phone");

    expect(await screen.findByText("Choose a PIN")).toBeVisible();
  });

  it("asks for the whole code when the prefix is missing", async () => {
    await openScanner();
    await pressButton("Enter code");

    await typeText("Pairing code", "TESTCODE");
    await pressButton("Link this phone");

    expect(await screen.findByText(/Paste the whole code/)).toBeVisible();
  });
});

describe("setting the PIN", () => {
  const openSetPin = async () => {
    const phone = await openScanner();
    await scanCode(phone);
    await screen.findByText("Choose a PIN");
    await waitUntilAppIdle(phone);
    return phone;
  };

  it("needs at least four digits", async () => {
    await openSetPin();

    await enterPin("123");

    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  });

  it("starts again when the two entries differ", async () => {
    await openSetPin();

    await choosePin("1234");
    await choosePin("1235");

    expect(screen.getByText(/The two PINs were different/)).toBeVisible();
  });

  it("reopens after the app is killed before a PIN is set", async () => {
    await restartApp(await openSetPin());

    expect(screen.getByText("Choose a PIN")).toBeVisible();
  });

  it("offers biometrics on a phone that has them", async () => {
    const phone = await openSetPin();
    phone.services.biometrics.isAvailable.mockResolvedValue(true);

    await choosePin(PIN);
    await choosePin(PIN);

    expect(await screen.findByText("Unlock with your face or fingerprint?")).toBeVisible();
  });
});

describe("Welcome", () => {
  it("opens the web version", async () => {
    const phone = await renderApp(await launchPhone());

    await pressControl("link", /Sign in to your record/);

    expect(phone.services.links.openUrl).toHaveBeenCalledWith(
      `${phone.scenario.gatewayUrl}/sign-in`,
    );
  });

  it("gives the web version's address when no browser opens", async () => {
    const phone = await renderApp(await launchPhone());
    phone.services.links.openUrl.mockRejectedValue(new Error("No browser"));

    await pressControl("link", /Sign in to your record/);

    expect(await screen.findByText(/^No browser opened/)).toBeVisible();
  });

  it("changes the language before linking", async () => {
    await renderApp(await launchPhone());
    await pressButton(/English/);

    await pressControl("radio", "Български");

    expect(await screen.findByRole("heading", { name: "Език" })).toBeVisible();
  });

  it("follows the phone's language", async () => {
    const deviceInfo = { getLanguages: () => ["de", "bg"] };

    await renderApp(await launchPhone({ services: { deviceInfo } }));

    expect(screen.getByRole("button", { name: "Свързване с QR код" })).toBeVisible();
  });
});
