import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING, TEXT_VARIANTS } from "../../constant/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useColors } from "../../hooks/useColors";
import { useLayout } from "../../hooks/useLayout";
import { useLocale } from "../../hooks/useLocale";
import AppText from "../common/AppText";

/** The title, the dots and the message above a PIN pad. `error` takes the place of `hint`. */
const PinPrompt = ({ title, hint, error, errorDetail, digitCount, dotCount }) => {
  const { t } = useLocale();
  const colors = useColors();
  useAnnouncement(error, { whileLocked: true });
  // Two lines are reserved, so that the pad does not move when a message appears.
  const messageHeight = 2 * TEXT_VARIANTS.secondary.lineHeight * useLayout().fontScale;
  const filledDot = { backgroundColor: colors.primary, borderColor: colors.primary };

  return (
    <View style={styles.prompt}>
      <AppText role="heading" aria-level={1} variant="title" isCentered>
        {title}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={t("lock.digitCount", { count: digitCount })}
        style={styles.dots}
      >
        {Array.from({ length: dotCount }, (_, index) => (
          <View
            key={index}
            style={[styles.dot, index < digitCount ? filledDot : { borderColor: colors.outline }]}
          />
        ))}
      </View>
      <View style={{ minHeight: messageHeight }}>
        <AppText
          role={error ? "alert" : undefined}
          variant="secondary"
          color={error ? "danger" : "secondaryText"}
          isCentered
        >
          {error ?? hint}
        </AppText>
        {errorDetail && (
          <AppText variant="secondaryStrong" color="danger" isCentered>
            {errorDetail}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  prompt: { gap: SPACING.lg, paddingBottom: SPACING.sm },
  dots: { flexDirection: "row", justifyContent: "center", gap: SPACING.lg },
  dot: { width: 16, height: 16, borderRadius: RADIUS.pill, borderWidth: 2 },
});

export default PinPrompt;
