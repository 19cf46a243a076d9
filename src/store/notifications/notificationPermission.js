import { permissionOffered, selectWasPermissionOffered } from "./notificationsSlice";

/** Shows the system's permission prompt, unless the user has already answered. Never rejects. */
export const offerNotificationPermission =
  () =>
  async (dispatch, getState, { push }) => {
    if (selectWasPermissionOffered(getState())) return;
    dispatch(permissionOffered());
    try {
      if (await push.canRequestPermission()) await push.requestPermission();
    } catch {
      // The outcome is that of a denial: notifications are listed in the app only.
    }
  };
