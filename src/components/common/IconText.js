import { StyleSheet, View } from "react-native";

import AppText from "./AppText";
import TextIcon from "./TextIcon";

const IconText = ({ icon, text, variant = "secondary", color = "secondaryText" }) => (
  <View style={styles.row}>
    <TextIcon name={icon} color={color} size={16} variant={variant} />
    <AppText variant={variant} color={color} style={styles.text}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { maxWidth: "100%", flexDirection: "row", gap: 6 },
  text: { flexShrink: 1 },
});

export default IconText;
