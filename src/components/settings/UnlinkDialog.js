import { useDispatch, useSelector } from "react-redux";

import { useLocale } from "../../hooks/useLocale";
import { unlinkDevice } from "../../store/link/linkThunks";
import { selectUnsyncedChangeCount } from "../../store/sync/pendingChanges";
import ConfirmDialog from "../common/ConfirmDialog";
import Notice from "../common/Notice";

const UnlinkDialog = (dialogProps) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const count = useSelector(selectUnsyncedChangeCount);

  return (
    <ConfirmDialog
      title={t("settings.unlink.title")}
      text={t("settings.unlink.body")}
      confirmTitle={t("settings.unlink.confirm")}
      onConfirm={() => dispatch(unlinkDevice())}
      {...dialogProps}
    >
      {count > 0 ? (
        <Notice tone="warning" text={t("settings.unlink.pending", { count })} />
      ) : (
        <Notice tone="success" text={t("settings.unlink.nothingPending")} />
      )}
    </ConfirmDialog>
  );
};

export default UnlinkDialog;
