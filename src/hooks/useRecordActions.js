import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDispatch } from "react-redux";

import { snackbarShown } from "../store/session/sessionSlice";
import { synchronize } from "../store/sync/synchronize";
import {
  deleteUserRecord,
  keepAllVersions,
  saveUserRecord,
} from "../store/userRecords/userRecordThunks";
import { useLocale } from "./useLocale";
import { useUnsavedChangesGuard } from "./useUnsavedChangesGuard";

/** The writes of a note or entry form. `namespace` holds the form's texts. */
export const useRecordActions = ({ recordKind, namespace, original, isDirty }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { allowLeaving, dialogProps } = useUnsavedChangesGuard(isDirty);
  const [status, setStatus] = useState("editing");

  // The status stays "closing" during the transition, so that a second press saves nothing.
  const writeAndClose = async (write) => {
    setStatus("closing");
    try {
      dispatch(snackbarShown(t(await write())));
    } catch {
      setStatus("failed");
      return;
    }
    dispatch(synchronize());
    allowLeaving();
    navigation.goBack();
  };

  const saveRecord = (fields) =>
    writeAndClose(async () => {
      const needsWrite = !original || isDirty || original.errorCode;
      if (needsWrite) await dispatch(saveUserRecord({ recordKind, original, fields }));
      return `${namespace}.saved`;
    });

  const deleteRecord = () =>
    writeAndClose(async () =>
      (await dispatch(deleteUserRecord(original))) ? `${namespace}.deleted` : "notes.notDeleted",
    );

  const keepVersions = async () => {
    try {
      await dispatch(keepAllVersions(original.id));
    } catch {
      setStatus("failed");
      return;
    }
    dispatch(snackbarShown(t("notes.versionsKept")));
    dispatch(synchronize());
  };

  return { status, discardDialogProps: dialogProps, saveRecord, deleteRecord, keepVersions };
};
