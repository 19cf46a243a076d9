import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constant/theme";
import { useLayout } from "../../hooks/useLayout";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** `leading` and `trailing` are elements; `value` is a short text; `children` go under the text. */
const ListRow = ({
  title,
  titleColor,
  subtitle,
  value,
  leading,
  trailing,
  children,
  hasChevron = true,
  ...props
}) => {
  const { isCompact, hasLargeText } = useLayout();
  const Container = props.onPress ? Touchable : View;
  const valueText = value ? (
    <AppText variant="secondary" color="secondaryText">
      {value}
    </AppText>
  ) : null;

  return (
    <Container style={styles.row} {...props}>
      {!hasLargeText && leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
        {isCompact && valueText}
        {children}
      </View>
      {!isCompact && valueText}
      {trailing}
      {props.onPress && hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={22} />
        </View>
      )}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  // Gives the text the blank sides of the glyph.
  chevron: { marginLeft: -SPACING.sm, marginRight: -SPACING.xs },
  text: { flex: 1, gap: 2 },
});

export default ListRow;
