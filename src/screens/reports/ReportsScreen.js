import { FlatList, StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import MessageView from "../../components/common/MessageView";
import ScreenLayout, { PAGE_STYLE } from "../../components/common/ScreenLayout";
import SyncRefreshControl from "../../components/common/SyncRefreshControl";
import NotDownloadedView from "../../components/documents/NotDownloadedView";
import ReportRow from "../../components/reports/ReportRow";
import { useLocale } from "../../hooks/useLocale";
import { selectReports } from "../../store/reports/reportSelectors";
import { selectAreReportsDownloaded } from "../../store/reports/reportsSlice";

const renderItem = ({ item }) => <ReportRow report={item} />;

const ReportsScreen = () => {
  const { t } = useLocale();
  const reports = useSelector(selectReports);
  const isDownloaded = useSelector(selectAreReportsDownloaded);

  const emptyView = isDownloaded ? (
    <MessageView
      icon="flag-outline"
      title={t("reports.list.emptyTitle")}
      text={t("reports.list.emptyBody")}
    />
  ) : (
    <NotDownloadedView />
  );

  return (
    <ScreenLayout title={t("reports.list.title")} showsRecord isScrollable={false}>
      <FlatList
        data={reports}
        renderItem={renderItem}
        ListEmptyComponent={emptyView}
        refreshControl={<SyncRefreshControl />}
        contentContainerStyle={[PAGE_STYLE, styles.content]}
      />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  // A virtualized list does not measure `gap`, so each row carries its own spacing.
  content: { gap: 0 },
});

export default ReportsScreen;
