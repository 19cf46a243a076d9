import { randomBytes, randomUUID } from "node:crypto";

import { configureStore } from "@reduxjs/toolkit";

import link, { deviceLinked } from "../../src/store/link/linkSlice";
import { selectNotes } from "../../src/store/userRecords/userRecordSelectors";
import userRecords from "../../src/store/userRecords/userRecordsSlice";
import { pullUserRecords } from "../../src/store/userRecords/userRecordSync";
import { linkHttpClient } from "./otherPhone";

class NetworkFault extends Error {}

/** The app's own notes store, without screens, on a faulty connection to the real gateway. */
export const createSimulatedPhone = async (citizen) => {
  const http = await linkHttpClient(citizen);
  const results = [];
  const delayedRequests = [];
  let nextFault = "none";
  let pausedSync = null;
  let handleResponse = null;

  const send = async (config) => {
    const { data } = await http.request(config);
    results.push(...data.results);
    return data;
  };

  const request = async (config) => {
    const fault = nextFault;
    nextFault = "none";
    if (["delayRequest", "repeatRequest"].includes(fault)) delayedRequests.push(config);
    if (["delayRequest", "dropRequest"].includes(fault)) throw new NetworkFault();
    const data = await send(config);
    if (fault === "dropResponse") throw new NetworkFault();
    if (fault === "delayResponse") await new Promise(handleResponse);
    return data;
  };

  const extraArgument = {
    gateway: { request },
    cipher: { getRandomBytes: randomBytes },
    persistence: { flush: async () => {} },
  };
  const store = configureStore({
    reducer: { link, userRecords },
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ thunk: { extraArgument } }),
  });
  store.dispatch(deviceLinked({ ...citizen, installationId: randomUUID() }));

  const deliverResponse = async () => {
    const sync = pausedSync;
    pausedSync = null;
    sync?.resume();
    await sync?.completion;
  };

  return {
    results,
    dispatch: store.dispatch,
    getNotes: () => selectNotes(store.getState(), citizen.profileId),
    deliverResponse,

    /** Syncs with `fault` on the first request. "delayResponse" pauses until `deliverResponse`. */
    sync: async (fault = "none") => {
      await deliverResponse();
      nextFault = fault;
      const completion = store.dispatch(pullUserRecords()).catch((error) => {
        if (!(error instanceof NetworkFault)) throw error;
      });
      const pause = new Promise((resolve) => {
        handleResponse = (resume) => {
          pausedSync = { resume, completion };
          resolve();
        };
      });
      await Promise.race([completion, pause]);
    },

    /** Sends an earlier request, possibly again. The phone has stopped waiting for its response. */
    deliverRequest: async (index) => {
      if (delayedRequests.length > 0) await send(delayedRequests[index % delayedRequests.length]);
    },
    deliverAllRequests: async () => {
      for (const config of delayedRequests.toReversed()) await send(config);
    },
  };
};
