import { StyleSheet, View } from "react-native";

import { RADIUS } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import ListRow from "./ListRow";

/** The whole row is the switch, which makes a larger target than the native control. */
const SwitchRow = ({ isOn, onChange, ...rowProps }) => {
  const colors = useColors();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      hasChevron={false}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          style={[
            styles.track,
            isOn && styles.trackOn,
            { backgroundColor: isOn ? colors.primary : colors.outline },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
        </View>
      }
      {...rowProps}
    />
  );
};

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill },
  trackOn: { alignItems: "flex-end" },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
});

export default SwitchRow;
