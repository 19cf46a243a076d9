import { StyleSheet, View } from "react-native";

import { RADIUS } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import { getInitials } from "../../utils/text";
import AppText from "./AppText";

const Avatar = ({ name, size = 40 }) => (
  <View
    aria-hidden
    style={[styles.circle, { width: size, height: size, backgroundColor: useColors().primary }]}
  >
    <AppText
      variant={size > 40 ? "heading" : "secondaryStrong"}
      color="onPrimary"
      allowFontScaling={false}
    >
      {getInitials(name)}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});

export default Avatar;
