import { StyleSheet, View } from "react-native";

import { ENTRY_KINDS } from "../../constant/personalEntries";
import { SPACING } from "../../constant/theme";
import { useLocale } from "../../hooks/useLocale";
import AppDialog from "../common/AppDialog";
import Button from "../common/Button";
import IconCircle from "../common/IconCircle";
import ListRow from "../common/ListRow";

const EntryKindDialog = ({ onChoose, onCancel }) => {
  const { t } = useLocale();
  return (
    <AppDialog title={t("personalRecord.chooseKind")} onDismiss={onCancel}>
      <View style={styles.rows}>
        {Object.entries(ENTRY_KINDS).map(([kind, { icon, color }]) => (
          <ListRow
            key={kind}
            title={t(`personalRecord.kinds.${kind}.singular`)}
            leading={<IconCircle icon={icon} color={color} />}
            hasChevron={false}
            onPress={() => onChoose(kind)}
          />
        ))}
      </View>
      <Button variant="outlined" title={t("common.cancel")} onPress={onCancel} />
    </AppDialog>
  );
};

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACING.lg },
});

export default EntryKindDialog;
