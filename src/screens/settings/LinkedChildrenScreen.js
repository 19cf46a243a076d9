import { useSelector } from "react-redux";

import Avatar from "../../components/common/Avatar";
import ListRow from "../../components/common/ListRow";
import MessageView from "../../components/common/MessageView";
import Notice from "../../components/common/Notice";
import RowGroup from "../../components/common/RowGroup";
import ScreenLayout from "../../components/common/ScreenLayout";
import NotDownloadedView from "../../components/documents/NotDownloadedView";
import { useLocale } from "../../hooks/useLocale";
import { selectChildProfiles, selectOwnProfile } from "../../store/profiles/profilesSlice";

const LinkedChildrenScreen = () => {
  const { t, formatLongDate } = useLocale();
  const areProfilesKnown = useSelector(selectOwnProfile) !== undefined;
  const childProfiles = useSelector(selectChildProfiles);

  const renderContent = () => {
    if (!areProfilesKnown) return <NotDownloadedView />;
    if (childProfiles.length === 0) {
      return (
        <MessageView
          icon="human-male-child"
          title={t("settings.children.emptyTitle")}
          text={t("settings.children.note")}
        />
      );
    }
    return (
      <>
        <RowGroup>
          {childProfiles.map(({ id, displayName, birthDate }) => (
            <ListRow
              key={id}
              title={displayName}
              subtitle={t("common.born", { date: formatLongDate(birthDate) })}
              leading={<Avatar name={displayName} />}
            />
          ))}
        </RowGroup>
        <Notice text={t("settings.children.note")} />
      </>
    );
  };

  return (
    <ScreenLayout title={t("settings.children.title")} showsRecord>
      {renderContent()}
    </ScreenLayout>
  );
};

export default LinkedChildrenScreen;
