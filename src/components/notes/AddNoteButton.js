import { useNavigation } from "@react-navigation/native";

import { ROUTES } from "../../constant/routes";
import { useLocale } from "../../hooks/useLocale";
import Button from "../common/Button";

const AddNoteButton = ({ document, style }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const params = { profileId: document.profileId, documentId: document.id };
  return (
    <Button
      variant="tonal"
      icon="note-plus-outline"
      title={t("notes.add")}
      onPress={() => navigation.push(ROUTES.noteForm, params)}
      style={style}
    />
  );
};

export default AddNoteButton;
