import { useLocale } from "../../hooks/useLocale";
import TextField from "../common/TextField";
import EntryDateField from "./EntryDateField";

/** The fields of an allergy or a chronic condition. */
const DiagnosisFields = ({ control, kind }) => {
  const { t } = useLocale();
  return (
    <>
      <TextField
        control={control}
        name="label"
        label={t(`personalRecord.fields.${kind}.label`)}
        hint={t(`personalRecord.fields.${kind}.labelHint`)}
      />
      <TextField
        control={control}
        name="value"
        label={t(`personalRecord.fields.${kind}.value`)}
        multiline
      />
      <EntryDateField
        control={control}
        name="recordedAt"
        label={t("personalRecord.fields.dateNoted")}
        maximumDate={new Date()}
      />
    </>
  );
};

export default DiagnosisFields;
