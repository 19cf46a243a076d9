import { Pressable, StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE } from "../../constant/theme";

/** The base of every control: a role, a minimum touch target and a pressed state. */
const Touchable = ({ role = "button", label, disabled, style, ...props }) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});

export default Touchable;
