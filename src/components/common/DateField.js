import moment from "moment";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import { useLocale } from "../../hooks/useLocale";
import { CALENDAR_DATE_FORMAT } from "../../utils/dates";
import { joinSpokenParts } from "../../utils/text";
import AppText from "./AppText";
import DatePickerDialog from "./DatePickerDialog";
import Icon from "./Icon";
import IconButton from "./IconButton";
import InputFrame from "./InputFrame";
import Touchable from "./Touchable";

const MODES = {
  date: {
    format: CALENDAR_DATE_FORMAT,
    icon: "calendar-outline",
    placeholderKey: "common.chooseDate",
  },
  time: { format: "HH:mm", icon: "clock-outline", placeholderKey: "common.chooseTime" },
};

/** `value` is "YYYY-MM-DD", or "HH:mm" with `mode="time"`, or null. */
const DateField = ({
  label,
  mode = "date",
  value,
  onChange,
  placeholder,
  maximumDate,
  isClearable,
  error,
  style,
}) => {
  const { t, formatDate } = useLocale();
  const colors = useColors();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { format, icon, placeholderKey } = MODES[mode];
  const valueText = value && mode === "date" ? formatDate(value) : value;
  const text = valueText ?? placeholder ?? t(placeholderKey);
  const borderColor = error ? colors.danger : colors.outline;

  const handleConfirm = (date) => {
    setIsPickerOpen(false);
    onChange(moment(date).format(format));
  };

  return (
    <InputFrame label={label} error={error} style={style}>
      <View style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>
        <Touchable
          label={joinSpokenParts(label, text)}
          onPress={() => setIsPickerOpen(true)}
          style={styles.button}
        >
          <Icon name={icon} size={20} />
          <AppText color={value ? "text" : "secondaryText"} style={styles.text}>
            {text}
          </AppText>
        </Touchable>
        {isClearable && value && (
          <IconButton
            icon="close-circle"
            label={t("common.clearField", { label })}
            color="secondaryText"
            size={20}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {isPickerOpen && (
        <DatePickerDialog
          title={label}
          mode={mode}
          initialDate={value ? moment(value, format).toDate() : new Date()}
          maximumDate={maximumDate}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </InputFrame>
  );
};

const styles = StyleSheet.create({
  box: { minHeight: 52, flexDirection: "row", borderRadius: RADIUS.card, borderWidth: 1 },
  button: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingLeft: 14 },
  text: { flexShrink: 1 },
});

export default DateField;
