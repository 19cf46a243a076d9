import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Overrides Android's back button while the component is mounted. */
export const useBackButton = (onPress) => {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
};
