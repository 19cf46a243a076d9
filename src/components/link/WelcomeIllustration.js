import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constant/theme";
import { useLocale } from "../../hooks/useLocale";
import { describeStatus } from "../../utils/documentText";
import Card from "../common/Card";
import Icon from "../common/Icon";
import ListRow from "../common/ListRow";
import StatusBadge from "../common/StatusBadge";
import DocumentTypeIcon from "../documents/DocumentTypeIcon";

const EXAMPLES = [
  { type: "labResult", status: "final", rotation: "-3deg" },
  { type: "prescription", status: "active", rotation: "2deg" },
  { type: "vaccination", rotation: "-1.5deg" },
];

const WelcomeIllustration = () => {
  const { t } = useLocale();
  return (
    <View aria-hidden style={styles.stack}>
      {EXAMPLES.map(({ type, status, rotation }) => (
        <Card key={type} isPadded={false} style={{ transform: [{ rotate: rotation }] }}>
          <ListRow
            title={t(`link.welcome.examples.${type}.title`)}
            subtitle={t(`link.welcome.examples.${type}.subtitle`)}
            leading={<DocumentTypeIcon type={type} />}
            trailing={
              status ? (
                <StatusBadge {...describeStatus(status, t)} />
              ) : (
                <Icon name="qrcode" color="text" size={30} />
              )
            }
          />
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  stack: { paddingVertical: SPACING.md },
});

export default WelcomeIllustration;
