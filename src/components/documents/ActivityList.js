import { useLocale } from "../../hooks/useLocale";
import { useToday } from "../../hooks/useToday";
import { isPastDate } from "../../utils/dates";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import ItemRow from "./ItemRow";

const ActivityList = ({ activities }) => {
  const { t, formatDate } = useLocale();
  const today = useToday();
  const describeDate = (key, date) => t(`documents.activities.${key}`, { date: formatDate(date) });
  const getDueBadge = (date) =>
    isPastDate(date, today)
      ? { label: describeDate("wasDue", date), tone: "warning" }
      : { label: describeDate("nextDue", date), tone: "info" };

  return (
    <Section title={t("documents.activities.title")}>
      <RowGroup>
        {activities.map(({ name, frequency, lastPerformedDate, nextDueDate }, index) => (
          <ItemRow
            key={index}
            name={name}
            badge={nextDueDate && getDueBadge(nextDueDate)}
            lines={[
              { icon: "repeat", text: frequency },
              {
                icon: "calendar-check-outline",
                text: lastPerformedDate && describeDate("lastPerformed", lastPerformedDate),
              },
            ]}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default ActivityList;
