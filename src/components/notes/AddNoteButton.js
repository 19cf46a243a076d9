import { useNavigation } from "@react-navigation/native";

import { ROUTES } from "../../constant/routes";
import { useLayout } from "../../hooks/useLayout";
import { useLocale } from "../../hooks/useLocale";
import Button from "../common/Button";

const AddNoteButton = ({ document, style }) => {
  const { t } = useLocale();
  // A compact screen stacks the actions, which leaves room for the full title.
  const { isCompact } = useLayout();
  const navigation = useNavigation();
  const params = { profileId: document.profileId, documentId: document.id };
  return (
    <Button
      variant="tonal"
      title={t(isCompact ? "notes.add" : "notes.addShort")}
      label={t("notes.add")}
      onPress={() => navigation.push(ROUTES.noteForm, params)}
      style={style}
    />
  );
};

export default AddNoteButton;
