import { useMemo, useState } from "react";
import { useSelector } from "react-redux";

import Button from "../../components/common/Button";
import MessageView from "../../components/common/MessageView";
import Notice from "../../components/common/Notice";
import ScreenLayout from "../../components/common/ScreenLayout";
import Section from "../../components/common/Section";
import NotDownloadedView from "../../components/documents/NotDownloadedView";
import EntryGroup from "../../components/personalRecord/EntryGroup";
import EntryKindDialog from "../../components/personalRecord/EntryKindDialog";
import MeasurementCard from "../../components/personalRecord/MeasurementCard";
import { ENTRY_KINDS } from "../../constant/personalEntries";
import { ROUTES } from "../../constant/routes";
import { useLocale } from "../../hooks/useLocale";
import { useProfile } from "../../hooks/useProfile";
import {
  selectEntries,
  selectFormerChildRecords,
} from "../../store/userRecords/userRecordSelectors";
import { selectAreUserRecordsDownloaded } from "../../store/userRecords/userRecordsSlice";
import { getSeriesKey, groupBySeries } from "../../utils/measurements";

const PersonalRecordScreen = ({ navigation, route }) => {
  const { profileId } = route.params;
  const { t } = useLocale();
  const profile = useProfile(profileId);
  const entries = useSelector((state) => selectEntries(state, profileId));
  const formerChildEntries = useSelector((state) =>
    selectFormerChildRecords(state, profileId, "entry"),
  );
  const isDownloaded = useSelector(selectAreUserRecordsDownloaded);
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  const seriesList = useMemo(
    () => groupBySeries(entries.filter(({ kind }) => kind === "measurement")),
    [entries],
  );
  const getEntriesOfKind = (kind) => entries.filter((entry) => entry.kind === kind);

  const handleChooseKind = (kind) => {
    setIsChoosingKind(false);
    // A person has one blood group, so adding it again edits it.
    const entryId = kind === "bloodGroup" ? getEntriesOfKind(kind)[0]?.id : undefined;
    navigation.push(ROUTES.entryForm, { profileId, kind, entryId });
  };

  const renderSection = (kind) => {
    const kindEntries = getEntriesOfKind(kind);
    if (kindEntries.length === 0) return null;
    return (
      <Section key={kind} isMinor title={t(`personalRecord.kinds.${kind}.plural`)}>
        {kind === "measurement" ? (
          seriesList.map((readings) => (
            <MeasurementCard key={getSeriesKey(readings[0])} readings={readings} />
          ))
        ) : (
          <EntryGroup entries={kindEntries} />
        )}
      </Section>
    );
  };

  const renderIntroduction = () => {
    if (entries.length > 0 || formerChildEntries.length > 0) {
      return <Notice icon="account-edit-outline" text={t("personalRecord.notice")} />;
    }
    if (!isDownloaded) return <NotDownloadedView />;
    return (
      <MessageView
        icon="account-edit-outline"
        title={t("personalRecord.empty.title")}
        text={t("personalRecord.empty.body")}
      />
    );
  };

  return (
    <ScreenLayout
      title={t("personalRecord.title")}
      subtitle={profile?.displayName ?? t("notes.formerChild")}
      showsRecord
      footer={
        <Button
          icon="plus"
          title={t("personalRecord.add")}
          onPress={() => setIsChoosingKind(true)}
        />
      }
    >
      {renderIntroduction()}
      {Object.keys(ENTRY_KINDS).map(renderSection)}
      {formerChildEntries.length > 0 && (
        <Section title={t("notes.formerChild")}>
          <EntryGroup entries={formerChildEntries} />
        </Section>
      )}
      {isChoosingKind && (
        <EntryKindDialog onChoose={handleChooseKind} onCancel={() => setIsChoosingKind(false)} />
      )}
    </ScreenLayout>
  );
};

export default PersonalRecordScreen;
