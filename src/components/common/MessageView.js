import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constant/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import AppText from "./AppText";
import IconCircle from "./IconCircle";

/** An empty, no-match or error state that fills the page. `children` are its buttons. */
const MessageView = ({ icon, color, title, text, isAlert, children }) => {
  useAnnouncement(isAlert && title);
  return (
    <View style={styles.message}>
      <IconCircle icon={icon} color={color} size={96} />
      <AppText role="heading" aria-level={2} variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      {text && (
        <AppText color="secondaryText" isCentered>
          {text}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xl,
    paddingBottom: 2 * SPACING.xxl,
  },
  title: { marginTop: SPACING.md },
  actions: { alignSelf: "stretch", gap: SPACING.sm, marginTop: SPACING.lg },
});

export default MessageView;
