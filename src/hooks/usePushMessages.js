import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { selectLink } from "../store/link/linkSlice";
import { synchronize } from "../store/sync/synchronize";
import { useNotificationPresses } from "./useNotificationPresses";
import { useServices } from "./useServices";

/** Syncs on each message from the gateway, and opens a notification that the user presses. */
export const usePushMessages = () => {
  const dispatch = useDispatch();
  const { push, appState, network } = useServices();
  const { deviceId } = useSelector(selectLink);
  useNotificationPresses();

  useEffect(() => {
    // Also on "unauthorized": the sync's own response decides whether the phone is erased.
    const connectSocket = () => push.onMessage(() => dispatch(synchronize()));
    let disconnectSocket = connectSocket();
    // A suspension or a change of network can break the socket without closing it.
    const reconnectSocket = () => {
      disconnectSocket();
      disconnectSocket = connectSocket();
    };
    const stopAppState = appState.onChange((status) => status === "active" && reconnectSocket());
    const stopNetwork = network.onChange(reconnectSocket);
    return () => {
      stopAppState();
      stopNetwork();
      disconnectSocket();
    };
  }, [push, appState, network, dispatch, deviceId]);
};
