import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MIN_TOUCH_SIZE, SPACING } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import { useLocale } from "../../hooks/useLocale";
import AppText from "./AppText";
import IconButton from "./IconButton";

const MAX_FONT_SCALE = 1.4;

const ScreenHeader = ({ title, subtitle, action, color = "header", isModal }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = navigation.getState().type === "tab";
  const textProps = { color: "onHeader", isCentered: true, maxFontSizeMultiplier: MAX_FONT_SCALE };

  return (
    <View style={[styles.header, { backgroundColor: useColors()[color], paddingTop: insets.top }]}>
      <View style={styles.side}>
        {!isTab && (
          <IconButton
            icon={isModal ? "close" : "chevron-left"}
            label={t(isModal ? "common.close" : "common.back")}
            color="onHeader"
            size={30}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <View style={styles.titles}>
        <AppText role="heading" aria-level={1} variant="heading" {...textProps}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" {...textProps}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.side}>{action}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", paddingHorizontal: SPACING.xs },
  side: { width: MIN_TOUCH_SIZE },
  titles: { flex: 1, minHeight: 56, justifyContent: "center", paddingVertical: SPACING.sm },
});

export default ScreenHeader;
