import { useNavigation } from "@react-navigation/native";

import { ROUTES } from "../../constant/routes";
import { TOPIC_CATEGORIES, getTopicCategory } from "../../constant/topicCategories";
import { useLocale } from "../../hooks/useLocale";
import IconCircle from "../common/IconCircle";
import ListRow from "../common/ListRow";
import Notice from "../common/Notice";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import SkeletonList from "../common/SkeletonList";
import CategoryIcon from "./CategoryIcon";
import CategoryTiles from "./CategoryTiles";
import LibraryUnavailableView from "./LibraryUnavailableView";

// Shown first if the library has a topic with this id.
const EMERGENCY_TOPIC_ID = "when-to-call-112";

const groupByCategory = (topics) =>
  Object.keys(TOPIC_CATEGORIES)
    .map((category) => ({
      category,
      topics: topics.filter((topic) => getTopicCategory(topic.category).name === category),
    }))
    .filter((group) => group.topics.length > 0);

/** The props are the result of `useTopics` for the whole library. */
const LibraryOverview = ({ topics, isLoading, hasFailed, retry }) => {
  const { t } = useLocale();
  const navigation = useNavigation();

  if (isLoading) return <SkeletonList />;
  if (hasFailed || topics.length === 0) return <LibraryUnavailableView onRetry={retry} />;

  const groups = groupByCategory(topics);
  const generalGroup = groups.find(({ category }) => category === "general");
  const otherGroups = groups.filter((group) => group !== generalGroup);
  const emergencyTopic = topics.find(({ id }) => id === EMERGENCY_TOPIC_ID);
  const handleOpenGroup = (group) => navigation.navigate(ROUTES.libraryCategory, group);

  return (
    <>
      {generalGroup && (
        <RowGroup>
          {emergencyTopic && (
            <ListRow
              title={emergencyTopic.title}
              subtitle={t("library.emergencySubtitle")}
              leading={<IconCircle icon="ambulance" color="danger" />}
              onPress={() => navigation.navigate(ROUTES.topic, { topic: emergencyTopic })}
            />
          )}
          <ListRow
            title={t("library.categories.general")}
            subtitle={t("library.generalSubtitle")}
            leading={<CategoryIcon category="general" />}
            onPress={() => handleOpenGroup(generalGroup)}
          />
        </RowGroup>
      )}
      {otherGroups.length > 0 && (
        <Section title={t("library.browse")}>
          <CategoryTiles groups={otherGroups} onOpen={handleOpenGroup} />
        </Section>
      )}
      <Notice tone="neutral" text={t("library.provenance")} />
    </>
  );
};

export default LibraryOverview;
