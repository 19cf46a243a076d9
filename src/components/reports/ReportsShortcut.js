import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";

import { ROUTES } from "../../constant/routes";
import { useLocale } from "../../hooks/useLocale";
import { selectReports } from "../../store/reports/reportSelectors";
import { isOpenReport } from "../../utils/reports";
import { joinParts } from "../../utils/text";
import IconCircle from "../common/IconCircle";
import ListRow from "../common/ListRow";

const COUNTED_GROUPS = {
  rejected: ({ errorCode }) => Boolean(errorCode),
  open: isOpenReport,
  draft: ({ status, errorCode }) => status === "draft" && !errorCode,
};

const ReportsShortcut = () => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const reports = useSelector(selectReports);
  const countTexts = Object.entries(COUNTED_GROUPS).map(([name, isInGroup]) => {
    const count = reports.filter(isInGroup).length;
    return count > 0 && t(`reports.shortcut.${name}`, { count });
  });
  const hasRejection = reports.some(COUNTED_GROUPS.rejected);

  return (
    <ListRow
      title={t("reports.shortcut.title")}
      subtitle={joinParts(...countTexts) || t("reports.shortcut.subtitle")}
      leading={<IconCircle icon="flag-outline" color={hasRejection ? "danger" : "primary"} />}
      onPress={() => navigation.navigate(ROUTES.reports)}
    />
  );
};

export default ReportsShortcut;
