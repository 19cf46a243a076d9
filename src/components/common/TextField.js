import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, TextInput, View } from "react-native";

import { RADIUS, SPACING, TEXT_VARIANTS } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import { useLocale } from "../../hooks/useLocale";
import { countCharacters } from "../../utils/text";
import AppText from "./AppText";
import InputFrame from "./InputFrame";

/**
 * A react-hook-form text input. `characterLimit` shows a counter; `rules` enforce the limit, so
 * that pasted text is never cut off. Other props go to the TextInput.
 */
const TextField = ({ control, name, rules, label, hint, characterLimit, style, ...inputProps }) => {
  const { t } = useLocale();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  const length = countCharacters(value);
  const idleBorderColor = isFocused ? colors.primary : colors.outline;

  const handleBlur = () => {
    setIsFocused(false);
    onBlur();
  };

  return (
    <InputFrame label={label} hint={hint} error={error?.message} style={style}>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: error ? colors.danger : idleBorderColor },
          (isFocused || error) && styles.highlightedBox,
        ]}
      >
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          placeholderTextColor={colors.secondaryText}
          style={[styles.input, { color: colors.text }, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {characterLimit && (
          <AppText
            variant="caption"
            color={length > characterLimit ? "danger" : "secondaryText"}
            style={styles.counter}
          >
            {t("common.characterCount", { length, maxLength: characterLimit })}
          </AppText>
        )}
      </View>
    </InputFrame>
  );
};

const styles = StyleSheet.create({
  box: { borderRadius: RADIUS.card, borderWidth: 1, padding: 1 },
  highlightedBox: { borderWidth: 2, padding: 0 },
  input: {
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    // The box's border shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 128, maxHeight: 260, textAlignVertical: "top" },
  counter: { alignSelf: "flex-end", paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});

export default TextField;
