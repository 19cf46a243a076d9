import { useServices } from "./useServices";

/** The gateway serves the web version. `address` is its URL as a person would type it. */
export const useWebVersion = () => {
  const { config, links } = useServices();
  return {
    address: config.gatewayUrl.replace(/^https?:\/\//, ""),
    openWebVersion: () => links.openUrl(`${config.gatewayUrl}/sign-in`),
  };
};
