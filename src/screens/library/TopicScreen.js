import { StyleSheet, View } from "react-native";

import AppText from "../../components/common/AppText";
import Card from "../../components/common/Card";
import Notice from "../../components/common/Notice";
import ScreenLayout from "../../components/common/ScreenLayout";
import StatusBadge from "../../components/common/StatusBadge";
import WrapRow from "../../components/common/WrapRow";
import CategoryIcon from "../../components/library/CategoryIcon";
import TopicSource from "../../components/library/TopicSource";
import { SPACING } from "../../constant/theme";
import { getTopicCategory } from "../../constant/topicCategories";
import { useLocale } from "../../hooks/useLocale";

const TopicScreen = ({ route }) => {
  const { category, title, summary, codes, sourceUrl } = route.params.topic;
  const { t } = useLocale();

  return (
    <ScreenLayout title={t("library.title")}>
      <Card>
        <View style={styles.category}>
          <CategoryIcon category={category} />
          <AppText variant="secondaryStrong" color="secondaryText" style={styles.categoryName}>
            {t(`library.categories.${getTopicCategory(category).name}`)}
          </AppText>
        </View>
        <AppText role="heading" aria-level={2} variant="title">
          {title}
        </AppText>
        {summary.split(/\n\s*\n/).map((paragraph, index) => (
          <AppText key={index} selectable style={styles.paragraph}>
            {paragraph}
          </AppText>
        ))}
        {codes.length > 0 && (
          <WrapRow>
            <AppText variant="secondary" color="secondaryText">
              {t("library.codes", { count: codes.length })}
            </AppText>
            {codes.map((code, index) => (
              <StatusBadge key={index} label={code} />
            ))}
          </WrapRow>
        )}
      </Card>
      <TopicSource url={sourceUrl} />
      <Notice text={t("library.disclaimer")} />
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  category: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  categoryName: { flex: 1 },
  paragraph: { lineHeight: 25 },
});

export default TopicScreen;
