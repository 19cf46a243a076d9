import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";

import { ROUTES } from "../../constant/routes";
import { SPACING } from "../../constant/theme";
import { useLocale } from "../../hooks/useLocale";
import AppText from "../common/AppText";
import Card from "../common/Card";
import WrapRow from "../common/WrapRow";
import RecordStatusBadge from "../userRecords/RecordStatusBadge";
import NoteDocumentLine from "./NoteDocumentLine";

/** A card that opens the note. */
const NoteCard = ({ note, showsDocument = true }) => {
  const navigation = useNavigation();
  const { formatDateTime } = useLocale();
  const { id, profileId, documentId } = note;

  return (
    <Card
      onPress={() => navigation.push(ROUTES.noteForm, { profileId, noteId: id })}
      style={styles.card}
    >
      <AppText numberOfLines={4}>{note.text}</AppText>
      {showsDocument && documentId && (
        <NoteDocumentLine profileId={profileId} documentId={documentId} />
      )}
      <WrapRow isSpread>
        <AppText variant="secondary" color="secondaryText">
          {formatDateTime(note.updatedAt)}
        </AppText>
        <RecordStatusBadge record={note} />
      </WrapRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
});

export default memo(NoteCard);
