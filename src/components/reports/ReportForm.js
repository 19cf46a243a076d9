import { useState } from "react";
import { useSelector } from "react-redux";

import { MAX_COMMENT_LENGTH } from "../../constant/reportStatuses";
import { useLocale } from "../../hooks/useLocale";
import { useProfile } from "../../hooks/useProfile";
import { useReportForm } from "../../hooks/useReportForm";
import { selectSubmissionBlocker } from "../../store/reports/reportSelectors";
import { describeRejection } from "../../utils/reports";
import AppText from "../common/AppText";
import Avatar from "../common/Avatar";
import Button from "../common/Button";
import ConfirmDialog from "../common/ConfirmDialog";
import DiscardDialog from "../common/DiscardDialog";
import ListRow from "../common/ListRow";
import Notice from "../common/Notice";
import RowGroup from "../common/RowGroup";
import ScreenLayout from "../common/ScreenLayout";
import TextField from "../common/TextField";
import ReportContacts from "./ReportContacts";
import ReportedDocumentRow from "./ReportedDocumentRow";

const ReportForm = ({ profileId, documentId, documentSnapshot }) => {
  const { t } = useLocale();
  const profile = useProfile(profileId);
  const form = useReportForm({ profileId, documentId, documentSnapshot });
  const blocker = useSelector((state) =>
    selectSubmissionBlocker(state, { reportId: form.reportId, profileId, documentId }),
  );
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const errorCode = blocker ?? form.draft?.errorCode;
  const isChild = profile?.relation === "child";

  const handleDelete = () => {
    setIsConfirmingDelete(false);
    form.deleteDraft();
  };

  const footer = (
    <>
      {form.hasSaveFailed && <Notice isAlert tone="danger" text={t("common.saveFailed")} />}
      <Button
        title={t("reports.form.submit")}
        disabled={blocker !== null}
        isLoading={form.isSubmitting}
        onPress={form.submitReport}
      />
    </>
  );

  return (
    <ScreenLayout title={t("reports.action")} footer={footer}>
      {errorCode ? (
        <Notice
          isAlert
          tone="warning"
          title={t(blocker ? "reports.form.blocked" : "reports.notSent")}
          text={describeRejection(errorCode, t)}
        />
      ) : (
        <AppText color="secondaryText">{t("reports.form.introduction")}</AppText>
      )}
      <RowGroup>
        <ReportedDocumentRow snapshot={documentSnapshot} />
        {profile && (
          <ListRow
            title={profile.displayName}
            subtitle={t(isChild ? "common.yourChild" : "common.you")}
            leading={<Avatar name={profile.displayName} />}
          />
        )}
      </RowGroup>
      <TextField
        control={form.control}
        name="comment"
        rules={form.commentRules}
        label={t("reports.form.comment")}
        placeholder={t("reports.form.commentPlaceholder")}
        hint={form.draft && !form.hasSaveFailed ? t("reports.form.draftKept") : undefined}
        characterLimit={MAX_COMMENT_LENGTH}
        multiline
      />
      <ReportContacts />
      {isChild && <Notice text={t("reports.form.childNote")} />}
      {form.draft && (
        <Button
          variant="text"
          icon="trash-can-outline"
          title={t("reports.form.deleteDraft")}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        title={t("reports.form.deleteTitle")}
        text={t("reports.form.deleteBody")}
        confirmTitle={t("common.delete")}
        onConfirm={handleDelete}
        onCancel={() => setIsConfirmingDelete(false)}
      />
      <DiscardDialog {...form.discardDialogProps} />
    </ScreenLayout>
  );
};

export default ReportForm;
