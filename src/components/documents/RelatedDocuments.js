import { useSelector } from "react-redux";

import { useLocale } from "../../hooks/useLocale";
import { selectRelatedDocuments } from "../../store/documents/documentSelectors";
import Section from "../common/Section";
import DocumentRow from "./DocumentRow";

const RelatedDocuments = ({ document }) => {
  const { t } = useLocale();
  const documents = useSelector((state) => selectRelatedDocuments(state, document));

  if (documents.length === 0) return null;
  return (
    <Section title={t("documents.related")}>
      {documents.map((related) => (
        <DocumentRow key={related.id} document={related} />
      ))}
    </Section>
  );
};

export default RelatedDocuments;
