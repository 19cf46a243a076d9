import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useDispatch } from "react-redux";

import { ROUTES } from "../constant/routes";
import { markNotificationsRead } from "../store/notifications/notificationThunks";

/** Returns a function that marks a notification read and opens its item; given none, the list. */
export const useOpenNotification = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return useCallback(
    (notification) => {
      const { id, kind, profileId, targetId } = notification ?? {};
      if (id) dispatch(markNotificationsRead([id]));

      if (kind === "reportStatus") {
        navigation.push(ROUTES.report, { reportId: targetId });
      } else if (kind === "newDocument" || kind === "referralStatus") {
        navigation.push(ROUTES.document, { profileId, documentId: targetId });
      } else {
        const tab = { screen: ROUTES.notifications, params: { messageId: id } };
        navigation.navigate(ROUTES.tabs, tab, { pop: true });
      }
    },
    [dispatch, navigation],
  );
};
