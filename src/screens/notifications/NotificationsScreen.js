import { useIsFocused } from "@react-navigation/native";
import { useDispatch, useSelector } from "react-redux";

import IconButton from "../../components/common/IconButton";
import MessageView from "../../components/common/MessageView";
import ScreenLayout from "../../components/common/ScreenLayout";
import NotDownloadedView from "../../components/documents/NotDownloadedView";
import MessageDialog from "../../components/notifications/MessageDialog";
import NotificationList from "../../components/notifications/NotificationList";
import PermissionCard from "../../components/notifications/PermissionCard";
import { useLocale } from "../../hooks/useLocale";
import {
  selectAreNotificationsDownloaded,
  selectNotification,
  selectNotifications,
  selectUnreadCount,
} from "../../store/notifications/notificationsSlice";
import { markNotificationsRead } from "../../store/notifications/notificationThunks";
import { snackbarShown } from "../../store/session/sessionSlice";

/** The `messageId` param opens that system message over the list. */
const NotificationsScreen = ({ navigation, route }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const notifications = useSelector(selectNotifications);
  const isDownloaded = useSelector(selectAreNotificationsDownloaded);
  const hasUnread = useSelector(selectUnreadCount) > 0;
  const message = useSelector((state) => selectNotification(state, route.params?.messageId));

  const handleMarkAllRead = () => {
    dispatch(markNotificationsRead(notifications.map(({ id }) => id)));
    dispatch(snackbarShown(t("notifications.allRead")));
  };

  const markAllButton = (
    <IconButton
      icon="check-all"
      label={t("notifications.markAllRead")}
      color="onHeader"
      onPress={handleMarkAllRead}
    />
  );
  const emptyView = (
    <MessageView
      icon="bell-outline"
      title={t("notifications.empty.title")}
      text={t("notifications.empty.body")}
    />
  );

  return (
    <ScreenLayout
      title={t("notifications.title")}
      headerAction={hasUnread && markAllButton}
      showsRecord
      isScrollable={false}
    >
      <NotificationList
        notifications={notifications}
        header={<PermissionCard />}
        emptyView={isDownloaded ? emptyView : <NotDownloadedView />}
      />
      {message && isFocused && (
        <MessageDialog
          notification={message}
          onClose={() => navigation.setParams({ messageId: undefined })}
        />
      )}
    </ScreenLayout>
  );
};

export default NotificationsScreen;
