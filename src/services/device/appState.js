import { AppState } from "react-native";

export const appState = {
  /** Returns "active", "inactive" or "background". */
  getStatus: () => AppState.currentState,

  /** Calls `listener(status)` on each change. Returns the unsubscribe function. */
  onChange: (listener) => {
    const subscription = AppState.addEventListener("change", listener);
    return () => subscription.remove();
  },
};
