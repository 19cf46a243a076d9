import { AppState } from "react-native";

import { appState } from "./appState";

it("returns the current status", () => {
  AppState.currentState = "background";

  expect(appState.getStatus()).toBe("background");
});

it("listens for changes until it is unsubscribed", () => {
  const listener = jest.fn();
  const subscription = { remove: jest.fn() };
  AppState.addEventListener.mockReturnValueOnce(subscription);

  const unsubscribe = appState.onChange(listener);
  unsubscribe();

  expect(AppState.addEventListener).toHaveBeenCalledWith("change", listener);
  expect(subscription.remove).toHaveBeenCalled();
});
