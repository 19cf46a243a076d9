import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constant/theme";
import AddNoteButton from "../notes/AddNoteButton";
import ReportButton from "../reports/ReportButton";

/** Side by side if both fit, and otherwise stacked. */
const DocumentActions = ({ document }) => (
  <View style={styles.row}>
    <AddNoteButton document={document} style={styles.button} />
    <ReportButton document={document} style={styles.button} />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: "100%" },
});

export default DocumentActions;
