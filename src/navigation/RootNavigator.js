import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useTheme } from "react-native-paper";
import { useSelector } from "react-redux";

import { useReducedMotion } from "../hooks/useReducedMotion";
import { useSyncTriggers } from "../hooks/useSyncTriggers";
import { selectIsLinked } from "../store/link/linkSlice";
import { selectPin } from "../store/lock/lockSlice";
import { renderScreenBoundary } from "./screenBoundary";
import { SCREENS_BY_STAGE } from "./stageScreens";

const Stack = createStackNavigator();

const selectStage = (state) => {
  const pin = selectPin(state);
  if (!selectIsLinked(state)) return "unlinked";
  if (!pin) return "choosingPin";
  return pin.isBiometricsEnabled === null ? "offeringBiometrics" : "linked";
};

const RootNavigator = () => {
  const { dark, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const stage = useSelector(selectStage);
  useSyncTriggers();

  const navigationTheme = {
    ...DefaultTheme,
    dark,
    colors: {
      ...DefaultTheme.colors,
      background: colors.background,
      card: colors.surface,
      border: colors.divider,
    },
  };
  const screenOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: isMotionReduced ? "none" : undefined,
  };

  // The key discards the navigation state with the stage, so no screen outlives an unlink.
  return (
    <NavigationContainer key={stage} theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={screenOptions} screenLayout={renderScreenBoundary}>
        {Object.entries(SCREENS_BY_STAGE[stage]).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
