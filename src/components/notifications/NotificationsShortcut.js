import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";

import { ROUTES } from "../../constant/routes";
import { useLocale } from "../../hooks/useLocale";
import { selectUnreadCount } from "../../store/notifications/notificationsSlice";
import IconCircle from "../common/IconCircle";
import ListRow from "../common/ListRow";
import StatusBadge from "../common/StatusBadge";

const NotificationsShortcut = () => {
  const { t, formatNumber } = useLocale();
  const navigation = useNavigation();
  const count = useSelector(selectUnreadCount);
  const title = t("notifications.title");
  return (
    <ListRow
      label={count > 0 ? t("common.tabs.unread", { label: title, count }) : title}
      title={title}
      subtitle={t("notifications.shortcutSubtitle")}
      leading={<IconCircle icon="bell-outline" />}
      trailing={count > 0 && <StatusBadge tone="danger" label={formatNumber(count)} />}
      onPress={() => navigation.navigate(ROUTES.notifications)}
    />
  );
};

export default NotificationsShortcut;
