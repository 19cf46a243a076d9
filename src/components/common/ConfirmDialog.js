import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constant/theme";
import { useLocale } from "../../hooks/useLocale";
import AppDialog from "./AppDialog";
import AppText from "./AppText";
import Button from "./Button";

/** Confirms a destructive step. */
const ConfirmDialog = ({
  isVisible,
  title,
  text,
  confirmTitle,
  cancelTitle,
  onConfirm,
  onCancel,
  children,
}) => {
  const { t } = useLocale();
  if (!isVisible) return null;
  return (
    <AppDialog title={title} onDismiss={onCancel}>
      <AppText color="secondaryText">{text}</AppText>
      {children}
      <View style={styles.actions}>
        <Button variant="danger" title={confirmTitle} onPress={onConfirm} />
        <Button variant="outlined" title={cancelTitle ?? t("common.cancel")} onPress={onCancel} />
      </View>
    </AppDialog>
  );
};

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
});

export default ConfirmDialog;
