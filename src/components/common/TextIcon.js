import { StyleSheet, View } from "react-native";

import { TEXT_VARIANTS } from "../../constant/theme";
import { useLayout } from "../../hooks/useLayout";
import Icon from "./Icon";

const MAX_ICON_SCALE = 1.5;

/** An icon that grows with the text beside it, and is as tall as one line of its `variant`. */
const TextIcon = ({ variant, size, ...props }) => {
  const { fontScale } = useLayout();
  return (
    <View style={[styles.line, { height: TEXT_VARIANTS[variant].lineHeight * fontScale }]}>
      <Icon size={size * Math.min(fontScale, MAX_ICON_SCALE)} {...props} />
    </View>
  );
};

const styles = StyleSheet.create({
  line: { justifyContent: "center" },
});

export default TextIcon;
