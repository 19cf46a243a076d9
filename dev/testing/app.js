import { act, fireEvent, render, screen } from "@testing-library/react-native";

import App from "../../App";
import { PIN } from "./fixtures";
import { createLinkedPhone, restartPhone, syncPhone, waitUntilIdle } from "./phone";

/** Lets the phone's running sync and writes finish. */
export const waitUntilAppIdle = (phone) => act(() => waitUntilIdle(phone));

export const renderApp = async (phone) => {
  render(<App services={phone.services} store={phone.store} />);
  await waitUntilAppIdle(phone);
  return phone;
};

/** Renders Home on a linked phone. `options` are those of createPhone. */
export const renderLinkedApp = async (options) => renderApp(await createLinkedPhone(options));

/** Presses the control once it is on screen. `name` is a whole name, or a RegExp. */
export const pressControl = async (role, name) => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};

export const pressButton = (name) => pressControl("button", name);

export const typeText = async (label, text) => {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
};

export const enterPin = async (pin = PIN) => {
  for (const digit of pin) await pressButton(digit);
};

/** From Home, opens the category labelled `category` and then the document titled `title`. */
export const openDocument = async (category, title) => {
  await pressButton(new RegExp(`^${category}, `));
  await pressButton(title);
};

/** Applies `changes` to the fake gateway, then syncs the rendered app. */
export const syncApp = (phone, changes) => act(() => syncPhone(phone, changes));

/** Switches the gateway and the phone's network together, as airplane mode does. */
export const setOnline = async (phone, isOnline) => {
  await act(async () => {
    await phone.scenario.update({ mode: isOnline ? "online" : "offline" });
    phone.services.network.setConnected(isOnline);
    await waitUntilIdle(phone);
  });
};

/** `status` is "active", "inactive" or "background". */
export const setAppStatus = (phone, status) =>
  act(async () => phone.services.appState.setStatus(status));

/** Kills the rendered app and renders it again, locked. Returns the new phone. */
export const restartApp = async (phone, services) => {
  screen.unmount();
  return renderApp(await restartPhone(phone, services));
};
