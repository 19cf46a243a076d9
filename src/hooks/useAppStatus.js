import { useSyncExternalStore } from "react";

import { useServices } from "./useServices";

/** Returns "active", "inactive" or "background". */
export const useAppStatus = () => {
  const { appState } = useServices();
  return useSyncExternalStore(appState.onChange, appState.getStatus);
};
