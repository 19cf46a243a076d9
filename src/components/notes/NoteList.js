import { FlatList, StyleSheet, View } from "react-native";

import { SPACING } from "../../constant/theme";
import { useLocale } from "../../hooks/useLocale";
import { PAGE_STYLE } from "../common/ScreenLayout";
import Section from "../common/Section";
import SyncRefreshControl from "../common/SyncRefreshControl";
import NoteCard from "./NoteCard";

/** Notes of a profile other than `profileId` come last in `notes`, and get a heading. */
const NoteList = ({ notes, profileId, header, emptyView }) => {
  const { t } = useLocale();
  const firstFormerChildNote = notes.find((note) => note.profileId !== profileId);

  const renderItem = ({ item }) => (
    <View style={styles.cell}>
      {item === firstFormerChildNote ? (
        <Section isMinor title={t("notes.formerChild")}>
          <NoteCard note={item} />
        </Section>
      ) : (
        <NoteCard note={item} />
      )}
    </View>
  );

  return (
    <FlatList
      data={notes}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyView}
      refreshControl={<SyncRefreshControl />}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[PAGE_STYLE, styles.content]}
    />
  );
};

const styles = StyleSheet.create({
  content: { gap: 0 },
  cell: { paddingBottom: SPACING.sm },
  header: { paddingBottom: SPACING.md },
});

export default NoteList;
