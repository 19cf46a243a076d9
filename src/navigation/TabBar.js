import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "../components/common/AppText";
import Icon from "../components/common/Icon";
import Touchable from "../components/common/Touchable";
import { ROUTES } from "../constant/routes";
import { RADIUS, SPACING } from "../constant/theme";
import { useColors } from "../hooks/useColors";
import { useLayout } from "../hooks/useLayout";
import { useLocale } from "../hooks/useLocale";
import { selectUnreadCount } from "../store/notifications/notificationsSlice";

const MAX_BADGE_COUNT = 99;
// The width of the five labels and the gaps between them, in either language, at a font scale of 1.
const LABELS_WIDTH = 300;
const TABS = {
  [ROUTES.home]: { labelKey: "common.tabs.home", icon: "home" },
  [ROUTES.timeline]: { labelKey: "common.tabs.timeline", icon: "timeline-text" },
  [ROUTES.libraryTab]: { labelKey: "common.tabs.library", icon: "book-open-page-variant" },
  [ROUTES.notifications]: { labelKey: "common.tabs.notifications", icon: "bell" },
  [ROUTES.settings]: { labelKey: "common.tabs.settings", icon: "cog" },
};

/** Each tab is as wide as its label needs, so that five fit on a narrow screen untruncated. */
const TabBar = ({ state, navigation, insets }) => {
  const { t } = useLocale();
  const colors = useColors();
  const maxLabelScale = Math.max(1, useLayout().width / LABELS_WIDTH);
  const unreadCount = useSelector(selectUnreadCount);

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.divider,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const { labelKey, icon } = TABS[name];
        const label = t(labelKey);
        const isSelected = index === state.index;
        const color = isSelected ? "primary" : "secondaryText";
        const count = name === ROUTES.notifications ? unreadCount : 0;
        return (
          <Touchable
            key={key}
            role="tab"
            label={count > 0 ? t("common.tabs.unread", { label, count }) : label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View>
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={26} />
              {count > 0 && (
                <View style={[styles.badge, { backgroundColor: colors.badge }]}>
                  <AppText
                    variant="captionStrong"
                    color="onHeader"
                    allowFontScaling={false}
                    numberOfLines={1}
                  >
                    {Math.min(count, MAX_BADGE_COUNT)}
                  </AppText>
                </View>
              )}
            </View>
            <AppText
              variant={isSelected ? "captionStrong" : "caption"}
              color={color}
              maxFontSizeMultiplier={maxLabelScale}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  tab: { flexGrow: 1, alignItems: "center", gap: 2, paddingVertical: SPACING.sm },
  badge: {
    position: "absolute",
    top: -4,
    left: 14,
    width: 22,
    height: 18,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});

export default TabBar;
