import { StatusBar } from "expo-status-bar";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { SPACING } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";

/** A page with no header, which also works outside the navigator. */
const PlainLayout = ({ backdrop, children }) => (
  <SafeAreaView style={[styles.fill, { backgroundColor: useColors().background }]}>
    <StatusBar style="auto" />
    {backdrop}
    <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
  </SafeAreaView>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.xl, paddingVertical: SPACING.lg, gap: SPACING.md },
});

export default PlainLayout;
