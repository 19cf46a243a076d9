import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { DOCUMENT_TYPES } from "../../constant/documentTypes";
import { ROUTES } from "../../constant/routes";
import { SPACING } from "../../constant/theme";
import { useLayout } from "../../hooks/useLayout";
import { useLocale } from "../../hooks/useLocale";
import {
  selectDocumentsByType,
  selectIsRecordDownloaded,
} from "../../store/documents/documentSelectors";
import AppText from "../common/AppText";
import Card from "../common/Card";
import DocumentTypeIcon from "../documents/DocumentTypeIcon";

const MAX_COLUMN_COUNT = 3;
const TILE_PADDING = 10;
const LABEL_FONT_SIZE = 13;
// A longer count would touch the icon at heading size.
const MAX_LARGE_COUNT = 999;
const MAX_LABEL_SCALE = 1.6;
// The width of the longest word of any label, in either language, at LABEL_FONT_SIZE.
const LONGEST_WORD_WIDTH = 90;

const getColumnCount = ({ width, fontScale }) => {
  const minTileWidth = LONGEST_WORD_WIDTH * Math.min(fontScale, MAX_LABEL_SCALE) + 2 * TILE_PADDING;
  const fittingCount = Math.floor(
    (width - 2 * SPACING.lg + SPACING.sm) / (minTileWidth + SPACING.sm),
  );
  return Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount));
};

const CategoryGrid = ({ profileId }) => {
  const { t, formatNumber } = useLocale();
  const navigation = useNavigation();
  const columnCount = getColumnCount(useLayout());
  const documentsByType = useSelector((state) => selectDocumentsByType(state, profileId));
  const isDownloaded = useSelector((state) => selectIsRecordDownloaded(state, profileId));

  return (
    <View style={styles.grid}>
      {Object.keys(DOCUMENT_TYPES).map((type) => {
        const label = t(`documents.types.${type}.plural`);
        const count = documentsByType[type]?.length ?? 0;
        return (
          <View
            key={type}
            testID="category-cell"
            style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
          >
            <Card
              label={
                isDownloaded
                  ? t("home.tile", { label, count })
                  : t("home.tileNotDownloaded", { label })
              }
              onPress={() => navigation.push(ROUTES.documentList, { profileId, type })}
              style={styles.tile}
            >
              <View style={styles.top}>
                <DocumentTypeIcon type={type} />
                <AppText
                  variant={count > MAX_LARGE_COUNT ? "secondaryStrong" : "heading"}
                  color={isDownloaded && count > 0 ? "text" : "secondaryText"}
                >
                  {isDownloaded ? formatNumber(count) : "–"}
                </AppText>
              </View>
              <AppText
                variant="secondaryStrong"
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={styles.label}
              >
                {label}
              </AppText>
            </Card>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
  cell: { flexGrow: 1, padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    minHeight: 98,
    justifyContent: "space-between",
    gap: SPACING.sm,
    padding: TILE_PADDING,
  },
  top: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  label: { fontSize: LABEL_FONT_SIZE, lineHeight: 17 },
});

export default CategoryGrid;
