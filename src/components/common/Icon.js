import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons";

import { useColors } from "../../hooks/useColors";

/** Decorative: the control or text beside it carries the meaning. */
const Icon = ({ name, color = "secondaryText", size = 24 }) => (
  <MaterialDesignIcons aria-hidden name={name} size={size} color={useColors()[color]} />
);

export default Icon;
