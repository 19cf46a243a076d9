import { useState } from "react";
import { useSelector } from "react-redux";

import ScreenLayout from "../../components/common/ScreenLayout";
import MissingDocumentView from "../../components/documents/MissingDocumentView";
import ReportForm from "../../components/reports/ReportForm";
import { useDocument } from "../../hooks/useDocument";
import { useLocale } from "../../hooks/useLocale";
import { selectDraft } from "../../store/reports/reportSelectors";
import { createDocumentSnapshot } from "../../utils/reports";

const ReportFormScreen = ({ route }) => {
  const { profileId, documentId } = route.params;
  const { t } = useLocale();
  const document = useDocument(profileId, documentId);
  const draft = useSelector((state) => selectDraft(state, profileId, documentId));
  // Taken once, so that the form stays on screen if the document is deleted while it is open.
  const [documentSnapshot] = useState(() =>
    document ? createDocumentSnapshot(document) : draft?.documentSnapshot,
  );

  if (!documentSnapshot) {
    return (
      <ScreenLayout title={t("reports.action")}>
        <MissingDocumentView profileId={profileId} />
      </ScreenLayout>
    );
  }
  return (
    <ReportForm profileId={profileId} documentId={documentId} documentSnapshot={documentSnapshot} />
  );
};

export default ReportFormScreen;
