import AppText from "../../components/common/AppText";
import Avatar from "../../components/common/Avatar";
import Button from "../../components/common/Button";
import IconButton from "../../components/common/IconButton";
import ListRow from "../../components/common/ListRow";
import Notice from "../../components/common/Notice";
import RowGroup from "../../components/common/RowGroup";
import ScreenLayout from "../../components/common/ScreenLayout";
import MissingProfileView from "../../components/summary/MissingProfileView";
import SummarySection from "../../components/summary/SummarySection";
import { ROUTES } from "../../constant/routes";
import { useLastSyncedText } from "../../hooks/useLastSyncedText";
import { useLayout } from "../../hooks/useLayout";
import { useLocale } from "../../hooks/useLocale";
import { useProfile } from "../../hooks/useProfile";
import { useSummarySections } from "../../hooks/useSummarySections";

const HealthSummaryScreen = ({ navigation, route }) => {
  const { profileId } = route.params;
  const { t, formatLongDate } = useLocale();
  const { hasLargeText } = useLayout();
  const profile = useProfile(profileId);
  const lastSyncedText = useLastSyncedText();
  const { sections, isDownloaded } = useSummarySections(profileId);
  const openSharing = () => navigation.navigate(ROUTES.shareSummary, { profileId });

  if (!profile) {
    return (
      <ScreenLayout title={t("summary.title")}>
        <MissingProfileView />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={t("summary.title")}
      subtitle={profile.displayName}
      showsRecord
      // With large text a footer would be at the end of a long page, so the header has the action.
      headerAction={
        hasLargeText && (
          <IconButton
            icon="share-variant-outline"
            label={t("sharing.share")}
            color="onHeader"
            onPress={openSharing}
          />
        )
      }
      footer={
        !hasLargeText && (
          <Button icon="share-variant-outline" title={t("sharing.share")} onPress={openSharing} />
        )
      }
    >
      <RowGroup>
        <ListRow
          title={profile.displayName}
          subtitle={t("common.born", { date: formatLongDate(profile.birthDate) })}
          leading={<Avatar name={profile.displayName} size={48} />}
        >
          <AppText variant="secondary" color="secondaryText">
            {lastSyncedText}
          </AppText>
        </ListRow>
      </RowGroup>
      {!isDownloaded && <Notice tone="warning" text={t("summary.incomplete")} />}
      {sections.map((section) => (
        <SummarySection key={section.name} profileId={profileId} section={section} />
      ))}
      <Notice tone="neutral" text={t("summary.scope")} />
      <Button
        variant="tonal"
        icon="account-edit-outline"
        title={t("summary.editOwnEntries")}
        onPress={() => navigation.navigate(ROUTES.personalRecord, { profileId })}
      />
    </ScreenLayout>
  );
};

export default HealthSummaryScreen;
