import { useSelector } from "react-redux";

import { selectLastSyncedAt } from "../store/sync/lastSyncSlice";
import { toCalendarDate } from "../utils/dates";
import { useLocale } from "./useLocale";
import { useToday } from "./useToday";

export const useLastSyncedText = () => {
  const { t, formatTime, formatDateTime } = useLocale();
  const syncedAt = useSelector(selectLastSyncedAt);
  const today = useToday();
  if (!syncedAt) return t("sync.neverSynced");
  return toCalendarDate(new Date(syncedAt)) === today
    ? t("sync.lastSyncedToday", { time: formatTime(syncedAt) })
    : t("sync.lastSynced", { dateTime: formatDateTime(syncedAt) });
};
