import { useState } from "react";
import { useStore } from "react-redux";

import { selectUserRecord } from "../store/userRecords/userRecordSelectors";

/** Returns the note or entry as it was when the screen opened, whatever a sync does meanwhile. */
export const useOpenedRecord = (id) => {
  const store = useStore();
  const [record] = useState(() => selectUserRecord(store.getState(), id));
  return record;
};
