import ReconnectingWebSocket from "partysocket/ws";

import { getRetryDelay } from "../utils/retryDelay";
import { REQUEST_TIMEOUT_MS } from "./gatewayClient";

const UNAUTHORIZED_CLOSE_CODE = 4401;
const MAX_RECONNECTION_DELAY_MS = 60_000;

// partysocket constructs a MessageEvent for each message, and React Native has no such global.
globalThis.MessageEvent ??= class extends Event {
  constructor(type, { data }) {
    super(type);
    this.data = data;
  }
};

/** The part of PushService that the gateway's `WS /updates` provides. */
export const createUpdateSocket = ({ config, gateway }) => {
  /** No vendor issues a token: the gateway addresses this phone by its device credential. */
  const getToken = () => gateway.getCredential();

  /**
   * Connects, and calls `listener({ type })` with "changed" or "unauthorized". The gateway sends
   * "changed" on each connection, so none is missed in between. Returns the disconnect function.
   */
  const onMessage = (listener) => {
    const url = `${config.gatewayUrl.replace(/^http/, "ws")}/updates`;
    const socket = new ReconnectingWebSocket(url, null, {
      connectionTimeout: REQUEST_TIMEOUT_MS,
      minReconnectionDelay: getRetryDelay(1),
      maxReconnectionDelay: MAX_RECONNECTION_DELAY_MS,
    });
    socket.onopen = () => socket.send(JSON.stringify({ deviceCredential: getToken() }));
    socket.onmessage = ({ data }) => listener(JSON.parse(data));
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) listener({ type: "unauthorized" });
    };
    return () => socket.close();
  };

  return { getToken, onMessage };
};
