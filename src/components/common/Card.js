import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import Touchable from "./Touchable";

/** With `onPress`, the whole card is a button. */
const Card = ({ isPadded = true, style, ...props }) => {
  const colors = useColors();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.divider },
        isPadded && styles.padded,
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: "hidden" },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});

export default Card;
