import { useLocale } from "../../hooks/useLocale";
import { usePagedItems } from "../../hooks/usePagedItems";
import Section from "../common/Section";
import ShowMoreButton from "../common/ShowMoreButton";
import NoteCard from "../notes/NoteCard";

const INITIAL_NOTE_COUNT = 2;

const MatchingNotes = ({ notes }) => {
  const { t } = useLocale();
  const { visibleItems, hiddenCount, showMore } = usePagedItems(notes, INITIAL_NOTE_COUNT);
  return (
    <Section isMinor title={t("timeline.notes")}>
      {visibleItems.map((note) => (
        <NoteCard key={note.id} note={note} />
      ))}
      {hiddenCount > 0 && <ShowMoreButton hiddenCount={hiddenCount} onPress={showMore} />}
    </Section>
  );
};

export default MatchingNotes;
