import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";

/**
 * Intercepts leaving the screen while `hasChanges`. Pass `dialogProps` to DiscardDialog, and call
 * `allowLeaving` before navigating away after a save.
 */
export const useUnsavedChangesGuard = (hasChanges) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
    dialogProps: {
      isVisible: blockedAction !== null,
      onCancel: () => setBlockedAction(null),
      onConfirm: () => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      },
    },
  };
};
