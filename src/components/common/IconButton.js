import { StyleSheet } from "react-native";

import Icon from "./Icon";
import Touchable from "./Touchable";

const IconButton = ({ icon, label, color = "text", size = 26, style, ...props }) => (
  <Touchable label={label} style={[styles.button, style]} {...props}>
    <Icon name={icon} color={color} size={size} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
});

export default IconButton;
