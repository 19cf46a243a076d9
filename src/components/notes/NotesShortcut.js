import { useSelector } from "react-redux";

import { ROUTES } from "../../constant/routes";
import { useLocale } from "../../hooks/useLocale";
import { selectNotes } from "../../store/userRecords/userRecordSelectors";
import RecordsShortcut from "../userRecords/RecordsShortcut";

const NotesShortcut = ({ profileId }) => {
  const { t } = useLocale();
  const count = useSelector((state) => selectNotes(state, profileId).length);
  return (
    <RecordsShortcut
      profileId={profileId}
      recordKind="note"
      route={ROUTES.notes}
      icon="note-text-outline"
      title={t("notes.title")}
      subtitle={count > 0 ? t("notes.count", { count }) : t("notes.shortcut")}
    />
  );
};

export default NotesShortcut;
