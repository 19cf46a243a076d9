import { useLocale } from "../../hooks/useLocale";
import TextField from "../common/TextField";

// Autofill is off, because it would offer the user's own name and number.
const EmergencyContactFields = ({ control }) => {
  const { t } = useLocale();
  return (
    <>
      <TextField
        control={control}
        name="label"
        label={t("personalRecord.fields.emergencyContact.label")}
        hint={t("personalRecord.fields.emergencyContact.labelHint")}
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        control={control}
        name="value"
        label={t("personalRecord.fields.emergencyContact.value")}
        hint={t("personalRecord.fields.emergencyContact.valueHint")}
        inputMode="tel"
        autoComplete="off"
      />
    </>
  );
};

export default EmergencyContactFields;
