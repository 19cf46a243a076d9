import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { ROUTES } from "../../constant/routes";
import { useDocumentReport } from "../../hooks/useDocumentReport";
import { useLayout } from "../../hooks/useLayout";
import { useLocale } from "../../hooks/useLocale";
import { selectHasUsableContacts } from "../../store/contacts/contactsSlice";
import AppText from "../common/AppText";
import Button from "../common/Button";

// On a narrower screen the button fits beside AddNoteButton only without its icon.
const MIN_WIDTH_WITH_ICON = 390;

/** Opens the report form, by way of Contact details if none are saved. */
const ReportButton = ({ document, style }) => {
  const { t } = useLocale();
  const { width } = useLayout();
  const navigation = useNavigation();
  const hasContacts = useSelector(selectHasUsableContacts);
  const { isOpen, hasDraft } = useDocumentReport(document);

  const handlePress = () => {
    const reportParams = { profileId: document.profileId, documentId: document.id };
    if (hasContacts) navigation.navigate(ROUTES.reportForm, reportParams);
    else navigation.navigate(ROUTES.contactDetails, { reportParams });
  };

  return (
    <>
      <Button
        variant="outlined"
        icon={width >= MIN_WIDTH_WITH_ICON ? "flag-outline" : undefined}
        title={t(hasDraft && !isOpen ? "reports.continue" : "reports.action")}
        disabled={isOpen}
        onPress={handlePress}
        style={style}
      />
      {isOpen && (
        <AppText variant="caption" color="secondaryText" isCentered style={styles.reason}>
          {t("reports.alreadyOpen")}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  reason: { width: "100%" },
});

export default ReportButton;
