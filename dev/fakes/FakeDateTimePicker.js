import moment from "moment";
import { StyleSheet, TextInput } from "react-native";

import { RADIUS, SPACING, TEXT_VARIANTS } from "../../src/constant/theme";
import { useColors } from "../../src/hooks/useColors";

const FORMATS = { date: "YYYY-MM-DD", time: "HH:mm" };

/** Takes the native picker's props, and reports a value once a whole one has been typed. */
const FakeDateTimePicker = ({ mode, value, onValueChange }) => {
  const colors = useColors();
  const handleChangeText = (text) => {
    const date = moment(text, FORMATS[mode], true);
    if (date.isValid()) onValueChange({}, date.toDate());
  };
  return (
    <TextInput
      aria-label={`Fake ${mode} picker`}
      defaultValue={moment(value).format(FORMATS[mode])}
      onChangeText={handleChangeText}
      style={[styles.input, { color: colors.text, backgroundColor: colors.neutralTint }]}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    ...TEXT_VARIANTS.title,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    textAlign: "center",
  },
});

export default FakeDateTimePicker;
