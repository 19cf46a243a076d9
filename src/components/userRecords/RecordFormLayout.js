import { useState } from "react";

import { useLocale } from "../../hooks/useLocale";
import { useProfile } from "../../hooks/useProfile";
import { useRecordActions } from "../../hooks/useRecordActions";
import Button from "../common/Button";
import ConfirmDialog from "../common/ConfirmDialog";
import DiscardDialog from "../common/DiscardDialog";
import IconButton from "../common/IconButton";
import Notice from "../common/Notice";
import ScreenLayout from "../common/ScreenLayout";
import RecordNotices from "./RecordNotices";

const NAMESPACES = { note: "notes", entry: "personalRecord" };

/**
 * The screen around the fields of a note or an entry. `form` is the result of `useForm`, and
 * `toFields` converts its values to the record's fields. `original` is undefined for a new record.
 */
const RecordFormLayout = ({ title, profileId, recordKind, original, form, toFields, children }) => {
  const { t } = useLocale();
  const profile = useProfile(profileId);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const namespace = NAMESPACES[recordKind];
  const { status, discardDialogProps, saveRecord, deleteRecord, keepVersions } = useRecordActions({
    recordKind,
    namespace,
    original,
    isDirty: form.formState.isDirty,
  });

  const handleSave = form.handleSubmit((values) => saveRecord({ ...toFields(values), profileId }));

  const handleDelete = () => {
    setIsConfirmingDelete(false);
    deleteRecord();
  };

  const deleteButton = original && (
    <IconButton
      icon="trash-can-outline"
      label={t(`${namespace}.delete`)}
      color="onHeader"
      disabled={status === "closing"}
      onPress={() => setIsConfirmingDelete(true)}
    />
  );
  const footer = (
    <>
      {status === "failed" && <Notice isAlert tone="danger" text={t("common.saveFailed")} />}
      <Button title={t("common.save")} isLoading={status === "closing"} onPress={handleSave} />
    </>
  );

  return (
    <ScreenLayout
      title={title}
      subtitle={profile?.displayName ?? t("notes.formerChild")}
      headerAction={deleteButton}
      footer={footer}
    >
      {original && <RecordNotices recordId={original.id} onKeepVersions={keepVersions} />}
      {children}
      <DiscardDialog {...discardDialogProps} />
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        title={t(`${namespace}.confirmDelete`)}
        text={t("notes.confirmDeleteBody")}
        confirmTitle={t("common.delete")}
        onConfirm={handleDelete}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </ScreenLayout>
  );
};

export default RecordFormLayout;
