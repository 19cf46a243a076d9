import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useDispatch, useSelector } from "react-redux";

import { MAX_COMMENT_LENGTH } from "../constant/reportStatuses";
import { ROUTES } from "../constant/routes";
import { createId } from "../services/ids";
import { offerNotificationPermission } from "../store/notifications/notificationPermission";
import { selectDraft } from "../store/reports/reportSelectors";
import { draftDeleted, draftSaved, reportQueued } from "../store/reports/reportsSlice";
import { saveChange } from "../store/saveChange";
import { snackbarShown } from "../store/session/sessionSlice";
import { synchronize } from "../store/sync/synchronize";
import { cleanRecordText } from "../utils/recordText";
import { countCharacters } from "../utils/text";
import { useLocale } from "./useLocale";
import { useServices } from "./useServices";
import { useUnsavedChangesGuard } from "./useUnsavedChangesGuard";

/** The report form's state. Each edit is saved as a draft, so leaving the form loses nothing. */
export const useReportForm = ({ profileId, documentId, documentSnapshot }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { cipher } = useServices();
  const draft = useSelector((state) => selectDraft(state, profileId, documentId));
  const [reportId] = useState(() => draft?.id ?? createId(cipher));
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { allowLeaving, dialogProps } = useUnsavedChangesGuard(hasSaveFailed);
  const { control, handleSubmit, formState } = useForm({
    mode: "onChange",
    defaultValues: { comment: draft?.comment ?? "" },
  });

  /** Resolves to whether the result of `action` is on disk. */
  const saveAction = async (action) => {
    const isSaved = await dispatch(saveChange(action)).then(
      () => true,
      () => false,
    );
    setHasSaveFailed(!isSaved);
    return isSaved;
  };

  const buildFields = (comment) => ({
    id: reportId,
    profileId,
    documentId,
    documentSnapshot,
    comment,
    savedAt: new Date().toISOString(),
  });

  const submitReport = handleSubmit(async ({ comment }) => {
    if (!(await saveAction(reportQueued(buildFields(cleanRecordText(comment)))))) return;
    allowLeaving();
    navigation.popTo(ROUTES.reports);
    dispatch(snackbarShown(t("reports.form.saved")));
    dispatch(synchronize());
    dispatch(offerNotificationPermission());
  });

  const deleteDraft = async () => {
    if (!(await saveAction(draftDeleted(reportId)))) return;
    allowLeaving();
    navigation.goBack();
    dispatch(snackbarShown(t("reports.form.draftDeleted")));
  };

  const commentRules = {
    onChange: ({ target }) => saveAction(draftSaved(buildFields(target.value))),
    validate: (comment) =>
      countCharacters(cleanRecordText(comment)) <= MAX_COMMENT_LENGTH ||
      t("reports.form.commentTooLong", { maxLength: MAX_COMMENT_LENGTH }),
  };

  return {
    reportId,
    control,
    commentRules,
    draft,
    hasSaveFailed,
    isSubmitting: formState.isSubmitting,
    discardDialogProps: dialogProps,
    submitReport,
    deleteDraft,
  };
};
