import { SectionList, StyleSheet, View } from "react-native";

import { SPACING } from "../../constant/theme";
import { useLocale } from "../../hooks/useLocale";
import { useOpenNotification } from "../../hooks/useOpenNotification";
import { addToCalendarDate, getToday, toCalendarDate } from "../../utils/dates";
import { PAGE_STYLE } from "../common/ScreenLayout";
import Section from "../common/Section";
import SyncRefreshControl from "../common/SyncRefreshControl";
import NotificationRow from "./NotificationRow";

const PERIODS = ["today", "lastWeek", "earlier"];

const groupByPeriod = (notifications) => {
  const today = getToday();
  const weekStart = addToCalendarDate(today, -6, "days");
  const getPeriod = ({ createdAt }) => {
    const date = toCalendarDate(new Date(createdAt));
    if (date >= today) return "today";
    return date >= weekStart ? "lastWeek" : "earlier";
  };
  return PERIODS.map((key) => ({
    key,
    data: notifications.filter((notification) => getPeriod(notification) === key),
  })).filter(({ data }) => data.length > 0);
};

const NotificationList = ({ notifications, header, emptyView }) => {
  const { t } = useLocale();
  const openNotification = useOpenNotification();

  return (
    <SectionList
      sections={groupByPeriod(notifications)}
      renderSectionHeader={({ section }) => (
        <View style={styles.cell}>
          <Section isMinor title={t(`notifications.periods.${section.key}`)} />
        </View>
      )}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <NotificationRow notification={item} onOpen={openNotification} />
        </View>
      )}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={[PAGE_STYLE, styles.content]}
    />
  );
};

const styles = StyleSheet.create({
  content: { gap: 0 },
  cell: { paddingBottom: SPACING.sm },
});

export default NotificationList;
