import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useSelector } from "react-redux";

import { selectIsLocked } from "../store/lock/lockSlice";

/** Announces `text` to the screen reader when it appears or changes. */
export const useAnnouncement = (text, { whileLocked = false } = {}) => {
  const isMuted = useSelector(selectIsLocked) && !whileLocked;
  useEffect(() => {
    if (text && !isMuted) AccessibilityInfo.announceForAccessibility(text);
  }, [text, isMuted]);
};
