import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constant/theme";
import { useLayout } from "../../hooks/useLayout";
import { useLocale } from "../../hooks/useLocale";
import AppText from "../common/AppText";
import Card from "../common/Card";
import DocumentBadges from "./DocumentBadges";
import DocumentTypeIcon from "./DocumentTypeIcon";

const DocumentHeading = ({ document }) => {
  const { formatIssueDateTime } = useLocale();
  const { isCompact } = useLayout();
  return (
    <Card style={styles.card}>
      {!isCompact && <DocumentTypeIcon type={document.type} size={48} />}
      <View style={styles.text}>
        <AppText role="heading" aria-level={2} variant="heading" selectable>
          {document.title}
        </AppText>
        <View style={styles.subtitle}>
          <AppText variant="secondary" color="secondaryText">
            {formatIssueDateTime(document)}
          </AppText>
          {document.facilityName ? (
            <AppText variant="secondary" color="secondaryText">
              {document.facilityName}
            </AppText>
          ) : null}
        </View>
        <DocumentBadges document={document} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  text: { flex: 1, gap: 2 },
  subtitle: { marginBottom: SPACING.sm },
});

export default DocumentHeading;
