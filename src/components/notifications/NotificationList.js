import { useLocale } from "../../hooks/useLocale";
import { useOpenNotification } from "../../hooks/useOpenNotification";
import { useToday } from "../../hooks/useToday";
import { addToCalendarDate, toCalendarDate } from "../../utils/dates";
import CardList from "../common/CardList";
import NotificationRow from "./NotificationRow";

const getPeriod = ({ createdAt }, today) => {
  const date = toCalendarDate(new Date(createdAt));
  if (date >= today) return "today";
  return date > addToCalendarDate(today, -7, "days") ? "lastWeek" : "earlier";
};

/** `notifications` are newest first. Other props go to CardList. */
const NotificationList = ({ notifications, ...props }) => {
  const { t } = useLocale();
  const today = useToday();
  const openNotification = useOpenNotification();

  return (
    <CardList
      items={notifications}
      renderCard={(item) => <NotificationRow notification={item} onOpen={openNotification} />}
      getGroupTitle={(item) => t(`notifications.periods.${getPeriod(item, today)}`)}
      {...props}
    />
  );
};

export default NotificationList;
