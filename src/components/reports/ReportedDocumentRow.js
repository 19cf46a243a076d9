import { useLocale } from "../../hooks/useLocale";
import { formatSnapshotDate } from "../../utils/reports";
import { joinParts } from "../../utils/text";
import ListRow from "../common/ListRow";
import DocumentTypeIcon from "../documents/DocumentTypeIcon";

/** The document that a report concerns, from the report's `documentSnapshot`. */
const ReportedDocumentRow = ({ snapshot, ...rowProps }) => {
  const locale = useLocale();
  return (
    <ListRow
      title={snapshot.title}
      subtitle={joinParts(formatSnapshotDate(snapshot, locale), snapshot.facilityName)}
      leading={<DocumentTypeIcon type={snapshot.type} />}
      {...rowProps}
    />
  );
};

export default ReportedDocumentRow;
