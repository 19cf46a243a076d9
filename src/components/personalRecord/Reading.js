import { StyleSheet, View } from "react-native";

import { useLocale } from "../../hooks/useLocale";
import { formatMeasurementValue, getMeasurementUnit } from "../../utils/measurements";
import AppText from "../common/AppText";

/** A measurement's value over its unit, for the end of a row. */
const Reading = ({ entry }) => {
  const locale = useLocale();
  const unit = getMeasurementUnit(entry, locale);
  return (
    <View style={styles.reading}>
      <AppText variant="heading">{formatMeasurementValue(entry, locale)}</AppText>
      {unit !== "" && (
        <AppText variant="secondary" color="secondaryText">
          {unit}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  reading: { alignItems: "flex-end" },
});

export default Reading;
