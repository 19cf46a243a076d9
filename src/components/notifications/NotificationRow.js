import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import { useLayout } from "../../hooks/useLayout";
import { useLocale } from "../../hooks/useLocale";
import { useProfile } from "../../hooks/useProfile";
import { describeNotification } from "../../utils/notificationText";
import { getFirstName, joinParts, joinSpokenParts } from "../../utils/text";
import AppText from "../common/AppText";
import Card from "../common/Card";
import IconCircle from "../common/IconCircle";

const NotificationRow = ({ notification, onOpen }) => {
  const { read, profileId, createdAt } = notification;
  const locale = useLocale();
  const colors = useColors();
  const { hasLargeText } = useLayout();
  const profile = useProfile(profileId);
  const { icon, color, heading, text } = describeNotification(notification, locale);
  const caption = joinParts(
    profile && getFirstName(profile.displayName),
    locale.formatDateTime(createdAt),
  );

  return (
    <Card
      label={joinSpokenParts(!read && locale.t("notifications.unread"), heading, text, caption)}
      onPress={() => onOpen(notification)}
      style={styles.row}
    >
      {!hasLargeText && <IconCircle icon={icon} color={color} />}
      <View style={styles.text}>
        <AppText variant={read ? "body" : "bodyStrong"}>{heading}</AppText>
        {text !== "" && (
          <AppText variant="secondary" color="secondaryText" numberOfLines={3}>
            {text}
          </AppText>
        )}
        <AppText variant="caption" color="secondaryText" style={styles.caption}>
          {caption}
        </AppText>
      </View>
      {/* The dot keeps its width when read, so that the text does not move. */}
      <View style={[styles.dot, !read && { backgroundColor: colors.primary }]} />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingVertical: SPACING.md },
  text: { flex: 1 },
  caption: { marginTop: SPACING.xs },
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: RADIUS.pill },
});

export default memo(NotificationRow);
