import { useSelector } from "react-redux";

import { useLocale } from "../../hooks/useLocale";
import { selectRecordStatus } from "../../store/userRecords/userRecordSelectors";
import StatusBadge from "../common/StatusBadge";
import WrapRow from "../common/WrapRow";

const BADGES = {
  pending: { tone: "neutral", icon: "cloud-upload-outline" },
  rejected: { tone: "danger", icon: "cloud-alert-outline" },
  twoVersions: { tone: "warning", icon: "call-split" },
  kept: { tone: "warning", icon: "delete-restore" },
};

/** Renders nothing for a synced record. */
const RecordStatusBadge = ({ record, style }) => {
  const { t } = useLocale();
  const status = useSelector((state) => selectRecordStatus(state, record));
  if (!status) return null;
  return (
    <WrapRow style={style}>
      <StatusBadge label={t(`notes.status.${status}`)} {...BADGES[status]} />
    </WrapRow>
  );
};

export default RecordStatusBadge;
