import { useSelector } from "react-redux";

import ComingUpSection from "../../components/comingUp/ComingUpSection";
import ErrorBoundary from "../../components/common/ErrorBoundary";
import Notice from "../../components/common/Notice";
import ScreenLayout from "../../components/common/ScreenLayout";
import Section from "../../components/common/Section";
import NotDownloadedView from "../../components/documents/NotDownloadedView";
import CategoryGrid from "../../components/home/CategoryGrid";
import DownloadCard from "../../components/home/DownloadCard";
import HomeHeader from "../../components/home/HomeHeader";
import LatestDocumentCard from "../../components/home/LatestDocumentCard";
import Shortcuts from "../../components/home/Shortcuts";
import SyncCaption from "../../components/home/SyncCaption";
import { useLocale } from "../../hooks/useLocale";
import { selectDocuments, selectIsRecordDownloaded } from "../../store/documents/documentSelectors";
import { selectCurrentProfile } from "../../store/profiles/profilesSlice";
import { getFirstName } from "../../utils/text";

// A document that cannot be rendered hides its own card, and leaves the rest of Home working.
const renderNothing = () => null;

const HomeScreen = () => {
  const { t } = useLocale();
  const profile = useSelector(selectCurrentProfile);
  const latestDocument = useSelector((state) => selectDocuments(state, profile?.id)[0]);
  const isDownloaded = useSelector((state) => selectIsRecordDownloaded(state, profile?.id));
  const header = <HomeHeader profile={profile} />;

  if (!profile) {
    return (
      <ScreenLayout header={header} showsRecord>
        <NotDownloadedView />
      </ScreenLayout>
    );
  }

  const recordTitle =
    profile.relation === "self"
      ? t("home.yourRecord")
      : t("home.recordOf", { name: getFirstName(profile.displayName) });
  return (
    <ScreenLayout header={header} showsRecord>
      {!isDownloaded && <DownloadCard profileId={profile.id} />}
      {isDownloaded && latestDocument && (
        <ErrorBoundary key={latestDocument.id} renderFallback={renderNothing}>
          <LatestDocumentCard document={latestDocument} />
        </ErrorBoundary>
      )}
      {isDownloaded && !latestDocument && <Notice text={t("home.emptyRecord")} />}
      <Section title={recordTitle} trailing={<SyncCaption />}>
        <CategoryGrid profileId={profile.id} />
      </Section>
      <ErrorBoundary key={profile.id} renderFallback={renderNothing}>
        <ComingUpSection profileId={profile.id} />
      </ErrorBoundary>
      <Shortcuts profileId={profile.id} />
    </ScreenLayout>
  );
};

export default HomeScreen;
