import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constant/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import AppText from "./AppText";
import IconText from "./IconText";

/** The label above an input, and its error or hint below. */
const InputFrame = ({ label, hint, error, style, children }) => {
  useAnnouncement(error);
  return (
    <View style={[styles.frame, style]}>
      <AppText variant="secondaryStrong" color="secondaryText" style={styles.text}>
        {label}
      </AppText>
      {children}
      {error ? (
        <View role="alert" style={styles.text}>
          <IconText icon="alert-circle-outline" text={error} color="danger" />
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="secondary" color="secondaryText" style={styles.text}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { gap: 6 },
  text: { paddingHorizontal: SPACING.xs },
});

export default InputFrame;
