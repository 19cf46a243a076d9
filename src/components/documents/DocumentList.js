import { StyleSheet } from "react-native";

import { SPACING } from "../../constant/theme";
import CardList from "../common/CardList";
import DocumentRow from "./DocumentRow";

const renderCard = (document) => <DocumentRow document={document} />;

/** Other props go to CardList. */
const DocumentList = ({ documents, ...props }) => (
  <CardList items={documents} renderCard={renderCard} headerStyle={styles.header} {...props} />
);

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});

export default DocumentList;
