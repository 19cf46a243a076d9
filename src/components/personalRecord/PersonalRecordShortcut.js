import { ROUTES } from "../../constant/routes";
import { useLocale } from "../../hooks/useLocale";
import RecordsShortcut from "../userRecords/RecordsShortcut";

const PersonalRecordShortcut = ({ profileId }) => {
  const { t } = useLocale();
  return (
    <RecordsShortcut
      profileId={profileId}
      recordKind="entry"
      route={ROUTES.personalRecord}
      icon="account-edit-outline"
      title={t("personalRecord.title")}
      subtitle={t("personalRecord.shortcut")}
    />
  );
};

export default PersonalRecordShortcut;
