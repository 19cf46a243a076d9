import { useEffect } from "react";
import { useSelector } from "react-redux";

import { selectIsLocked } from "../store/lock/lockSlice";
import { useAppStatus } from "./useAppStatus";
import { useServices } from "./useServices";

/** While the screen is in view: full brightness for a scanner, and screenshots allowed. */
export const usePresentationMode = () => {
  const { brightness, screenPrivacy } = useServices();
  const isLocked = useSelector(selectIsLocked);
  const isInView = useAppStatus() === "active" && !isLocked;

  useEffect(() => {
    if (!isInView) return undefined;
    const maximized = brightness.maximize();
    screenPrivacy.setProtected(false);
    return () => {
      maximized.then((restoreBrightness) => restoreBrightness());
      screenPrivacy.setProtected(true);
    };
  }, [isInView, brightness, screenPrivacy]);
};
