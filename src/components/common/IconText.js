import { StyleSheet, View } from "react-native";

import AppText from "./AppText";
import Icon from "./Icon";

const IconText = ({ icon, text, variant = "secondary", color = "secondaryText" }) => (
  <View style={styles.row}>
    <Icon name={icon} color={color} size={16} style={variant !== "caption" && styles.icon} />
    <AppText variant={variant} color={color} style={styles.text}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { maxWidth: "100%", flexDirection: "row", gap: 6 },
  icon: { marginTop: 2 },
  text: { flexShrink: 1 },
});

export default IconText;
