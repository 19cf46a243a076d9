import { useDispatch, useSelector } from "react-redux";

import { useLocale } from "../../hooks/useLocale";
import { synchronize } from "../../store/sync/synchronize";
import { selectIsSyncing, selectSyncErrorCode } from "../../store/sync/syncStatusSlice";
import Button from "../common/Button";
import MessageView from "../common/MessageView";
import SkeletonList from "../common/SkeletonList";

/** The placeholder for a record that is not on the phone: a skeleton, or the reason if sync failed. */
const NotDownloadedView = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const isSyncing = useSelector(selectIsSyncing);
  const hasFailed = useSelector(selectSyncErrorCode) !== null;

  if (!hasFailed) return <SkeletonList />;
  return (
    <MessageView
      icon="cloud-download-outline"
      color="warning"
      title={t("sync.notDownloaded.title")}
      text={t("sync.notDownloaded.body")}
    >
      <Button
        variant="tonal"
        title={t("common.tryAgain")}
        isLoading={isSyncing}
        onPress={() => dispatch(synchronize())}
      />
    </MessageView>
  );
};

export default NotDownloadedView;
