import { useSelector } from "react-redux";

import { selectLastSyncedAt } from "../store/sync/lastSyncSlice";
import { getToday, toCalendarDate } from "../utils/dates";
import { useLocale } from "./useLocale";

export const useLastSyncedText = () => {
  const { t, formatTime, formatDateTime } = useLocale();
  const syncedAt = useSelector(selectLastSyncedAt);
  if (!syncedAt) return t("sync.neverSynced");
  return toCalendarDate(new Date(syncedAt)) === getToday()
    ? t("sync.lastSyncedToday", { time: formatTime(syncedAt) })
    : t("sync.lastSynced", { dateTime: formatDateTime(syncedAt) });
};
