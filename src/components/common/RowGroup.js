import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "../../hooks/useColors";
import Card from "./Card";

/** A card of rows with dividers between them. */
const RowGroup = ({ children, ...props }) => {
  const borderColor = useColors().divider;
  return (
    <Card isPadded={false} {...props}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && [styles.divided, { borderColor }]}>
          {row}
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  divided: { borderTopWidth: 1 },
});

export default RowGroup;
