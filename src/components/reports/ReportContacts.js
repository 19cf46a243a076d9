import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import { ROUTES } from "../../constant/routes";
import { MIN_TOUCH_SIZE, SPACING } from "../../constant/theme";
import { useLocale } from "../../hooks/useLocale";
import { selectContacts } from "../../store/contacts/contactsSlice";
import Button from "../common/Button";
import Section from "../common/Section";
import ContactRows from "./ContactRows";

/** The contact details that the report will carry, and the way to change them. */
const ReportContacts = () => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const contacts = useSelector(selectContacts);

  const handleEdit = () => navigation.navigate(ROUTES.contactDetails);

  const editButton = (
    <Button
      variant="text"
      title={t("common.edit")}
      label={t("reports.form.editContacts")}
      onPress={handleEdit}
      style={styles.edit}
    />
  );

  return (
    <Section isMinor title={t("reports.contacts")} trailing={contacts && editButton}>
      {contacts ? (
        <ContactRows {...contacts} />
      ) : (
        <Button
          variant="tonal"
          icon="plus"
          title={t("reports.form.addContacts")}
          onPress={handleEdit}
        />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  // The touch target overlaps the gaps around the heading, so that the heading stays compact.
  edit: { minHeight: MIN_TOUCH_SIZE, marginVertical: -SPACING.sm, marginRight: -SPACING.md },
});

export default ReportContacts;
