import { useForm } from "react-hook-form";
import { useSelector } from "react-redux";

import BloodGroupFields from "../../components/personalRecord/BloodGroupFields";
import DiagnosisFields from "../../components/personalRecord/DiagnosisFields";
import EmergencyContactFields from "../../components/personalRecord/EmergencyContactFields";
import MeasurementFields from "../../components/personalRecord/MeasurementFields";
import RecordFormLayout from "../../components/userRecords/RecordFormLayout";
import { useLocale } from "../../hooks/useLocale";
import { useOpenedRecord } from "../../hooks/useOpenedRecord";
import { selectEntries } from "../../store/userRecords/userRecordSelectors";
import { findEntryErrors, toEntryFields, toEntryValues } from "../../utils/entryForm";
import { findLastUnit } from "../../utils/measurements";

const FIELD_COMPONENTS = {
  allergy: DiagnosisFields,
  condition: DiagnosisFields,
  bloodGroup: BloodGroupFields,
  emergencyContact: EmergencyContactFields,
  measurement: MeasurementFields,
};

/** Takes `entryId` to edit, `kind` to add, or `measurement` (`{ label, unit }`) to add a reading. */
const EntryFormScreen = ({ route }) => {
  const { profileId, entryId, measurement } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const original = useOpenedRecord(entryId);
  const kind = original?.kind ?? route.params.kind ?? "measurement";
  const entries = useSelector((state) => selectEntries(state, profileId));
  const series = measurement ?? { label: "weight", unit: findLastUnit(entries, "weight") };
  const initialEntry = original ?? (kind === "measurement" ? series : undefined);

  const form = useForm({
    defaultValues: toEntryValues(kind, initialEntry, locale),
    resolver: (values) => ({ values, errors: findEntryErrors(values, t) }),
  });
  const Fields = FIELD_COMPONENTS[kind];

  return (
    <RecordFormLayout
      title={t(`personalRecord.kinds.${kind}.singular`)}
      profileId={profileId}
      recordKind="entry"
      original={original}
      form={form}
      toFields={toEntryFields}
    >
      <Fields
        control={form.control}
        kind={kind}
        profileId={profileId}
        onRulesChange={() => form.clearErrors()}
      />
    </RecordFormLayout>
  );
};

export default EntryFormScreen;
