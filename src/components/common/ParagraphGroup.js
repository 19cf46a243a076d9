import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constant/theme";
import AppText from "./AppText";
import RowGroup from "./RowGroup";

/** A card of `{ label, value }` paragraphs. */
const ParagraphGroup = ({ paragraphs }) => (
  <RowGroup>
    {paragraphs.map(({ label, value }) => (
      <View key={label} style={styles.paragraph}>
        <AppText role="heading" aria-level={3} variant="secondaryStrong" color="secondaryText">
          {label}
        </AppText>
        <AppText selectable>{value}</AppText>
      </View>
    ))}
  </RowGroup>
);

const styles = StyleSheet.create({
  paragraph: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
});

export default ParagraphGroup;
