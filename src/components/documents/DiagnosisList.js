import { useNavigation } from "@react-navigation/native";

import { ROUTES } from "../../constant/routes";
import { useLocale } from "../../hooks/useLocale";
import { getDiagnoses } from "../../utils/documentText";
import IconCircle from "../common/IconCircle";
import ListRow from "../common/ListRow";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import { joinParts } from "../../utils/text";

/** Each diagnosis opens the library at its code, or at its name if it has no code. */
const DiagnosisList = ({ document }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const diagnoses = getDiagnoses(document);

  if (diagnoses.length === 0) return null;
  return (
    <Section title={t("documents.diagnoses")}>
      <RowGroup>
        {diagnoses.map(({ code, name }, index) => (
          <ListRow
            key={index}
            title={name || code}
            subtitle={joinParts(name && code, t("documents.readInLibrary"))}
            leading={<IconCircle icon="book-open-page-variant-outline" />}
            onPress={() => navigation.push(ROUTES.library, { query: code || name })}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default DiagnosisList;
