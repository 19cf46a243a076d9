import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { BLOOD_GROUPS } from "../../constant/personalEntries";
import { RADIUS, SPACING } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import { useLocale } from "../../hooks/useLocale";
import { formatBloodGroup } from "../../utils/entryText";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import InputFrame from "../common/InputFrame";
import Touchable from "../common/Touchable";

const BloodGroupFields = ({ control }) => {
  const locale = useLocale();
  const colors = useColors();
  const { field, fieldState } = useController({ control, name: "value" });
  const label = locale.t("personalRecord.kinds.bloodGroup.singular");

  const renderOption = (group) => {
    const isSelected = group === field.value;
    return (
      <Touchable
        key={group}
        role="radio"
        aria-checked={isSelected}
        onPress={() => field.onChange(group)}
        style={[
          styles.option,
          isSelected
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : { backgroundColor: colors.surface, borderColor: colors.outline },
        ]}
      >
        {isSelected && <Icon name="check" color="onPrimary" />}
        <AppText variant="title" color={isSelected ? "onPrimary" : "text"}>
          {formatBloodGroup(group, locale)}
        </AppText>
      </Touchable>
    );
  };

  return (
    <InputFrame label={label} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {BLOOD_GROUPS.map(renderOption)}
      </View>
    </InputFrame>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  option: {
    flexGrow: 1,
    flexBasis: "40%",
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});

export default BloodGroupFields;
