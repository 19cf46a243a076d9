import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constant/theme";
import { useLayout } from "../../hooks/useLayout";
import { useLocale } from "../../hooks/useLocale";
import { joinSpokenParts } from "../../utils/text";
import AppText from "../common/AppText";
import Card from "../common/Card";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";
import CategoryIcon from "./CategoryIcon";

/** `groups` are `{ category, topics }`. Two columns of tiles, or rows where those would not fit. */
const CategoryTiles = ({ groups, onOpen }) => {
  const { t } = useLocale();
  const { isCompact } = useLayout();
  const tiles = groups.map((group) => {
    const title = t(`library.categories.${group.category}`);
    const subtitle = t("library.topicCount", { count: group.topics.length });
    const label = joinSpokenParts(title, subtitle);
    return { category: group.category, title, subtitle, label, onPress: () => onOpen(group) };
  });

  if (isCompact) {
    return (
      <RowGroup>
        {tiles.map(({ category, ...props }) => (
          <ListRow key={category} leading={<CategoryIcon category={category} />} {...props} />
        ))}
      </RowGroup>
    );
  }
  return (
    <View style={styles.grid}>
      {tiles.map(({ category, title, subtitle, ...props }) => (
        <View key={category} style={styles.cell}>
          <Card style={styles.tile} {...props}>
            <CategoryIcon category={category} />
            <View>
              <AppText variant="secondaryStrong">{title}</AppText>
              <AppText variant="caption" color="secondaryText">
                {subtitle}
              </AppText>
            </View>
          </Card>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
  cell: { width: "50%", padding: SPACING.xs },
  tile: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md },
});

export default CategoryTiles;
