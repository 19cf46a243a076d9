import { StyleSheet } from "react-native";

import Chip from "../common/Chip";
import InputFrame from "../common/InputFrame";
import WrapRow from "../common/WrapRow";

/** `options` is a list of `{ value, title, icon }`. */
const ChoiceField = ({ label, options, value, onChange }) => (
  <InputFrame label={label}>
    <WrapRow role="radiogroup" aria-label={label} style={styles.options}>
      {options.map((option) => (
        <Chip
          key={option.value}
          title={option.title}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </WrapRow>
  </InputFrame>
);

const styles = StyleSheet.create({
  options: { rowGap: 0 },
});

export default ChoiceField;
