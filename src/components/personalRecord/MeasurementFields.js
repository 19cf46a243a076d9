import { useController } from "react-hook-form";
import { useSelector } from "react-redux";

import { MEASUREMENT_PRESETS } from "../../constant/personalEntries";
import { useLocale } from "../../hooks/useLocale";
import { selectEntries } from "../../store/userRecords/userRecordSelectors";
import { FREE_FORM } from "../../utils/measurementForm";
import { findLastUnit, getPresetUnits } from "../../utils/measurements";
import TextField from "../common/TextField";
import ChoiceField from "./ChoiceField";
import EntryDateField from "./EntryDateField";

/** `onRulesChange` is called when a new preset or unit makes the shown errors out of date. */
const MeasurementFields = ({ control, profileId, onRulesChange }) => {
  const { t } = useLocale();
  const entries = useSelector((state) => selectEntries(state, profileId));
  const { field: preset } = useController({ control, name: "preset" });
  const { field: unit } = useController({ control, name: "unit" });
  const getUnitText = (value) => t(`personalRecord.units.${value}`);
  const getLabel = (name) =>
    t(`personalRecord.fields.measurement.${name}`, { unit: getUnitText(unit.value) });

  const presetOptions = [...Object.keys(MEASUREMENT_PRESETS), FREE_FORM].map((value) => ({
    value,
    title: t(`personalRecord.presets.${value}`),
    icon: MEASUREMENT_PRESETS[value]?.icon ?? "dots-horizontal",
  }));

  const handlePresetChange = (value) => {
    if (value === preset.value) return;
    onRulesChange();
    preset.onChange(value);
    if (value !== FREE_FORM) unit.onChange(findLastUnit(entries, value));
  };

  const handleUnitChange = (value) => {
    onRulesChange();
    unit.onChange(value);
  };

  const renderTextField = (name, labelName, props) => (
    <TextField key={name} control={control} name={name} label={getLabel(labelName)} {...props} />
  );

  const renderValueFields = () => {
    if (preset.value === FREE_FORM) {
      return [
        renderTextField("label", "label", { hint: getLabel("labelHint") }),
        renderTextField("value", "value"),
        renderTextField("freeUnit", "freeUnit", { autoCapitalize: "none" }),
      ];
    }
    if (preset.value === "bloodPressure") {
      return [
        renderTextField("value", "systolic", { inputMode: "numeric" }),
        renderTextField("diastolic", "diastolic", { inputMode: "numeric" }),
      ];
    }
    return renderTextField("value", "valueWithUnit", { inputMode: "decimal" });
  };

  const units = preset.value === FREE_FORM ? [] : getPresetUnits(preset.value);
  return (
    <>
      <ChoiceField
        label={getLabel("preset")}
        options={presetOptions}
        value={preset.value}
        onChange={handlePresetChange}
      />
      {renderValueFields()}
      {units.length > 1 && (
        <ChoiceField
          label={getLabel("unit")}
          options={units.map((value) => ({ value, title: getUnitText(value) }))}
          value={unit.value}
          onChange={handleUnitChange}
        />
      )}
      <EntryDateField
        control={control}
        name="recordedAt"
        label={t("personalRecord.fields.date")}
        maximumDate={new Date()}
      />
      <EntryDateField
        control={control}
        name="recordedTime"
        mode="time"
        label={t("personalRecord.fields.time")}
        isClearable
      />
    </>
  );
};

export default MeasurementFields;
