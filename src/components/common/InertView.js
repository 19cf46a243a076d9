import { View } from "react-native";

/** While `isInert`, keeps its content from screen readers and keyboard focus. */
const InertView = ({ isInert, ...props }) => (
  // Never flattened, because unflattening would recreate the native views inside it.
  <View aria-hidden={isInert} inert={isInert} collapsable={false} {...props} />
);

export default InertView;
