import axios from "axios";

const REQUEST_TIMEOUT_MS = 15_000;

/** `code` is the gateway's error code, or "unreachable" if the gateway itself did not answer. */
export class GatewayError extends Error {
  constructor({ code, status = null, fieldErrors = [] }) {
    super(`Gateway request failed with code "${code}" and status ${status}`);
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
  }

  /** True if the gateway rejected this request's content, so that repeating it cannot succeed. */
  get isPermanent() {
    return this.status >= 400 && this.status < 500 && ![401, 403, 408, 429].includes(this.status);
  }
}

/** Returns the code that selects the text for `error`. Any other failure is the phone's storage. */
export const getErrorCode = (error) => (error instanceof GatewayError ? error.code : "storage");

const createUnreachableError = () => new GatewayError({ code: "unreachable" });

const hasContentType = (response, contentType) =>
  String(response.headers["content-type"]).startsWith(contentType);

// A Wi-Fi login page or a proxy can answer with any status, but not in the gateway's format.
const toGatewayError = ({ response }) => {
  if (!response || !hasContentType(response, "application/json")) return createUnreachableError();
  const { status, data, config } = response;
  const body =
    config.responseType === "arraybuffer" ? JSON.parse(new TextDecoder().decode(data)) : data;
  return typeof body?.code === "string"
    ? new GatewayError({ code: body.code, status, fieldErrors: body.fieldErrors })
    : createUnreachableError();
};

const requireGatewayResponse = (response) => {
  const { expectedContentType = "application/json", responseType } = response.config;
  // axios returns the text of a JSON body that was cut off.
  const isParsed = responseType === "arraybuffer" || typeof response.data === "object";
  if (response.status === 204 || (hasContentType(response, expectedContentType) && isParsed)) {
    return response;
  }
  throw createUnreachableError();
};

export const createGatewayClient = ({ gatewayUrl, adapter, timeoutMs = REQUEST_TIMEOUT_MS }) => {
  const http = axios.create({ baseURL: gatewayUrl, adapter });
  http.interceptors.response.use(requireGatewayResponse, (error) => {
    throw toGatewayError(error);
  });

  const activeControllers = new Set();
  let credential = null;
  let revocationListener = null;

  /**
   * Sends an axios request and returns the response body. With `isPublic`, the client adds no
   * credential. With `onDownloadProgress`, the timeout restarts whenever data arrives.
   */
  const request = async ({ isPublic = false, onDownloadProgress, ...config }) => {
    if (!isPublic && !credential) throw new GatewayError({ code: "invalid_credential" });

    // axios's own timeout never fires on Android when the socket stalls.
    const controller = new AbortController();
    let timer;
    const restartTimeout = () => {
      clearTimeout(timer);
      timer = setTimeout(() => controller.abort(), timeoutMs);
    };
    const handleProgress = (event) => {
      restartTimeout();
      onDownloadProgress(event);
    };

    restartTimeout();
    if (!isPublic) activeControllers.add(controller);
    try {
      const response = await http.request({
        ...config,
        headers: isPublic ? config.headers : { Authorization: `Bearer ${credential}` },
        signal: controller.signal,
        onDownloadProgress: onDownloadProgress && handleProgress,
      });
      return response.data;
    } catch (error) {
      if (!isPublic && error.status === 401 && error.code === "revoked") revocationListener?.();
      throw error;
    } finally {
      clearTimeout(timer);
      activeControllers.delete(controller);
    }
  };

  return {
    request,
    getCredential: () => credential,
    /** Replaces the credential, and aborts the requests that carry the previous one. */
    setCredential: (value) => {
      credential = value;
      activeControllers.forEach((controller) => controller.abort());
    },
    onRevoked: (listener) => {
      revocationListener = listener;
    },
  };
};
