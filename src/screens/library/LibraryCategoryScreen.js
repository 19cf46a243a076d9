import ScreenLayout from "../../components/common/ScreenLayout";
import TopicList from "../../components/library/TopicList";
import { useLocale } from "../../hooks/useLocale";

const LibraryCategoryScreen = ({ route }) => {
  const { category, topics } = route.params;
  const { t } = useLocale();
  return (
    <ScreenLayout
      title={t(`library.categories.${category}`)}
      subtitle={t("library.topicCount", { count: topics.length })}
    >
      <TopicList topics={topics} />
    </ScreenLayout>
  );
};

export default LibraryCategoryScreen;
