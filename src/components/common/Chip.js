import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import AppText from "./AppText";
import TextIcon from "./TextIcon";
import Touchable from "./Touchable";

/** One option of a choice. Pass `role="button"` for a chip that performs an action. */
const Chip = ({ title, icon, isSelected = false, role = "radio", ...props }) => {
  const colors = useColors();
  const contentColor = isSelected ? "onPrimary" : "text";
  return (
    <Touchable
      role={role}
      label={title}
      aria-checked={role === "button" ? undefined : isSelected}
      style={styles.target}
      {...props}
    >
      <View
        style={[
          styles.chip,
          isSelected
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : { backgroundColor: colors.surface, borderColor: colors.divider },
        ]}
      >
        {icon && <TextIcon name={icon} color={contentColor} size={18} variant="secondaryStrong" />}
        <AppText variant="secondaryStrong" color={contentColor}>
          {title}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { justifyContent: "center", paddingVertical: SPACING.xs },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});

export default Chip;
