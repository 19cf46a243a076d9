import { configureStore } from "@reduxjs/toolkit";
import PQueue from "p-queue";

import { createEncryptedStorage } from "../services/storage/encryptedStorage";
import { handleRevocation } from "./link/linkThunks";
import { createPersistence } from "./persistence";
import { PERSISTED_SLICE_NAMES, rootReducer } from "./rootReducer";

/** Thunks receive `services`, with `storage`, `persistence` and `taskQueue` added. */
export const createStore = (services) => {
  const storage = createEncryptedStorage(services);
  const persistence = createPersistence({ storage, sliceNames: PERSISTED_SLICE_NAMES });
  // Launch, sync, link and erase run one at a time, so none sees another half done.
  const taskQueue = new PQueue({ concurrency: 1 });

  const store = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, storage, persistence, taskQueue } },
        // Both checks walk every document on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  store.subscribe(() => persistence.update(store.getState()));
  services.gateway.onRevoked(() => store.dispatch(handleRevocation()));
  return store;
};
