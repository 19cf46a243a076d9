import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SPACING } from "../../constant/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useColors } from "../../hooks/useColors";
import { joinSpokenParts } from "../../utils/text";
import AppText from "../common/AppText";
import IconCircle from "../common/IconCircle";

/** The panel under the viewfinder. `message` is `{ icon, color, title, text }`. */
const ScanSheet = ({ message, children }) => {
  const backgroundColor = useColors().surface;
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  useAnnouncement(message && joinSpokenParts(message.title, message.text));

  return (
    <ScrollView
      style={[styles.sheet, { backgroundColor }]}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {message && (
        <View role="alert" style={styles.message}>
          <IconCircle icon={message.icon} color={message.color} size={56} />
          <AppText role="heading" aria-level={2} variant="heading" isCentered>
            {message.title}
          </AppText>
          <AppText color="secondaryText" isCentered>
            {message.text}
          </AppText>
        </View>
      )}
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  sheet: { flexGrow: 0, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  message: { alignItems: "center", gap: SPACING.sm, marginBottom: SPACING.sm },
});

export default ScanSheet;
