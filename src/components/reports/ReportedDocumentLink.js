import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";

import { ROUTES } from "../../constant/routes";
import { useLocale } from "../../hooks/useLocale";
import { selectIsDocumentRemoved } from "../../store/reports/reportSelectors";
import IconText from "../common/IconText";
import RowGroup from "../common/RowGroup";
import ReportedDocumentRow from "./ReportedDocumentRow";

/** Opens the report's document, or says that it has left the record. */
const ReportedDocumentLink = ({ report: { profileId, documentId, documentSnapshot } }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isRemoved = useSelector((state) => selectIsDocumentRemoved(state, profileId, documentId));

  const handlePress = () => navigation.push(ROUTES.document, { profileId, documentId });

  return (
    <RowGroup>
      <ReportedDocumentRow
        snapshot={documentSnapshot}
        onPress={isRemoved ? undefined : handlePress}
      >
        {isRemoved && <IconText icon="file-remove-outline" text={t("reports.documentRemoved")} />}
      </ReportedDocumentRow>
    </RowGroup>
  );
};

export default ReportedDocumentLink;
