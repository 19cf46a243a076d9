import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";

import { RADIUS, SPACING } from "../../constant/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useColors } from "../../hooks/useColors";
import { selectSnackbarText, snackbarDismissed } from "../../store/session/sessionSlice";
import AppText from "./AppText";

const DURATION_MS = 4_000;
// Clears the tab bar, and a footer of one button.
const BOTTOM_OFFSET = 88;

/** Shows the text of the last `snackbarShown` action. */
const AppSnackbar = () => {
  const dispatch = useDispatch();
  const text = useSelector(selectSnackbarText);
  const backgroundColor = useColors().text;
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  useAnnouncement(text);

  useEffect(() => {
    if (!text) return undefined;
    const timer = setTimeout(() => dispatch(snackbarDismissed()), DURATION_MS);
    return () => clearTimeout(timer);
  }, [text, dispatch]);

  if (!text) return null;
  return (
    <View role="status" style={[styles.snackbar, { backgroundColor, bottom }]}>
      <AppText color="surface">{text}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  snackbar: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    pointerEvents: "none",
  },
});

export default AppSnackbar;
