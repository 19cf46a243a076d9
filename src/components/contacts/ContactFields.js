import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constant/theme";
import { useLocale } from "../../hooks/useLocale";
import { findEmailAddressProblem } from "../../utils/emailAddress";
import { findPhoneNumberProblem } from "../../utils/phoneNumber";
import TextField from "../common/TextField";

const ContactFields = ({ control, onSubmit }) => {
  const { t } = useLocale();
  const createRules = (name, findProblem) => ({
    validate: (text) => {
      const problem = findProblem(text);
      return problem === null || t(`contacts.${name}.${problem}`);
    },
  });

  return (
    <View style={styles.fields}>
      <TextField
        control={control}
        name="phone"
        rules={createRules("phone", findPhoneNumberProblem)}
        label={t("contacts.phone.label")}
        hint={t("contacts.phone.hint")}
        inputMode="tel"
        autoComplete="tel"
      />
      <TextField
        control={control}
        name="email"
        rules={createRules("email", findEmailAddressProblem)}
        label={t("contacts.email.label")}
        hint={t("contacts.email.hint")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
});

export default ContactFields;
