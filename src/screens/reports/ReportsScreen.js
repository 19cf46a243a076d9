import { useSelector } from "react-redux";

import CardList from "../../components/common/CardList";
import MessageView from "../../components/common/MessageView";
import ScreenLayout from "../../components/common/ScreenLayout";
import NotDownloadedView from "../../components/documents/NotDownloadedView";
import ReportRow from "../../components/reports/ReportRow";
import { useLocale } from "../../hooks/useLocale";
import { selectReports } from "../../store/reports/reportSelectors";
import { selectAreReportsDownloaded } from "../../store/reports/reportsSlice";

const renderCard = (report) => <ReportRow report={report} />;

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
      <CardList items={reports} renderCard={renderCard} emptyView={emptyView} />
    </ScreenLayout>
  );
};

export default ReportsScreen;
