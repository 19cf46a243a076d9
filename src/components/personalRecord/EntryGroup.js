import RowGroup from "../common/RowGroup";
import EntryRow from "./EntryRow";

const EntryGroup = ({ entries, children }) => (
  <RowGroup>
    {entries.map((entry) => (
      <EntryRow key={entry.id} entry={entry} />
    ))}
    {children}
  </RowGroup>
);

export default EntryGroup;
