import { slicesReplaced } from "./actions";

/**
 * Dispatches the plain `action`, and resolves when its result is on disk. If the write fails, the
 * change is undone and the promise rejects, so the form can say so and keep its input.
 */
export const saveChange =
  (action) =>
  async (dispatch, getState, { persistence }) => {
    const stateBefore = getState();
    dispatch(action);
    const stateAfter = getState();
    try {
      await persistence.flush();
    } catch (error) {
      // A slice that has changed again since is not reverted, to keep that later change.
      const undoneSlices = Object.entries(stateBefore).filter(
        ([name]) => getState()[name] === stateAfter[name],
      );
      dispatch(slicesReplaced(Object.fromEntries(undoneSlices)));
      throw error;
    }
  };
