import { DeviceEventEmitter } from "react-native";

import { network } from "./network";

jest.mock("@react-native-community/netinfo/lib/commonjs/internal/nativeModule", () => ({
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: async () => ({ type: "wifi", isConnected: true }),
}));

const emitState = (state) => DeviceEventEmitter.emit("netInfo.networkStatusDidChange", state);

let listener;
let unsubscribe;
beforeEach(() => {
  jest.spyOn(globalThis, "fetch").mockResolvedValue({ status: 204 });
  listener = jest.fn();
  unsubscribe = network.onChange(listener);
});
afterEach(() => unsubscribe());

it.each([
  [{ type: "cellular", isConnected: true }, true],
  [{ type: "none", isConnected: false }, false],
  [{ type: "unknown", isConnected: null }, true],
])("reports the state %j as %s", (state, isConnected) => {
  emitState(state);

  expect(listener).toHaveBeenLastCalledWith(isConnected);
});

it("reports nothing after unsubscribing", () => {
  unsubscribe();
  listener.mockClear();

  emitState({ type: "none", isConnected: false });

  expect(listener).not.toHaveBeenCalled();
});

// iOS reports no `isInternetReachable`, which is when the library would test it with a request.
it("sends no reachability request to a third party", () => {
  emitState({ type: "wifi", isConnected: true });

  expect(fetch).not.toHaveBeenCalled();
});
