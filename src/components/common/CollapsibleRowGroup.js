import { usePagedItems } from "../../hooks/usePagedItems";
import RowGroup from "./RowGroup";
import ShowMoreButton from "./ShowMoreButton";

/** A card of the first `initialCount` of `items`, with a button that shows more. */
const CollapsibleRowGroup = ({ items, initialCount, renderItem }) => {
  const { visibleItems, hiddenCount, showMore } = usePagedItems(items, initialCount);
  return (
    <RowGroup>
      {visibleItems.map(renderItem)}
      {hiddenCount > 0 && <ShowMoreButton hiddenCount={hiddenCount} onPress={showMore} />}
    </RowGroup>
  );
};

export default CollapsibleRowGroup;
