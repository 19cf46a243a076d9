import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constant/theme";
import AppText from "./AppText";

/** A heading over its content. `isMinor` gives the small heading of a list group. */
const Section = ({ title, trailing, isMinor, children }) => (
  <View style={styles.section}>
    <View style={[styles.header, isMinor && styles.minorHeader]}>
      <AppText
        role="heading"
        aria-level={2}
        variant={isMinor ? "secondaryStrong" : "heading"}
        color={isMinor ? "secondaryText" : "text"}
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingTop: SPACING.xs },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
  minorHeader: { paddingHorizontal: SPACING.xs },
  title: { maxWidth: "100%" },
});

export default Section;
