import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { SPACING } from "../../constant/theme";
import { useLayout } from "../../hooks/useLayout";
import { useLocale } from "../../hooks/useLocale";
import { useServices } from "../../hooks/useServices";
import { offerNotificationPermission } from "../../store/notifications/notificationPermission";
import {
  permissionOffered,
  selectWasPermissionOffered,
} from "../../store/notifications/notificationsSlice";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";

/** Explains the permission before the system asks for it. Shown until the user answers. */
const PermissionCard = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { push } = useServices();
  const { isCompact } = useLayout();
  const wasOffered = useSelector(selectWasPermissionOffered);
  const [canRequest, setCanRequest] = useState(false);

  useEffect(() => {
    push.canRequestPermission().then(setCanRequest);
  }, [push]);

  if (wasOffered || !canRequest) return null;
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{t("notifications.permission.title")}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {t("notifications.permission.body")}
        </AppText>
      </View>
      <View style={[styles.actions, !isCompact && styles.row]}>
        <Button
          icon="bell-ring-outline"
          title={t("notifications.permission.accept")}
          onPress={() => dispatch(offerNotificationPermission())}
          style={styles.button}
        />
        <Button
          variant="outlined"
          title={t("notifications.permission.decline")}
          onPress={() => dispatch(permissionOffered())}
          style={styles.button}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  text: { gap: 2 },
  actions: { gap: SPACING.sm },
  row: { flexDirection: "row" },
  button: { flexGrow: 1 },
});

export default PermissionCard;
