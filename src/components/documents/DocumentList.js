import { FlatList, StyleSheet, View } from "react-native";

import { SPACING } from "../../constant/theme";
import { PAGE_STYLE } from "../common/ScreenLayout";
import Section from "../common/Section";
import SyncRefreshControl from "../common/SyncRefreshControl";
import DocumentRow from "./DocumentRow";

const getKey = ({ id }) => id;

/** Documents under a heading that changes with `getGroupTitle`, which runs for visible rows only. */
const DocumentList = ({ documents, getGroupTitle, header, emptyView }) => {
  const renderItem = ({ item, index }) => {
    const title = getGroupTitle(item);
    const row = <DocumentRow document={item} />;
    if (index > 0 && title === getGroupTitle(documents[index - 1])) {
      return <View style={styles.cell}>{row}</View>;
    }
    return (
      <View style={styles.cell}>
        <Section isMinor title={title}>
          {row}
        </Section>
      </View>
    );
  };

  return (
    <FlatList
      data={documents}
      keyExtractor={getKey}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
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
  cell: { paddingBottom: SPACING.sm },
  header: { gap: SPACING.xs, paddingBottom: SPACING.xs },
});

export default DocumentList;
