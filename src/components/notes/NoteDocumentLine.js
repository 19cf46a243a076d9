import { useSelector } from "react-redux";

import { getDocumentType } from "../../constant/documentTypes";
import { useDocument } from "../../hooks/useDocument";
import { useLocale } from "../../hooks/useLocale";
import { useProfile } from "../../hooks/useProfile";
import { selectIsRecordDownloaded } from "../../store/documents/documentSelectors";
import { joinParts } from "../../utils/text";
import IconText from "../common/IconText";

/** Names the document that a note is about, or says why it is not on the phone. */
const NoteDocumentLine = ({ profileId, documentId }) => {
  const { t, formatIssueDate } = useLocale();
  const profile = useProfile(profileId);
  const document = useDocument(profileId, documentId);
  const isDownloaded = useSelector((state) => selectIsRecordDownloaded(state, profileId));

  if (!document) {
    const key = profile && !isDownloaded ? "documentNotDownloaded" : "documentUnavailable";
    return <IconText icon="file-hidden" text={t(`notes.${key}`)} />;
  }
  const { icon, color } = getDocumentType(document.type);
  return (
    <IconText
      icon={icon}
      color={color}
      text={joinParts(document.title, formatIssueDate(document))}
    />
  );
};

export default NoteDocumentLine;
