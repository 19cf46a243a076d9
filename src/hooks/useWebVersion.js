import { useDispatch } from "react-redux";

import { snackbarShown } from "../store/session/sessionSlice";
import { useLocale } from "./useLocale";
import { useServices } from "./useServices";

/** The gateway serves the web version. `address` is its URL as a person would type it. */
export const useWebVersion = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { config, links } = useServices();
  const address = config.gatewayUrl.replace(/^https?:\/\//, "");

  const openWebVersion = () =>
    links
      .openUrl(`${config.gatewayUrl}/sign-in`)
      .catch(() => dispatch(snackbarShown(t("link.openWebFailed", { address }))));

  return { address, openWebVersion };
};
