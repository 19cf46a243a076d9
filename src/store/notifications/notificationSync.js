import { getLocale, resolveLanguage } from "../../i18n/locale";
import { fetchNotifications, sendReadStatus } from "../../services/notificationService";
import { selectChosenLanguage } from "../settings/settingsSlice";
import {
  notificationsReceived,
  readStatusSent,
  selectAreNotificationsDownloaded,
  selectNotifications,
  selectPendingReadIds,
} from "./notificationsSlice";

export const pushReadStatus =
  () =>
  async (dispatch, getState, { gateway }) => {
    const ids = selectPendingReadIds(getState());
    if (ids.length === 0) return;
    try {
      await sendReadStatus(gateway, ids);
    } catch (error) {
      if (!error.isPermanent) throw error;
    }
    dispatch(readStatusSent(ids));
  };

/** The text appears on the phone's lock screen, so it names no person, document or diagnosis. */
const showLocalNotification =
  (newItems) =>
  async (dispatch, getState, { push, deviceInfo }) => {
    const language = resolveLanguage(selectChosenLanguage(getState()), deviceInfo.getLanguages());
    const { t } = getLocale(language);
    await push.showNotification({
      title: t("notifications.local.title", { count: newItems.length }),
      body: t("notifications.local.body"),
      notificationId: newItems.length === 1 ? newItems[0].id : undefined,
    });
  };

export const pullNotifications =
  () =>
  async (dispatch, getState, { gateway, appState }) => {
    const { items } = await fetchNotifications(gateway);
    const isFirstDownload = !selectAreNotificationsDownloaded(getState());
    const knownIds = new Set(selectNotifications(getState()).map(({ id }) => id));
    dispatch(notificationsReceived(items));

    const newItems = items.filter(({ id, read }) => !read && !knownIds.has(id));
    if (isFirstDownload || newItems.length === 0 || appState.getStatus() === "active") return;
    // The items are already listed in the app, so a failure to display one is no sync error.
    await dispatch(showLocalNotification(newItems)).catch(() => {});
  };
