import { useLocale } from "../../hooks/useLocale";
import ConfirmDialog from "./ConfirmDialog";

/** Takes the `dialogProps` of useUnsavedChangesGuard. */
const DiscardDialog = (props) => {
  const { t } = useLocale();
  return (
    <ConfirmDialog
      title={t("common.discard.title")}
      text={t("common.discard.body")}
      confirmTitle={t("common.discard.confirm")}
      cancelTitle={t("common.discard.cancel")}
      {...props}
    />
  );
};

export default DiscardDialog;
