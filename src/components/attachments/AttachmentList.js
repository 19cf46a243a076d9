import { useLocale } from "../../hooks/useLocale";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import AttachmentRow from "./AttachmentRow";

const AttachmentList = ({ document }) => {
  const { t } = useLocale();

  if (document.attachments.length === 0) return null;
  return (
    <Section title={t("attachments.title")}>
      <RowGroup>
        {document.attachments.map((attachment) => (
          <AttachmentRow key={attachment.id} document={document} attachment={attachment} />
        ))}
      </RowGroup>
    </Section>
  );
};

export default AttachmentList;
