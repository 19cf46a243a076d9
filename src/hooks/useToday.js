import { useCallback, useSyncExternalStore } from "react";

import { getToday } from "../utils/dates";
import { useServices } from "./useServices";

const POLL_INTERVAL_MS = 60_000;

/** Returns today's calendar date, and renders again when it changes. */
export const useToday = () => {
  const { appState } = useServices();

  const subscribe = useCallback(
    (checkDate) => {
      const timer = setInterval(checkDate, POLL_INTERVAL_MS);
      // Timers are suspended in the background.
      const stopAppState = appState.onChange(checkDate);
      return () => {
        clearInterval(timer);
        stopAppState();
      };
    },
    [appState],
  );

  return useSyncExternalStore(subscribe, getToday);
};
