import { useState } from "react";

import ScreenLayout from "../../components/common/ScreenLayout";
import SearchField from "../../components/common/SearchField";
import LibraryOverview from "../../components/library/LibraryOverview";
import SearchResults from "../../components/library/SearchResults";
import { useLocale } from "../../hooks/useLocale";
import { useTopics } from "../../hooks/useTopics";
import { MAX_QUERY_LENGTH } from "../../services/libraryService";

const LibraryScreen = ({ route }) => {
  const { t } = useLocale();
  const [text, setText] = useState(route.params?.query ?? "");
  const query = text.trim();
  // Held here, so that clearing a search does not download the library again.
  const library = useTopics("", { isEnabled: query === "" });

  return (
    <ScreenLayout title={t("library.title")}>
      <SearchField
        label={t("library.search")}
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
      />
      {query === "" ? (
        <LibraryOverview {...library} />
      ) : (
        <SearchResults query={query} onClear={() => setText("")} />
      )}
    </ScreenLayout>
  );
};

export default LibraryScreen;
