import { StyleSheet, View } from "react-native";

import { FONTS, RADIUS, SPACING } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import { useLayout } from "../../hooks/useLayout";
import { useLocale } from "../../hooks/useLocale";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import Touchable from "../common/Touchable";

const DIGIT_ROWS = ["123", "456", "789"];
const SHORT_SCREEN_HEIGHT = 740;

/** `cornerButton` is IconButton props for the key to the left of zero. */
const PinPad = ({ onDigit, onDelete, disabled, cornerButton }) => {
  const { t } = useLocale();
  const colors = useColors();
  const size = useLayout().height < SHORT_SCREEN_HEIGHT ? 60 : 76;
  const keySize = { width: size, height: size };
  const keyColors = {
    backgroundColor: disabled ? colors.neutralTint : colors.surface,
    borderColor: colors.divider,
  };

  const renderDigit = (digit) => (
    <Touchable
      key={digit}
      label={digit}
      disabled={disabled}
      onPress={() => onDigit(digit)}
      style={[styles.key, keySize, keyColors]}
    >
      <AppText variant="display" color={disabled ? "secondaryText" : "text"} style={styles.digit}>
        {digit}
      </AppText>
    </Touchable>
  );

  return (
    <View style={[styles.pad, { gap: size / 5 }]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        {cornerButton ? (
          <IconButton color="primary" size={32} style={keySize} {...cornerButton} />
        ) : (
          <View style={keySize} />
        )}
        {renderDigit("0")}
        <IconButton
          icon="backspace-outline"
          label={t("lock.deleteDigit")}
          color="primary"
          size={28}
          onPress={onDelete}
          style={keySize}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  pad: { alignItems: "center" },
  row: { flexDirection: "row", gap: SPACING.xl },
  key: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  digit: { fontFamily: FONTS.regular },
});

export default PinPad;
