import { StyleSheet } from "react-native";

import { useLocale } from "../../hooks/useLocale";
import { getDocumentNumber } from "../../utils/documentText";
import AppText from "../common/AppText";
import Card from "../common/Card";

const MAX_LARGE_LENGTH = 18;

/** Large and spaced, to be read out at a desk. A screen reader spells it character by character. */
const DocumentNumber = ({ document }) => {
  const { t } = useLocale();
  const label = t("documents.fields.documentNumber");
  const number = getDocumentNumber(document);

  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${[...number].join(" ")}`}
      style={styles.card}
    >
      <AppText variant="secondary" color="secondaryText">
        {label}
      </AppText>
      <AppText
        selectable
        variant={number.length > MAX_LARGE_LENGTH ? "bodyStrong" : "title"}
        style={styles.number}
      >
        {number}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 2 },
  number: { letterSpacing: 1.5 },
});

export default DocumentNumber;
