import { synchronize } from "../sync/synchronize";
import { notificationsRead, selectPendingReadCount } from "./notificationsSlice";

export const markNotificationsRead = (ids) => (dispatch, getState) => {
  dispatch(notificationsRead(ids));
  if (selectPendingReadCount(getState()) > 0) dispatch(synchronize());
};
