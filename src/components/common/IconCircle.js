import { StyleSheet, View } from "react-native";

import { RADIUS, getTint } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import Icon from "./Icon";

const IconCircle = ({ icon, color = "primary", size = 40 }) => {
  const colors = useColors();
  const backgroundColor = colors[`${color}Tint`] ?? getTint(colors[color]);
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} color={color} size={Math.round(size * 0.55)} />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});

export default IconCircle;
