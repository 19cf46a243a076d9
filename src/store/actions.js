import { createAction } from "@reduxjs/toolkit";

/** Replaces whole slices. The payload maps slice names to their state. */
export const slicesReplaced = createAction("root/slicesReplaced");

/** Resets everything that belongs to the citizen. */
export const stateErased = createAction("root/stateErased");

/** The gateway's database was restored: slices reset their cursors and mark their data pending. */
export const syncEpochChanged = createAction("root/syncEpochChanged");
