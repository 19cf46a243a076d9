import { useDeferredValue, useMemo, useState } from "react";
import { useSelector } from "react-redux";

import Button from "../../components/common/Button";
import MessageView from "../../components/common/MessageView";
import ScreenLayout from "../../components/common/ScreenLayout";
import SearchField from "../../components/common/SearchField";
import NotDownloadedView from "../../components/documents/NotDownloadedView";
import NoteList from "../../components/notes/NoteList";
import { ROUTES } from "../../constant/routes";
import { useLocale } from "../../hooks/useLocale";
import { useProfile } from "../../hooks/useProfile";
import { selectDocuments } from "../../store/documents/documentSelectors";
import { selectFormerChildRecords, selectNotes } from "../../store/userRecords/userRecordSelectors";
import { selectAreUserRecordsDownloaded } from "../../store/userRecords/userRecordsSlice";
import { filterNotes } from "../../utils/noteSearch";

const NotesScreen = ({ navigation, route }) => {
  const { profileId } = route.params;
  const { t } = useLocale();
  const profile = useProfile(profileId);
  const notes = useSelector((state) => selectNotes(state, profileId));
  const formerChildNotes = useSelector((state) =>
    selectFormerChildRecords(state, profileId, "note"),
  );
  const documents = useSelector((state) => selectDocuments(state, profileId));
  const isDownloaded = useSelector(selectAreUserRecordsDownloaded);
  const [query, setQuery] = useState("");

  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => filterNotes([...notes, ...formerChildNotes], deferredQuery, documents),
    [notes, formerChildNotes, deferredQuery, documents],
  );
  const hasNotes = notes.length + formerChildNotes.length > 0;

  const handleAdd = () => {
    // A search would hide the new note.
    setQuery("");
    navigation.push(ROUTES.noteForm, { profileId });
  };

  const renderEmptyView = () => {
    if (hasNotes) {
      return (
        <MessageView
          isAlert
          icon="magnify"
          color="neutral"
          title={t("notes.noMatch.title")}
          text={t("notes.noMatch.body")}
        >
          <Button variant="tonal" title={t("notes.noMatch.showAll")} onPress={() => setQuery("")} />
        </MessageView>
      );
    }
    if (!isDownloaded) return <NotDownloadedView />;
    return (
      <MessageView
        icon="note-text-outline"
        title={t("notes.empty.title")}
        text={t("notes.empty.body")}
      />
    );
  };

  const searchField = (
    <SearchField label={t("notes.search")} value={query} onChangeText={setQuery} />
  );

  return (
    <ScreenLayout
      title={t("notes.title")}
      subtitle={profile?.displayName ?? t("notes.formerChild")}
      showsRecord
      isScrollable={false}
      footer={<Button icon="plus" title={t("notes.add")} onPress={handleAdd} />}
    >
      <NoteList
        notes={matches}
        profileId={profileId}
        header={hasNotes ? searchField : null}
        emptyView={renderEmptyView()}
      />
    </ScreenLayout>
  );
};

export default NotesScreen;
