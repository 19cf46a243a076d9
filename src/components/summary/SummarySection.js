import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { SUMMARY_SECTIONS } from "../../constant/summarySections";
import { SPACING } from "../../constant/theme";
import { useLayout } from "../../hooks/useLayout";
import AppText from "../common/AppText";
import Card from "../common/Card";
import CollapsibleRowGroup from "../common/CollapsibleRowGroup";
import IconCircle from "../common/IconCircle";
import SummaryRow from "./SummaryRow";

// A doctor has to see these groups whole; the others start collapsed.
const EXPANDED_GROUPS = ["current", "conflicting", "recent"];
const INITIAL_ROW_COUNT = 6;

const SummarySection = ({ profileId, section }) => {
  const { name, title, note, emptyText, groups } = section;
  const { icon, color } = SUMMARY_SECTIONS[name];
  const { hasLargeText } = useLayout();

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        {!hasLargeText && <IconCircle icon={icon} color={color} size={32} />}
        <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {groups.length === 0 && (
        <Card>
          <AppText color="secondaryText">{emptyText}</AppText>
        </Card>
      )}
      {groups.map((group) => (
        <Fragment key={group.name}>
          {group.title !== "" && (
            <AppText
              role="heading"
              aria-level={3}
              variant="secondaryStrong"
              color="secondaryText"
              style={styles.caption}
            >
              {group.title}
            </AppText>
          )}
          <CollapsibleRowGroup
            items={group.rows}
            initialCount={EXPANDED_GROUPS.includes(group.name) ? Infinity : INITIAL_ROW_COUNT}
            renderItem={(row, index) => <SummaryRow key={index} profileId={profileId} row={row} />}
          />
        </Fragment>
      ))}
      {note !== "" && (
        <AppText variant="secondary" color="secondaryText" style={styles.caption}>
          {note}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingTop: SPACING.sm },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  title: { flex: 1 },
  caption: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
});

export default SummarySection;
