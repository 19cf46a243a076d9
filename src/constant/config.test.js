import { readConfig } from "./config";

const setGatewayUrl = (url) => {
  process.env.EXPO_PUBLIC_GATEWAY_URL = url;
};

afterEach(() => {
  delete process.env.EXPO_PUBLIC_GATEWAY_URL;
});

it.each([
  ["https://example.org", "https://example.org"],
  ["https://example.org/", "https://example.org"],
  [" https://example.org:8443/gateway/\n", "https://example.org:8443/gateway"],
  ["HTTPS://Example.org", "https://example.org"],
])("reads %j as %s", (url, gatewayUrl) => {
  setGatewayUrl(url);

  expect(readConfig()).toEqual({ gatewayUrl });
});

it.each([
  "",
  "example.org",
  "https://",
  "http://example.org",
  "http://localhost:8000",
  "wss://example.org",
])("rejects %j", (url) => {
  setGatewayUrl(url);

  expect(readConfig).toThrow(`EXPO_PUBLIC_GATEWAY_URL must be an https:// URL, but is "${url}"`);
});

it("rejects a missing URL", () => {
  expect(readConfig).toThrow("EXPO_PUBLIC_GATEWAY_URL must be an https:// URL");
});

it("accepts HTTP with allowsHttp", () => {
  setGatewayUrl("http://localhost:8000");

  expect(readConfig({ allowsHttp: true })).toEqual({ gatewayUrl: "http://localhost:8000" });
});
