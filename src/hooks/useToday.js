import { useSyncExternalStore } from "react";

import { getToday } from "../utils/dates";
import { useServices } from "./useServices";

/** Returns today's calendar date, and renders again if it changed while the app was away. */
export const useToday = () => useSyncExternalStore(useServices().appState.onChange, getToday);
