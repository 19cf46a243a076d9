import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";

import { ROUTES } from "../../constant/routes";
import { useLocale } from "../../hooks/useLocale";
import { useToday } from "../../hooks/useToday";
import { selectIsRecordDownloaded } from "../../store/documents/documentSelectors";
import { selectComingUp } from "../../store/insights/comingUpSelectors";
import CollapsibleRowGroup from "../common/CollapsibleRowGroup";
import IconText from "../common/IconText";
import ListRow from "../common/ListRow";
import Section from "../common/Section";
import DocumentTypeIcon from "../documents/DocumentTypeIcon";

const INITIAL_ROW_COUNT = 3;

const getTense = (date, today) => {
  if (date === today) return "today";
  return date < today ? "past" : "future";
};

const ComingUpSection = ({ profileId }) => {
  const { t, formatDate } = useLocale();
  const navigation = useNavigation();
  const today = useToday();
  const events = useSelector((state) => selectComingUp(state, profileId, today));
  // A partial record can lack the later dose that makes a date obsolete.
  const isDownloaded = useSelector((state) => selectIsRecordDownloaded(state, profileId));

  const renderEvent = ({ kind, title, date, document }, index) => {
    const tense = getTense(date, today);
    return (
      <ListRow
        key={index}
        title={title}
        subtitle={t(`documents.types.${document.type}.singular`)}
        leading={<DocumentTypeIcon type={document.type} />}
        onPress={() => navigation.push(ROUTES.document, { profileId, documentId: document.id })}
      >
        <IconText
          icon={tense === "future" ? "calendar-outline" : "clock-alert-outline"}
          text={t(`comingUp.${kind}.${tense}`, { date: formatDate(date) })}
          color={tense === "future" ? "info" : "warning"}
          variant="secondaryStrong"
        />
      </ListRow>
    );
  };

  if (!isDownloaded || events.length === 0) return null;
  return (
    <Section title={t("comingUp.title")}>
      <CollapsibleRowGroup
        key={profileId}
        items={events}
        initialCount={INITIAL_ROW_COUNT}
        renderItem={renderEvent}
      />
    </Section>
  );
};

export default ComingUpSection;
