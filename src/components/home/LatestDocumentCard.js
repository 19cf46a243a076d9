import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { getDocumentType } from "../../constant/documentTypes";
import { ROUTES } from "../../constant/routes";
import { RADIUS, SPACING } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import { useDocumentValidity } from "../../hooks/useDocumentValidity";
import { useLocale } from "../../hooks/useLocale";
import { useToday } from "../../hooks/useToday";
import { countMarkers } from "../../utils/analytes";
import { addToCalendarDate, getIssueDate } from "../../utils/dates";
import { getIssuerText } from "../../utils/documentText";
import { joinParts } from "../../utils/text";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import DocumentBadges from "../documents/DocumentBadges";

const NEW_DOCUMENT_DAY_COUNT = 7;

const summarizeDocument = (document, t) => {
  const { analytes } = document.payload;
  const { outOfRangeCount } = countMarkers(analytes);
  return outOfRangeCount > 0
    ? t("analytes.outOfRangeSummary", { outOfRangeCount, totalCount: analytes.length })
    : getIssuerText(document);
};

const LatestDocumentCard = ({ document }) => {
  const { t, formatIssueDate } = useLocale();
  const today = useToday();
  const colors = useColors();
  const navigation = useNavigation();
  const { isVoid } = useDocumentValidity(document);
  const isNew = getIssueDate(document) >= addToCalendarDate(today, -NEW_DOCUMENT_DAY_COUNT, "days");
  const summary = summarizeDocument(document, t);

  const handlePress = () =>
    navigation.push(ROUTES.document, { profileId: document.profileId, documentId: document.id });

  return (
    <Touchable onPress={handlePress}>
      <LinearGradient
        colors={[colors.brand, colors.brandDark]}
        end={{ x: 1, y: 1 }}
        start={{ x: 0, y: 0 }}
        style={styles.card}
      >
        <View style={styles.text}>
          <AppText variant="captionStrong" color="onHeader">
            {joinParts(
              t(isNew ? "home.new" : "home.latest"),
              t(`documents.types.${getDocumentType(document.type).name}.singular`),
              formatIssueDate(document),
            )}
          </AppText>
          <AppText variant="heading" color="onHeader" numberOfLines={3}>
            {document.title}
          </AppText>
          {isVoid && <DocumentBadges document={document} />}
          {!isVoid && summary !== "" && (
            <AppText variant="secondary" color="onHeader">
              {summary}
            </AppText>
          )}
        </View>
        <Icon name="chevron-right" color="onHeader" />
      </LinearGradient>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, gap: 2 },
});

export default LatestDocumentCard;
