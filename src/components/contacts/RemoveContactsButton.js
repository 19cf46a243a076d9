import { useState } from "react";
import { useSelector } from "react-redux";

import { useLocale } from "../../hooks/useLocale";
import { selectQueuedReportCount } from "../../store/reports/reportsSlice";
import AppText from "../common/AppText";
import Button from "../common/Button";
import ConfirmDialog from "../common/ConfirmDialog";

/** Disabled while a report is queued, because the gateway needs the contacts to accept it. */
const RemoveContactsButton = ({ onRemove }) => {
  const { t } = useLocale();
  const isBlocked = useSelector(selectQueuedReportCount) > 0;
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = () => {
    setIsConfirming(false);
    onRemove();
  };

  return (
    <>
      <Button
        variant="danger"
        icon="trash-can-outline"
        title={t("contacts.remove.action")}
        disabled={isBlocked}
        onPress={() => setIsConfirming(true)}
      />
      {isBlocked && (
        <AppText variant="secondary" color="secondaryText" isCentered>
          {t("contacts.remove.blocked")}
        </AppText>
      )}
      <ConfirmDialog
        isVisible={isConfirming && !isBlocked}
        title={t("contacts.remove.title")}
        text={t("contacts.remove.body")}
        confirmTitle={t("contacts.remove.confirm")}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default RemoveContactsButton;
