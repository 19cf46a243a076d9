import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { MIN_TOUCH_SIZE, RADIUS, SPACING, TEXT_VARIANTS } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import { useLocale } from "../../hooks/useLocale";
import Icon from "./Icon";
import IconButton from "./IconButton";

const SearchField = ({ label, value, onChangeText, ...inputProps }) => {
  const { t } = useLocale();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.primary : colors.divider;

  return (
    <View style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          label={t("common.clearSearch")}
          color="secondaryText"
          size={20}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    // The box's border shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});

export default SearchField;
