import { StyleSheet, View } from "react-native";

import { RADIUS } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";

const HEIGHT = 8;

const ProgressBar = ({ label, fraction }) => {
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.infoTint }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { height: HEIGHT, minWidth: HEIGHT, borderRadius: RADIUS.pill },
});

export default ProgressBar;
