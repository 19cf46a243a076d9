import { StyleSheet } from "react-native";

import AppText from "../common/AppText";

const MAX_EMPHASIZED_LENGTH = 12;

const AnalyteValue = ({ valueText, unit, variant = "title" }) => (
  <AppText
    variant={valueText.length > MAX_EMPHASIZED_LENGTH ? "body" : variant}
    style={styles.value}
  >
    {valueText}
    {unit ? <AppText variant="secondary" color="secondaryText">{` ${unit}`}</AppText> : null}
  </AppText>
);

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
});

export default AnalyteValue;
