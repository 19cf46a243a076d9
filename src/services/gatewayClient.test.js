import { createGatewayClient } from "./gatewayClient";

const TIMEOUT_MS = 15_000;
const JSON_HEADERS = { "content-type": "application/json" };

const createClient = (adapter) => {
  const client = createGatewayClient({ gatewayUrl: "https://gateway.test", adapter });
  client.setCredential("credential");
  return client;
};

const respondWith =
  (status, data, headers = JSON_HEADERS) =>
  async (config) => {
    const response = { status, data, headers, config };
    if (status >= 400) throw Object.assign(new Error(`Status ${status}`), { response });
    return response;
  };

const stallUntilAborted = ({ signal }) =>
  new Promise((resolve, reject) =>
    signal.addEventListener("abort", () => reject(new Error("Aborted"))),
  );

afterEach(() => jest.useRealTimers());

it("aborts a stalled request at 15 seconds", async () => {
  jest.useFakeTimers();
  const outcome = createClient(stallUntilAborted)
    .request({ url: "/revisions" })
    .catch(({ code }) => code);

  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

  expect(await outcome).toBe("unreachable");
});

it("does not abort a download that keeps receiving data", async () => {
  jest.useFakeTimers();
  const adapter = jest.fn(() => new Promise(() => {}));
  createClient(adapter).request({ url: "/file", onDownloadProgress: () => {} });
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS - 1);
  const [{ signal, onDownloadProgress }] = adapter.mock.lastCall;

  onDownloadProgress({});
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS - 1);

  expect(signal.aborted).toBe(false);
});

it("treats a JSON body that was cut off as unreachable", async () => {
  const client = createClient(respondWith(200, '{"items": ['));

  await expect(client.request({ url: "/profiles" })).rejects.toMatchObject({ code: "unreachable" });
});

it.each([
  [401, "revoked", 1],
  [401, "invalid_credential", 0],
  [403, "revoked", 0],
])("on status %d with code %s reports %d revocations", async (status, code, expectedCount) => {
  const client = createClient(respondWith(status, { code }));
  const listener = jest.fn();
  client.onRevoked(listener);

  await client.request({ url: "/revisions" }).catch(() => {});

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
