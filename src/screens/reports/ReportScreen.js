import { useSelector } from "react-redux";

import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import MessageView from "../../components/common/MessageView";
import ScreenLayout from "../../components/common/ScreenLayout";
import Section from "../../components/common/Section";
import SkeletonList from "../../components/common/SkeletonList";
import ContactRows from "../../components/reports/ContactRows";
import ReportedDocumentLink from "../../components/reports/ReportedDocumentLink";
import ReportHistory from "../../components/reports/ReportHistory";
import ReportSummary from "../../components/reports/ReportSummary";
import { ROUTES } from "../../constant/routes";
import { useLocale } from "../../hooks/useLocale";
import { useProfile } from "../../hooks/useProfile";
import { selectReport } from "../../store/reports/reportsSlice";
import { selectIsSyncing } from "../../store/sync/syncStatusSlice";

const ReportScreen = ({ route, navigation }) => {
  const { t } = useLocale();
  const report = useSelector((state) => selectReport(state, route.params.reportId));
  const isSyncing = useSelector(selectIsSyncing);
  const profile = useProfile(report?.profileId);
  const layoutProps = {
    title: t("reports.title"),
    subtitle: profile?.displayName,
    showsRecord: true,
  };

  if (!report) {
    return (
      <ScreenLayout {...layoutProps}>
        {isSyncing ? (
          <SkeletonList rowCount={3} />
        ) : (
          <MessageView
            icon="flag-off-outline"
            color="neutral"
            title={t("reports.missing.title")}
            text={t("reports.missing.body")}
          />
        )}
      </ScreenLayout>
    );
  }

  const { profileId, documentId, comment, contactPhone, contactEmail } = report;
  const isDraft = report.status === "draft";
  const footer = isDraft && (
    <Button
      title={t("reports.continue")}
      onPress={() => navigation.replace(ROUTES.reportForm, { profileId, documentId })}
    />
  );

  return (
    <ScreenLayout {...layoutProps} footer={footer}>
      <ReportSummary report={report} />
      <ReportedDocumentLink report={report} />
      {!isDraft && (
        <Section title={t("reports.history.title")}>
          <ReportHistory report={report} />
        </Section>
      )}
      {comment !== "" && (
        <Section title={t("reports.comment")}>
          <Card>
            <AppText selectable>{comment}</AppText>
          </Card>
        </Section>
      )}
      {contactPhone && (
        <Section title={t("reports.sentContacts")}>
          <ContactRows phone={contactPhone} email={contactEmail} />
        </Section>
      )}
    </ScreenLayout>
  );
};

export default ReportScreen;
