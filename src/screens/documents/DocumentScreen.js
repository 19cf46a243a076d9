import AttachmentList from "../../components/attachments/AttachmentList";
import DetailRow from "../../components/common/DetailRow";
import Notice from "../../components/common/Notice";
import ParagraphGroup from "../../components/common/ParagraphGroup";
import RowGroup from "../../components/common/RowGroup";
import ScreenLayout from "../../components/common/ScreenLayout";
import Section from "../../components/common/Section";
import ActivityList from "../../components/documents/ActivityList";
import AnalyteList from "../../components/documents/AnalyteList";
import CertificateCard from "../../components/documents/CertificateCard";
import DiagnosisList from "../../components/documents/DiagnosisList";
import DocumentActions from "../../components/documents/DocumentActions";
import DocumentHeading from "../../components/documents/DocumentHeading";
import DocumentNumber from "../../components/documents/DocumentNumber";
import MedicineList from "../../components/documents/MedicineList";
import MissingDocumentView from "../../components/documents/MissingDocumentView";
import RelatedDocuments from "../../components/documents/RelatedDocuments";
import DocumentNotes from "../../components/notes/DocumentNotes";
import ReportNotice from "../../components/reports/ReportNotice";
import ShareDocumentButton from "../../components/sharing/ShareDocumentButton";
import { getDocumentType } from "../../constant/documentTypes";
import { useDocument } from "../../hooks/useDocument";
import { useLocale } from "../../hooks/useLocale";
import { useProfile } from "../../hooks/useProfile";
import { describeFields } from "../../utils/documentText";

// A pharmacy or a clinic desk asks for the number of these first.
const NUMBER_FIRST_TYPES = ["prescription", "referral"];

const DocumentScreen = ({ route }) => {
  const { profileId, documentId } = route.params;
  const locale = useLocale();
  const { t, formatLongDate } = locale;
  const profile = useProfile(profileId);
  const document = useDocument(profileId, documentId);
  const layoutProps = {
    title: t(`documents.types.${getDocumentType(document?.type).name}.singular`),
    subtitle: profile?.displayName,
    showsRecord: true,
  };

  if (!document) {
    return (
      <ScreenLayout {...layoutProps}>
        <MissingDocumentView profileId={profileId} />
      </ScreenLayout>
    );
  }

  const { analytes, items, activities, certificateQr } = document.payload;
  const { paragraphs, details } = describeFields(document, locale);
  const isNumberFirst = NUMBER_FIRST_TYPES.includes(document.type);
  return (
    <ScreenLayout
      {...layoutProps}
      headerAction={<ShareDocumentButton document={document} />}
      footer={<DocumentActions document={document} />}
      hasSecondaryFooter
    >
      <DocumentHeading document={document} />
      {document.status === "cancelled" && (
        <Notice tone="danger" icon="cancel" text={t("documents.cancelledNotice")} />
      )}
      <ReportNotice document={document} />
      {isNumberFirst && <DocumentNumber document={document} />}
      {certificateQr ? <CertificateCard document={document} /> : null}
      {analytes && <AnalyteList document={document} />}
      {items?.length > 0 && <MedicineList items={items} />}
      {activities?.length > 0 && <ActivityList activities={activities} />}
      {paragraphs.length > 0 && <ParagraphGroup paragraphs={paragraphs} />}
      <DiagnosisList document={document} />
      <AttachmentList document={document} />
      <Section title={t("documents.details")}>
        {!isNumberFirst && <DocumentNumber document={document} />}
        <RowGroup>
          <DetailRow label={t("documents.fields.patient")} value={profile.displayName} />
          <DetailRow
            label={t("documents.fields.birthDate")}
            value={formatLongDate(profile.birthDate)}
          />
          {details.map((detail, index) => (
            <DetailRow key={index} {...detail} />
          ))}
        </RowGroup>
      </Section>
      <DocumentNotes document={document} />
      <RelatedDocuments document={document} />
    </ScreenLayout>
  );
};

export default DocumentScreen;
