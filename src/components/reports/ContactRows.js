import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constant/theme";
import { useLayout } from "../../hooks/useLayout";
import { formatPhoneNumber } from "../../utils/phoneNumber";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import RowGroup from "../common/RowGroup";

const ContactRows = ({ phone, email }) => {
  const { hasLargeText } = useLayout();
  const renderRow = (icon, text) => (
    <View style={styles.row}>
      {!hasLargeText && <Icon name={icon} color="primary" />}
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );

  return (
    <RowGroup>
      {renderRow("phone-outline", formatPhoneNumber(phone))}
      {renderRow("email-outline", email)}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  text: { flex: 1 },
});

export default ContactRows;
