import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { ROUTES } from "../../constant/routes";
import AppText from "../common/AppText";
import IconText from "../common/IconText";
import ListRow from "../common/ListRow";
import StatusBadge from "../common/StatusBadge";
import WrapRow from "../common/WrapRow";

/** A row that comes from a document opens it. */
const SummaryRow = ({ profileId, row }) => {
  const { title, detail, badges, sources, documentId, isSelfEntered } = row;
  const navigation = useNavigation();
  const handleOpen = () => navigation.push(ROUTES.document, { profileId, documentId });

  return (
    <ListRow accessible title={title} {...(documentId && { onPress: handleOpen })}>
      <WrapRow>
        {detail ? <AppText style={styles.detail}>{detail}</AppText> : null}
        {badges.map((badge) => (
          <StatusBadge key={badge.label} {...badge} />
        ))}
      </WrapRow>
      {sources.map((text, index) =>
        isSelfEntered ? (
          <IconText key={index} icon="account-edit-outline" color="info" text={text} />
        ) : (
          <AppText key={index} variant="secondary" color="secondaryText">
            {text}
          </AppText>
        ),
      )}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  detail: { maxWidth: "100%" },
});

export default SummaryRow;
