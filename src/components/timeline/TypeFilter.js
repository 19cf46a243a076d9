import { useSelector } from "react-redux";

import { DOCUMENT_TYPES } from "../../constant/documentTypes";
import { useLocale } from "../../hooks/useLocale";
import { selectDocumentsByType } from "../../store/documents/documentSelectors";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";

/** Offers the types that the record has. `type` is null for all of them. */
const TypeFilter = ({ profileId, type, onChange }) => {
  const { t } = useLocale();
  const documentsByType = useSelector((state) => selectDocumentsByType(state, profileId));
  const types = Object.keys(DOCUMENT_TYPES).filter(
    (name) => documentsByType[name] || name === type,
  );

  if (types.length === 0) return null;
  return (
    <ChipRow label={t("timeline.types")}>
      <Chip title={t("timeline.allTypes")} isSelected={!type} onPress={() => onChange(null)} />
      {types.map((name) => (
        <Chip
          key={name}
          title={t(`documents.types.${name}.plural`)}
          icon={DOCUMENT_TYPES[name].icon}
          isSelected={name === type}
          onPress={() => onChange(name)}
        />
      ))}
    </ChipRow>
  );
};

export default TypeFilter;
