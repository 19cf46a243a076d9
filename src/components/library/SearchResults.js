import { ActivityIndicator } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useColors } from "../../hooks/useColors";
import { useLayout } from "../../hooks/useLayout";
import { useLocale } from "../../hooks/useLocale";
import { useTopics } from "../../hooks/useTopics";
import Button from "../common/Button";
import MessageView from "../common/MessageView";
import Section from "../common/Section";
import SkeletonList from "../common/SkeletonList";
import LibraryUnavailableView from "./LibraryUnavailableView";
import TopicList from "./TopicList";

/** The previous results stay on screen while the next ones load, so typing does not flicker. */
const SearchResults = ({ query, onClear }) => {
  const { t } = useLocale();
  const colors = useColors();
  const { isCompact } = useLayout();
  const { topics, isLoading, hasFailed, retry } = useTopics(query);
  const title = topics?.length > 0 && t("library.topicCount", { count: topics.length });
  useAnnouncement(!isLoading && title);

  if (hasFailed) return <LibraryUnavailableView onRetry={retry} />;
  if (!title && isLoading) return <SkeletonList rowCount={3} />;
  if (!title) {
    return (
      <MessageView
        isAlert
        icon="magnify"
        color="neutral"
        title={t("library.noMatch.title")}
        text={t("library.noMatch.body")}
      >
        <Button variant="tonal" title={t("library.noMatch.action")} onPress={onClear} />
      </MessageView>
    );
  }

  const spinner = <ActivityIndicator aria-label={t("common.loading")} color={colors.primary} />;
  return (
    <Section isMinor title={title} trailing={isLoading && spinner}>
      <TopicList topics={topics} showsIcons={!isCompact} />
    </Section>
  );
};

export default SearchResults;
