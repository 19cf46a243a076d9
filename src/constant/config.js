/** Reads the build's configuration. Only the dev entry point passes `allowsHttp`. */
export const readConfig = ({ allowsHttp = false } = {}) => {
  const url = process.env.EXPO_PUBLIC_GATEWAY_URL?.trim() ?? "";
  if (!(allowsHttp ? /^https?:\/\/./i : /^https:\/\/./i).test(url)) {
    throw new Error(`EXPO_PUBLIC_GATEWAY_URL must be an https:// URL, but is "${url}"`);
  }
  return { gatewayUrl: new URL(url).href.replace(/\/+$/, "") };
};
