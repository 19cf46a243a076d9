import { FlatList, StyleSheet } from "react-native";

import { SPACING } from "../../constant/theme";
import { useLocale } from "../../hooks/useLocale";
import MessageView from "../common/MessageView";
import { PAGE_STYLE } from "../common/ScreenLayout";
import Section from "../common/Section";
import SyncRefreshControl from "../common/SyncRefreshControl";
import TrendCard from "./TrendCard";
import TrendRow from "./TrendRow";

/**
 * The chart and list of `points`, newest first. `kind` is "results" or "measurements".
 * `describeSource` and `onOpen` take the result or entry that a point was created from.
 */
const TrendList = ({ kind, points, notice, describeSource, onOpen }) => {
  const locale = useLocale();
  const { t } = locale;
  const describePoint = ({ source }) => describeSource(source, locale);

  const renderItem = ({ item, index }) => (
    <TrendRow
      description={describePoint(item)}
      isFirst={index === 0}
      isLast={index === points.length - 1}
      onPress={() => onOpen(item.source)}
    />
  );

  if (points.length === 0) {
    return (
      <MessageView
        icon="chart-line"
        color="neutral"
        title={t("trends.empty")}
        text={t(`trends.${kind}.empty`)}
      />
    );
  }
  return (
    <FlatList
      data={points}
      renderItem={renderItem}
      ListHeaderComponent={
        <>
          {notice}
          <TrendCard points={points} describePoint={describePoint} />
          <Section title={t(`trends.${kind}.title`)} />
        </>
      }
      ListHeaderComponentStyle={styles.header}
      refreshControl={<SyncRefreshControl />}
      initialNumToRender={8}
      windowSize={5}
      contentContainerStyle={[PAGE_STYLE, styles.content]}
    />
  );
};

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
});

export default TrendList;
