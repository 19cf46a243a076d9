const sockets = [];

class FakeWebSocket extends EventTarget {
  readyState = 0;
  send = jest.fn();
  close = jest.fn();

  constructor(url) {
    super();
    this.url = url;
    sockets.push(this);
  }

  emit(type, { readyState = 1, ...fields } = {}) {
    this.readyState = readyState;
    this.dispatchEvent(Object.assign(new Event(type), fields));
  }
}

// As on a phone, the module loads without a global MessageEvent.
delete globalThis.MessageEvent;
globalThis.WebSocket = FakeWebSocket;
const { createUpdateSocket } = require("./updateSocket");

const connectSocket = async () => {
  const gateway = { getCredential: jest.fn(() => "credential-1") };
  const listener = jest.fn();
  const config = { gatewayUrl: "https://gateway.test" };
  const disconnect = createUpdateSocket({ config, gateway }).onMessage(listener);
  await jest.advanceTimersByTimeAsync(0);
  sockets[0].emit("open");
  return { gateway, listener, disconnect };
};

beforeEach(() => {
  sockets.length = 0;
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

it("sends the credential in the first message, not in the URL", async () => {
  await connectSocket();

  expect(sockets[0].url).toBe("wss://gateway.test/updates");
  expect(sockets[0].send.mock.calls).toEqual([['{"deviceCredential":"credential-1"}']]);
});

it("forwards a message", async () => {
  const { listener } = await connectSocket();

  sockets[0].emit("message", { data: '{"type":"changed"}' });

  expect(listener.mock.calls).toEqual([[{ type: "changed" }]]);
});

it.each([
  [4401, [[{ type: "unauthorized" }]]],
  [1006, []],
])("on close code %i calls the listener with %j", async (code, expected) => {
  const { listener } = await connectSocket();

  sockets[0].emit("close", { readyState: 3, code });

  expect(listener.mock.calls).toEqual(expected);
});

it("reconnects with the current credential", async () => {
  const { gateway } = await connectSocket();
  gateway.getCredential.mockReturnValue("credential-2");

  sockets[0].emit("close", { readyState: 3, code: 1006 });
  await jest.advanceTimersByTimeAsync(5_000);
  sockets[1].emit("open");

  expect(sockets[1].send).toHaveBeenCalledWith('{"deviceCredential":"credential-2"}');
});

it("stays closed after a disconnect", async () => {
  const { disconnect } = await connectSocket();

  disconnect();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});
