import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import { useLocale } from "../../hooks/useLocale";
import Card from "./Card";

const SkeletonList = ({ rowCount = 5 }) => {
  const { t } = useLocale();
  const fill = { backgroundColor: useColors().neutralTint };
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={[styles.circle, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.longLine, fill]} />
            <View style={[styles.line, fill]} />
          </View>
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center" },
  circle: { width: 40, height: 40, borderRadius: RADIUS.pill },
  lines: { flex: 1, gap: SPACING.sm },
  line: { width: "45%", height: 12, borderRadius: RADIUS.pill },
  longLine: { width: "75%" },
});

export default SkeletonList;
