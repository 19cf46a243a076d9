import { ActivityIndicator, StyleSheet } from "react-native";

import { RADIUS, SPACING } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import { useLayout } from "../../hooks/useLayout";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { background: "primary", content: "onPrimary" },
  tonal: { background: "infoTint", content: "info" },
  outlined: { background: "surface", content: "text", border: "divider" },
  danger: { background: "dangerTint", content: "danger" },
  text: { background: "transparent", content: "info" },
};
const DISABLED_VARIANT = { background: "neutralTint", content: "secondaryText" };

const Button = ({ title, icon, variant = "primary", disabled, isLoading, style, ...props }) => {
  const colors = useColors();
  const { hasLargeText } = useLayout();
  const { background, content, border } = disabled ? DISABLED_VARIANT : VARIANTS[variant];
  return (
    <Touchable
      label={title}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border ?? "transparent"] },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && !hasLargeText && <Icon name={icon} color={content} size={22} />}
      <AppText variant="bodyStrong" color={content} isCentered style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  title: { flexShrink: 1 },
});

export default Button;
