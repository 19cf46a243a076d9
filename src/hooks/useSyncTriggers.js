import { useEffect, useRef } from "react";
import { useDispatch, useSelector } from "react-redux";

import { selectHasChangesToPush } from "../store/sync/pendingChanges";
import { synchronize } from "../store/sync/synchronize";
import { selectIsSyncing, selectSyncErrorCode } from "../store/sync/syncStatusSlice";
import { getRetryDelay } from "../utils/retryDelay";
import { useServices } from "./useServices";

/** Syncs on launch, on foreground, on a network change, and with backoff while work remains. */
export const useSyncTriggers = () => {
  const dispatch = useDispatch();
  const { appState, network } = useServices();
  const isSyncing = useSelector(selectIsSyncing);
  const hasFailed = useSelector(selectSyncErrorCode) !== null;
  const needsRetry = useSelector(selectHasChangesToPush) || hasFailed;
  const attemptCountRef = useRef(0);

  useEffect(() => {
    const startSync = () => {
      attemptCountRef.current = 0;
      dispatch(synchronize());
    };
    startSync();
    const stopAppState = appState.onChange((status) => status === "active" && startSync());
    // Losing the network syncs too: only a failed request shows that the gateway is unreachable.
    const stopNetwork = network.onChange(startSync);
    return () => {
      stopAppState();
      stopNetwork();
    };
  }, [appState, network, dispatch]);

  useEffect(() => {
    if (!needsRetry) attemptCountRef.current = 0;
    if (!needsRetry || isSyncing) return undefined;
    const timer = setTimeout(() => {
      attemptCountRef.current += 1;
      dispatch(synchronize());
    }, getRetryDelay(attemptCountRef.current));
    return () => clearTimeout(timer);
  }, [needsRetry, isSyncing, dispatch]);
};
