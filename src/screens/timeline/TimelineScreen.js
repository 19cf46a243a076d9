import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "../../components/common/AppText";
import MessageView from "../../components/common/MessageView";
import Notice from "../../components/common/Notice";
import ScreenLayout from "../../components/common/ScreenLayout";
import SearchField from "../../components/common/SearchField";
import DocumentList from "../../components/documents/DocumentList";
import NoMatchView from "../../components/documents/NoMatchView";
import NotDownloadedView from "../../components/documents/NotDownloadedView";
import MatchingNotes from "../../components/timeline/MatchingNotes";
import TypeFilter from "../../components/timeline/TypeFilter";
import { SPACING } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import { useLocale } from "../../hooks/useLocale";
import { useTimelineSearch } from "../../hooks/useTimelineSearch";
import { selectIsRecordDownloaded } from "../../store/documents/documentSelectors";
import { selectCurrentProfile } from "../../store/profiles/profilesSlice";
import { getIssueDate } from "../../utils/dates";

const NO_FILTERS = { query: "", type: null };

const TimelineScreen = ({ route }) => {
  const searchRequestTime = route.params?.searchRequestTime;
  const { t, formatDate } = useLocale();
  const colors = useColors();
  const profile = useSelector(selectCurrentProfile);
  const profileId = profile?.id;
  const isDownloaded = useSelector((state) => selectIsRecordDownloaded(state, profileId));
  const searchFieldRef = useRef(null);

  // Another profile, or another press of Home's search button, starts with no filters.
  const searchKey = `${profileId} ${searchRequestTime}`;
  const [filters, setFilters] = useState(NO_FILTERS);
  const { query, type } = filters.searchKey === searchKey ? filters : NO_FILTERS;
  const updateFilters = (changes) => setFilters({ query, type, searchKey, ...changes });
  const { documents, notes, isSearching, isRecordEmpty } = useTimelineSearch({
    profileId,
    type,
    query,
  });

  useEffect(() => {
    if (searchRequestTime) searchFieldRef.current?.focus();
  }, [searchRequestTime]);

  const formatIssueMonth = (document) =>
    formatDate(
      getIssueDate(document),
      document.payload.issuedAtPrecision === "year" ? "year" : "month",
    );

  const renderEmptyView = () => {
    if (notes.length > 0) return null;
    if (!isRecordEmpty && (isSearching || type)) {
      return <NoMatchView text={t("timeline.noMatch")} onClear={() => updateFilters(NO_FILTERS)} />;
    }
    if (!isDownloaded) return <NotDownloadedView />;
    return (
      <MessageView
        icon="timeline-text-outline"
        title={t("timeline.empty")}
        text={t("home.emptyRecord")}
      />
    );
  };

  const header = (
    <>
      <TypeFilter
        profileId={profileId}
        type={type}
        onChange={(newType) => updateFilters({ type: newType })}
      />
      {!isDownloaded && <Notice tone="warning" text={t("sync.partial")} />}
      {notes.length > 0 && <MatchingNotes notes={notes} />}
      {isSearching && documents.length > 0 && (
        <AppText aria-live="polite" variant="secondary" color="secondaryText" style={styles.count}>
          {t("timeline.matchCount", { count: documents.length })}
        </AppText>
      )}
    </>
  );

  return (
    <ScreenLayout
      title={t("common.tabs.timeline")}
      subtitle={profile?.displayName}
      showsRecord
      isScrollable={false}
    >
      {!isRecordEmpty && (
        <View style={[styles.search, { backgroundColor: colors.background }]}>
          <SearchField
            ref={searchFieldRef}
            label={t("timeline.search")}
            value={query}
            onChangeText={(text) => updateFilters({ query: text })}
          />
        </View>
      )}
      <DocumentList
        key={`${searchKey} ${isSearching}`}
        documents={documents}
        getGroupTitle={formatIssueMonth}
        header={isRecordEmpty ? null : header}
        emptyView={renderEmptyView()}
      />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  // The field stays in place, and covers the top padding of the list that scrolls under it.
  search: { zIndex: 1, padding: SPACING.lg, paddingBottom: SPACING.sm, marginBottom: -SPACING.lg },
  count: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
});

export default TimelineScreen;
