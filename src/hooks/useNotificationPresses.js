import { useEffect, useRef, useState } from "react";
import { useSelector, useStore } from "react-redux";

import { selectIsLocked } from "../store/lock/lockSlice";
import { selectNotification } from "../store/notifications/notificationsSlice";
import { useAppStatus } from "./useAppStatus";
import { useOpenNotification } from "./useOpenNotification";
import { useServices } from "./useServices";

/** Opens the item of a notification pressed outside the app, once the app is unlocked. */
export const useNotificationPresses = () => {
  const { push } = useServices();
  const store = useStore();
  const openNotification = useOpenNotification();
  const isLocked = useSelector(selectIsLocked);
  // A press can arrive before the app is active, which is when it decides whether to lock.
  const isActive = useAppStatus() === "active";
  const [press, setPress] = useState(null);
  const handledPressRef = useRef(null);

  useEffect(() => push.onNotificationPress(setPress), [push]);

  useEffect(() => {
    if (press === handledPressRef.current || isLocked || !isActive) return;
    handledPressRef.current = press;
    openNotification(selectNotification(store.getState(), press.notificationId));
  }, [press, isLocked, isActive, openNotification, store]);
};
