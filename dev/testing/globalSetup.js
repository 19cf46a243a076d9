const { startPythonServer } = require("./pythonServer");

module.exports = async () => {
  globalThis.fakeGateway = await startPythonServer((port) => ["dev.fake_gateway", "--port", port]);
  process.env.FAKE_GATEWAY_URL = globalThis.fakeGateway.url;
  // Far from UTC, so that a calendar date read as an instant shows on the wrong day.
  process.env.TZ = "America/Los_Angeles";
};
