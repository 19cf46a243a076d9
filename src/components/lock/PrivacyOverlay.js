import { StyleSheet, View } from "react-native";

import { useColors } from "../../hooks/useColors";
import Logo from "../common/Logo";

/** Covers the record in the app switcher. */
const PrivacyOverlay = () => (
  <View
    testID="privacy-overlay"
    style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor: useColors().background }]}
  >
    <Logo size={96} />
  </View>
);

const styles = StyleSheet.create({
  overlay: { alignItems: "center", justifyContent: "center" },
});

export default PrivacyOverlay;
