import { useNavigation } from "@react-navigation/native";

import { ROUTES } from "../../constant/routes";
import { useDocumentReport } from "../../hooks/useDocumentReport";
import { useLocale } from "../../hooks/useLocale";
import { describeReportStatus, isOpenReport } from "../../utils/reports";
import IconCircle from "../common/IconCircle";
import ListRow from "../common/ListRow";
import Notice from "../common/Notice";
import RowGroup from "../common/RowGroup";

/** On a document's screen: what is known of the reports about it. */
const ReportNotice = ({ document }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { report, isOpen, isConfirmed } = useDocumentReport(document);
  const status = report && describeReportStatus(report.status, t);
  const isOpenByOther = isOpen && !(report && isOpenReport(report));

  return (
    <>
      {isConfirmed && <Notice tone="danger" icon="flag" text={t("reports.notice.confirmed")} />}
      {isOpenByOther && (
        <Notice tone="warning" icon="flag-outline" text={t("reports.notice.openByOther")} />
      )}
      {report && (
        <RowGroup>
          <ListRow
            title={status.headline}
            subtitle={t("reports.notice.viewHistory")}
            leading={<IconCircle icon={status.icon} color={status.tone} />}
            onPress={() => navigation.push(ROUTES.report, { reportId: report.id })}
          />
        </RowGroup>
      )}
    </>
  );
};

export default ReportNotice;
