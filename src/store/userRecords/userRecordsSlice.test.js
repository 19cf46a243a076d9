import { buildNote } from "../../../dev/testing/userRecordFixtures";
import { selectRecordStatus, selectUserRecord } from "./userRecordSelectors";
import reducer, { pagesReceived, recordChanged } from "./userRecordsSlice";

const reduceActions = (...actions) => ({ userRecords: actions.reduce(reducer, undefined) });

const changeNote = (attributes) =>
  recordChanged({ id: "note-1", kind: "note", installationId: "a", attributes });

const receivePage = ({ results = [], notes }) =>
  pagesReceived([{ results, notes, entries: [], tombstones: [], nextCursor: 9, syncEpoch: "e" }]);

const CONFLICT = { id: "note-1", sequenceNumber: 1, status: "conflict" };

it("does not replace a pending edit with a pulled version", () => {
  const state = reduceActions(
    changeNote({ text: "Pending" }),
    receivePage({ notes: [buildNote({ text: "Pulled" })] }),
  );

  expect(selectUserRecord(state, "note-1").text).toBe("Pending");
});

it("moves an edit made during a conflicting request to the copy", () => {
  const state = reduceActions(
    changeNote({ text: "Sent" }),
    changeNote({ text: "Edited again" }),
    receivePage({
      results: [{ ...CONFLICT, conflictCopyId: "copy" }],
      notes: [
        buildNote({ text: "From the other phone" }),
        buildNote({ id: "copy", text: "Sent", conflictOfId: "note-1" }),
      ],
    }),
  );

  expect(selectUserRecord(state, "note-1").text).toBe("From the other phone");
  expect(selectUserRecord(state, "copy")).toMatchObject({ text: "Edited again", isPending: true });
});

it("marks a note whose deletion conflicted with an edit", () => {
  const state = reduceActions(
    changeNote(null),
    receivePage({ results: [CONFLICT], notes: [buildNote()] }),
  );

  expect(selectRecordStatus(state, selectUserRecord(state, "note-1"))).toBe("kept");
});
