import { useNavigation } from "@react-navigation/native";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import { useLayout } from "../../hooks/useLayout";
import FocusedStatusBar from "./FocusedStatusBar";
import ScreenHeader from "./ScreenHeader";
import SyncBanner from "./SyncBanner";
import SyncRefreshControl from "./SyncRefreshControl";

/** The `contentContainerStyle` of a list that takes the place of the layout's scroll view. */
export const PAGE_STYLE = { flexGrow: 1, padding: SPACING.lg, gap: SPACING.md };

/**
 * Header, safe areas, keyboard avoidance and footer of a screen.
 * - `subtitle` names whose record it is; `header` replaces the blue header.
 * - `showsRecord` adds the sync banner and pull to refresh.
 * - `hasSecondaryFooter` lets the footer scroll with the content on a compact screen.
 * - `isScrollable={false}` is for a screen that renders its own list.
 */
const ScreenLayout = ({
  title,
  subtitle,
  headerAction,
  header,
  footer,
  hasSecondaryFooter = false,
  showsRecord = false,
  isScrollable = true,
  children,
}) => {
  const colors = useColors();
  const { isCompact, hasLargeText } = useLayout();
  const insets = useSafeAreaInsets();
  // The tab bar already keeps clear of the home indicator.
  const bottomInset = useNavigation().getState().type === "tab" ? 0 : insets.bottom;
  // With large text, a fixed footer would leave little room for the content.
  const isFooterInline = isScrollable && (hasLargeText || (isCompact && hasSecondaryFooter));
  const hasFixedFooter = Boolean(footer) && !isFooterInline;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <FocusedStatusBar barStyle={header ? "auto" : "light"} />
      {header ?? <ScreenHeader title={title} subtitle={subtitle} action={headerAction} />}
      {showsRecord && <SyncBanner />}
      <View style={[styles.fill, !hasFixedFooter && { paddingBottom: bottomInset }]}>
        {isScrollable ? (
          <ScrollView
            // Lets a keyboard scroll a page that has no control.
            tabIndex={0}
            contentContainerStyle={PAGE_STYLE}
            keyboardShouldPersistTaps="handled"
            refreshControl={showsRecord ? <SyncRefreshControl /> : undefined}
          >
            {children}
            {isFooterInline && footer}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {hasFixedFooter && (
        <View
          style={[
            styles.footer,
            { backgroundColor: colors.surface, borderColor: colors.divider },
            { paddingBottom: Math.max(bottomInset, SPACING.md) },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});

export default ScreenLayout;
