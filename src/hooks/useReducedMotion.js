import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

/** Paper's `animation.scale` does not follow this setting once the app passes its own theme. */
export const useReducedMotion = () => {
  const [isReduced, setIsReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsReduced);
    return () => subscription.remove();
  }, []);

  return isReduced;
};
