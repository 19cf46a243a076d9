import PQueue from "p-queue";
import { createPersistoid } from "redux-persist";

/**
 * Writes changed slices to `storage`. redux-persist detects and batches the changes; the writes
 * happen here, because its own `flush` resolves after a failed write and never repeats one.
 */
export const createPersistence = ({ storage, sliceNames }) => {
  const writeQueue = new PQueue({ concurrency: 1 });
  let persistoid = null;
  let latestSlices = {};
  let writtenSlices = {};

  const writeChangedSlices = () =>
    writeQueue.add(async () => {
      const slices = latestSlices;
      const changed = Object.entries(slices).filter(
        ([name, slice]) => slice !== writtenSlices[name],
      );
      if (changed.length === 0) return;
      await storage.writeState(Object.fromEntries(changed));
      writtenSlices = slices;
    });

  const handleBatch = async (key, slices) => {
    latestSlices = { ...slices };
    // A slice that fails to save stays changed, so the next batch or flush writes it.
    await writeChangedSlices().catch(() => {});
  };

  return {
    /** Starts writing. `storedSlices` are those that `storage` already holds. */
    start: (state, storedSlices) => {
      writtenSlices = storedSlices;
      persistoid = createPersistoid({
        key: "root",
        whitelist: sliceNames,
        serialize: false,
        storage: { setItem: handleBatch },
      });
      persistoid.update(state);
    },

    /** Stops writing, and resolves when no write is in flight. */
    stop: async () => {
      persistoid?.flush();
      persistoid = null;
      latestSlices = {};
      await writeQueue.onIdle();
    },

    update: (state) => persistoid?.update(state),

    /** Resolves when the current state is on disk, and rejects if it cannot be written. */
    flush: async () => {
      if (!persistoid) throw new Error("Persistence has not started");
      persistoid.flush();
      await writeChangedSlices();
    },
  };
};
