import { useSelector } from "react-redux";

import { useLastSyncedText } from "../../hooks/useLastSyncedText";
import { selectLastSyncedAt } from "../../store/sync/lastSyncSlice";
import { selectSyncErrorCode } from "../../store/sync/syncStatusSlice";
import IconText from "../common/IconText";

/** After a failed sync the banner gives the time instead. */
const SyncCaption = () => {
  const text = useLastSyncedText();
  const hasSynced = useSelector(selectLastSyncedAt) !== null;
  const hasFailed = useSelector(selectSyncErrorCode) !== null;
  if (!hasSynced || hasFailed) return null;
  return <IconText icon="check-circle-outline" variant="caption" text={text} />;
};

export default SyncCaption;
