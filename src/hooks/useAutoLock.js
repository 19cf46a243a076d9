import { useEffect } from "react";
import { useDispatch } from "react-redux";

import { appLocked } from "../store/lock/lockSlice";
import { shouldLockAfter } from "../utils/lockRules";
import { useServices } from "./useServices";

/** Locks the app when it becomes active after the background timeout. */
export const useAutoLock = () => {
  const dispatch = useDispatch();
  const { appState } = useServices();

  useEffect(() => {
    let departureTime = appState.getStatus() === "active" ? null : Date.now();
    return appState.onChange((status) => {
      if (status !== "active") {
        departureTime ??= Date.now();
        return;
      }
      if (departureTime !== null && shouldLockAfter(Date.now() - departureTime))
        dispatch(appLocked());
      departureTime = null;
    });
  }, [appState, dispatch]);

  // Android can destroy the activity and keep the process, and with it an unlocked store.
  useEffect(() => () => void dispatch(appLocked()), [dispatch]);
};
