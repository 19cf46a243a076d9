import { useSelector } from "react-redux";

import { useLocale } from "../../hooks/useLocale";
import { useProfile } from "../../hooks/useProfile";
import { selectIsRecordDownloaded } from "../../store/documents/documentSelectors";
import { selectIsSyncing } from "../../store/sync/syncStatusSlice";
import MessageView from "../common/MessageView";
import NotDownloadedView from "./NotDownloadedView";

/** Explains why a document that a screen was opened for is not on the phone. */
const MissingDocumentView = ({ profileId }) => {
  const { t } = useLocale();
  const profile = useProfile(profileId);
  const isSyncing = useSelector(selectIsSyncing);
  const isDownloaded = useSelector((state) => selectIsRecordDownloaded(state, profileId));

  if (profile && (isSyncing || !isDownloaded)) return <NotDownloadedView />;
  return (
    <MessageView
      icon="file-remove-outline"
      color="neutral"
      title={t("documents.missing.title")}
      text={t("documents.missing.body")}
    />
  );
};

export default MissingDocumentView;
