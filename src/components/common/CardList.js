import { FlatList, StyleSheet, View } from "react-native";

import { SPACING } from "../../constant/theme";
import { PAGE_STYLE } from "./ScreenLayout";
import Section from "./Section";
import SyncRefreshControl from "./SyncRefreshControl";

/**
 * A page of cards with pull to refresh. Each of `items` has an `id`. A heading appears wherever
 * the result of `getGroupTitle` changes; it is called for rendered items only.
 */
const CardList = ({ items, renderCard, getGroupTitle, header, headerStyle, emptyView }) => {
  const renderItem = ({ item, index }) => {
    const title = getGroupTitle?.(item);
    const startsGroup =
      Boolean(title) && (index === 0 || title !== getGroupTitle(items[index - 1]));
    return (
      <View style={styles.cell}>
        {startsGroup && <Section isMinor title={title} />}
        {renderCard(item)}
      </View>
    );
  };

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={headerStyle}
      ListEmptyComponent={emptyView}
      refreshControl={<SyncRefreshControl />}
      initialNumToRender={8}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[PAGE_STYLE, styles.content]}
    />
  );
};

const styles = StyleSheet.create({
  // A virtualized list does not measure `gap`, so each cell carries its own spacing.
  content: { gap: 0 },
  cell: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});

export default CardList;
