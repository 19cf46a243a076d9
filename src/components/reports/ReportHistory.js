import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import { useLocale } from "../../hooks/useLocale";
import { buildHistorySteps } from "../../utils/reports";
import AppText from "../common/AppText";
import Card from "../common/Card";
import IconCircle from "../common/IconCircle";

const ReportHistory = ({ report }) => {
  const steps = buildHistorySteps(report, useLocale());
  const lineColor = useColors().divider;

  return (
    <Card style={styles.card}>
      {steps.map(({ icon, tone, title, subtitle, message }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View accessible key={index} style={styles.step}>
            <View style={styles.marker}>
              <IconCircle icon={icon} color={tone} size={32} />
              {!isLast && <View style={[styles.line, { backgroundColor: lineColor }]} />}
            </View>
            <View style={[styles.text, !isLast && styles.spacedText]}>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="secondary" color="secondaryText">
                {subtitle}
              </AppText>
              {message ? <AppText style={styles.message}>{message}</AppText> : null}
            </View>
          </View>
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  step: { flexDirection: "row", gap: SPACING.md },
  marker: { alignItems: "center", gap: SPACING.xs },
  line: { flex: 1, width: 2 },
  text: { flex: 1 },
  spacedText: { paddingBottom: SPACING.lg },
  message: { marginTop: SPACING.xs },
});

export default ReportHistory;
