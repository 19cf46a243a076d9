import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";

import { useLocale } from "../../hooks/useLocale";
import { selectReviewCount } from "../../store/userRecords/userRecordSelectors";
import IconCircle from "../common/IconCircle";
import IconText from "../common/IconText";
import ListRow from "../common/ListRow";

/** A row of Home that opens `route`, and says how many of its records need review. */
const RecordsShortcut = ({ profileId, recordKind, route, icon, color, ...rowProps }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const count = useSelector((state) => selectReviewCount(state, profileId, recordKind));
  return (
    <ListRow
      leading={<IconCircle icon={icon} color={color} />}
      onPress={() => navigation.navigate(route, { profileId })}
      {...rowProps}
    >
      {count > 0 && (
        <IconText icon="alert-outline" color="warning" text={t("notes.reviewCount", { count })} />
      )}
    </ListRow>
  );
};

export default RecordsShortcut;
