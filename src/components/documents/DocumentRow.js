import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { ROUTES } from "../../constant/routes";
import { SPACING } from "../../constant/theme";
import { useLayout } from "../../hooks/useLayout";
import { useLocale } from "../../hooks/useLocale";
import { getIssuerText } from "../../utils/documentText";
import AppText from "../common/AppText";
import Card from "../common/Card";
import WrapRow from "../common/WrapRow";
import DocumentBadges from "./DocumentBadges";
import DocumentTypeIcon from "./DocumentTypeIcon";

/** A card that opens the document. */
const DocumentRow = ({ document }) => {
  const navigation = useNavigation();
  const { formatIssueDate } = useLocale();
  const { hasLargeText } = useLayout();
  const issuerText = getIssuerText(document);

  const handlePress = () =>
    navigation.push(ROUTES.document, { profileId: document.profileId, documentId: document.id });

  return (
    <Card onPress={handlePress} style={styles.row}>
      {!hasLargeText && <DocumentTypeIcon type={document.type} />}
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          numberOfLines={3}
          style={document.status === "cancelled" && styles.cancelled}
        >
          {document.title}
        </AppText>
        {issuerText !== "" && (
          <AppText variant="secondary" color="secondaryText">
            {issuerText}
          </AppText>
        )}
        <WrapRow isSpread style={styles.footer}>
          <AppText variant="secondary" color="secondaryText">
            {formatIssueDate(document)}
          </AppText>
          <DocumentBadges document={document} showsMarkers />
        </WrapRow>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingVertical: SPACING.md },
  text: { flex: 1 },
  cancelled: { textDecorationLine: "line-through" },
  footer: { marginTop: 6 },
});

export default memo(DocumentRow);
