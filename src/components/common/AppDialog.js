import { useEffect } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";
import { useDispatch } from "react-redux";

import { RADIUS, SPACING } from "../../constant/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useBackButton } from "../../hooks/useBackButton";
import { useColors } from "../../hooks/useColors";
import { dialogClosed, dialogOpened } from "../../store/session/sessionSlice";
import AppText from "./AppText";

/** Mount it to show it. It is not a native modal, which would stay on top of the lock screen. */
const AppDialog = ({ title, onDismiss, children }) => {
  const dispatch = useDispatch();
  const colors = useColors();
  useAnnouncement(title);
  useBackButton(onDismiss);

  useEffect(() => {
    Keyboard.dismiss();
    dispatch(dialogOpened());
    return () => void dispatch(dialogClosed());
  }, [dispatch]);

  return (
    <Portal>
      <SafeAreaView
        aria-modal
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <ScrollView contentContainerStyle={styles.content}>
            <AppText role="heading" aria-level={2} variant="title">
              {title}
            </AppText>
            {children}
          </ScrollView>
        </View>
      </SafeAreaView>
    </Portal>
  );
};

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: "center", justifyContent: "center", padding: SPACING.lg },
  dialog: { width: "100%", maxWidth: 400, maxHeight: "100%", borderRadius: RADIUS.sheet },
  content: { gap: SPACING.md, padding: SPACING.xl },
});

export default AppDialog;
