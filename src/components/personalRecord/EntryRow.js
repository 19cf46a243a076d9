import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { ENTRY_KINDS } from "../../constant/personalEntries";
import { ROUTES } from "../../constant/routes";
import { SPACING } from "../../constant/theme";
import { useLayout } from "../../hooks/useLayout";
import { useLocale } from "../../hooks/useLocale";
import { describeEntry, formatRecordedAt } from "../../utils/entryText";
import { getMeasurementPreset } from "../../utils/measurements";
import AppText from "../common/AppText";
import IconCircle from "../common/IconCircle";
import ListRow from "../common/ListRow";
import RecordStatusBadge from "../userRecords/RecordStatusBadge";
import CallButton from "./CallButton";
import Reading from "./Reading";

const MAX_TRAILING_LENGTH = 14;

/** A row that opens the entry. */
const EntryRow = ({ entry }) => {
  const locale = useLocale();
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const { title, detail } = describeEntry(entry, locale);
  const { icon, color } = ENTRY_KINDS[entry.kind];
  const isMeasurement = entry.kind === "measurement";
  const isContact = entry.kind === "emergencyContact";
  const isReadingTrailing = !isCompact && detail.length <= MAX_TRAILING_LENGTH;

  const handlePress = () =>
    navigation.push(ROUTES.entryForm, { profileId: entry.profileId, entryId: entry.id });

  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <ListRow
          title={title}
          subtitle={isMeasurement ? formatRecordedAt(entry, locale) : detail}
          leading={<IconCircle icon={getMeasurementPreset(entry)?.icon ?? icon} color={color} />}
          trailing={isMeasurement && isReadingTrailing && <Reading entry={entry} />}
          hasChevron={!isContact}
          onPress={handlePress}
        >
          {isMeasurement && !isReadingTrailing && <AppText variant="bodyStrong">{detail}</AppText>}
          <RecordStatusBadge record={entry} style={styles.badge} />
        </ListRow>
      </View>
      {isContact && <CallButton contact={entry} style={styles.callButton} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  main: { flex: 1 },
  badge: { marginTop: SPACING.xs },
  callButton: { width: 56 },
});

export default memo(EntryRow);
