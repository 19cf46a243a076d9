import { useDeferredValue, useMemo, useState } from "react";
import { useSelector } from "react-redux";

import MessageView from "../../components/common/MessageView";
import Notice from "../../components/common/Notice";
import ScreenLayout from "../../components/common/ScreenLayout";
import SearchField from "../../components/common/SearchField";
import DocumentList from "../../components/documents/DocumentList";
import NoMatchView from "../../components/documents/NoMatchView";
import NotDownloadedView from "../../components/documents/NotDownloadedView";
import PeriodFilter, { ALL_DATES } from "../../components/documents/PeriodFilter";
import { getDocumentType } from "../../constant/documentTypes";
import { useLocale } from "../../hooks/useLocale";
import { useProfile } from "../../hooks/useProfile";
import { useSearchIndexing } from "../../hooks/useSearchIndexing";
import {
  selectDocumentsOfType,
  selectIsRecordDownloaded,
} from "../../store/documents/documentSelectors";
import { getIssueDate } from "../../utils/dates";
import { filterByDateRange } from "../../utils/documentDateFilter";
import { filterByText, getSearchText } from "../../utils/documentSearch";

const getIssueYear = (document) => getIssueDate(document).slice(0, 4);

const DocumentListScreen = ({ route }) => {
  const { profileId, type } = route.params;
  const { t } = useLocale();
  const profile = useProfile(profileId);
  const documents = useSelector((state) => selectDocumentsOfType(state, profileId, type));
  const isDownloaded = useSelector((state) => selectIsRecordDownloaded(state, profileId));
  const [query, setQuery] = useState("");
  const [period, setPeriod] = useState(ALL_DATES);

  useSearchIndexing(documents, getSearchText);
  const deferredQuery = useDeferredValue(query);
  const documentsInPeriod = useMemo(
    () => filterByDateRange(documents, period),
    [documents, period],
  );
  const matches = useMemo(
    () => filterByText(documentsInPeriod, deferredQuery),
    [documentsInPeriod, deferredQuery],
  );
  const title = t(`documents.types.${type}.plural`);

  const handleClearFilters = () => {
    setQuery("");
    setPeriod(ALL_DATES);
  };

  const renderEmptyView = () => {
    if (documents.length > 0) return <NoMatchView onClear={handleClearFilters} />;
    if (!isDownloaded) return <NotDownloadedView />;
    const { icon, color } = getDocumentType(type);
    return (
      <MessageView
        icon={icon}
        color={color}
        title={t("documents.list.empty")}
        text={t(`documents.types.${type}.empty`)}
      />
    );
  };

  const filters = (
    <>
      {!isDownloaded && <Notice tone="warning" text={t("sync.partial")} />}
      <SearchField
        label={t("documents.list.search", { label: title.toLowerCase() })}
        value={query}
        onChangeText={setQuery}
      />
      <PeriodFilter period={period} onChange={setPeriod} />
    </>
  );

  return (
    <ScreenLayout title={title} subtitle={profile?.displayName} showsRecord isScrollable={false}>
      <DocumentList
        documents={matches}
        getGroupTitle={getIssueYear}
        header={documents.length > 0 ? filters : null}
        emptyView={renderEmptyView()}
      />
    </ScreenLayout>
  );
};

export default DocumentListScreen;
