import { useNavigation } from "@react-navigation/native";

import { ROUTES } from "../../constant/routes";
import { useLocale } from "../../hooks/useLocale";
import IconCircle from "../common/IconCircle";
import ListRow from "../common/ListRow";

const SummaryShortcut = ({ profileId }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <ListRow
      title={t("summary.title")}
      subtitle={t("summary.shortcut")}
      leading={<IconCircle icon="clipboard-account-outline" />}
      onPress={() => navigation.navigate(ROUTES.healthSummary, { profileId })}
    />
  );
};

export default SummaryShortcut;
