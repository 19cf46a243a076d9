import { useState } from "react";
import { Platform } from "react-native";

import { useLocale } from "../../hooks/useLocale";
import { useServices } from "../../hooks/useServices";
import AppDialog from "./AppDialog";
import Button from "./Button";

/** The native picker: Android's is a dialog by itself, and iOS's is a view that needs one. */
const DatePickerDialog = ({ title, mode, initialDate, maximumDate, onConfirm, onCancel }) => {
  const { t, language } = useLocale();
  const { DateTimePicker } = useServices();
  const [date, setDate] = useState(initialDate);
  // Android resets its open dialog whenever a handler changes, so it keeps the first pair.
  const [androidHandlers] = useState({
    onValueChange: (event, value) => onConfirm(value),
    onDismiss: onCancel,
  });
  const pickerProps = { mode, maximumDate, value: date };

  if (Platform.OS === "android") {
    return <DateTimePicker {...pickerProps} is24Hour {...androidHandlers} />;
  }
  return (
    <AppDialog title={title} onDismiss={onCancel}>
      <DateTimePicker
        {...pickerProps}
        display="spinner"
        locale={language}
        onValueChange={(event, value) => setDate(value)}
      />
      <Button title={t("common.done")} onPress={() => onConfirm(date)} />
      <Button variant="outlined" title={t("common.cancel")} onPress={onCancel} />
    </AppDialog>
  );
};

export default DatePickerDialog;
