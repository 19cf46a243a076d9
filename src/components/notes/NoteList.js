import { StyleSheet } from "react-native";

import { SPACING } from "../../constant/theme";
import { useLocale } from "../../hooks/useLocale";
import CardList from "../common/CardList";
import NoteCard from "./NoteCard";

const renderCard = (note) => <NoteCard note={note} />;

/** Notes of a profile other than `profileId` come last in `notes`, and get a heading. */
const NoteList = ({ notes, profileId, ...props }) => {
  const { t } = useLocale();
  return (
    <CardList
      items={notes}
      renderCard={renderCard}
      getGroupTitle={(note) => (note.profileId === profileId ? null : t("notes.formerChild"))}
      headerStyle={styles.header}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
});

export default NoteList;
