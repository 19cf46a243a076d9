import { getDocumentType } from "../../constant/documentTypes";
import IconCircle from "../common/IconCircle";

const DocumentTypeIcon = ({ type, size }) => {
  const { icon, color } = getDocumentType(type);
  return <IconCircle icon={icon} color={color} size={size} />;
};

export default DocumentTypeIcon;
