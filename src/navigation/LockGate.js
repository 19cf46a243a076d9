import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { Portal } from "react-native-paper";
import { useSelector } from "react-redux";

import AppSnackbar from "../components/common/AppSnackbar";
import InertView from "../components/common/InertView";
import PrivacyOverlay from "../components/lock/PrivacyOverlay";
import { useAppStatus } from "../hooks/useAppStatus";
import { useAutoLock } from "../hooks/useAutoLock";
import { useServices } from "../hooks/useServices";
import LockScreen from "../screens/lock/LockScreen";
import { selectIsLinked } from "../store/link/linkSlice";
import { selectIsLocked } from "../store/lock/lockSlice";
import { selectIsDialogOpen } from "../store/session/sessionSlice";

/** Hides `children`, their dialogs included, while the app is locked or out of view. */
const LockGate = ({ children }) => {
  const { screenPrivacy } = useServices();
  const isLinked = useSelector(selectIsLinked);
  const isLocked = useSelector(selectIsLocked);
  const isDialogOpen = useSelector(selectIsDialogOpen);
  const isActive = useAppStatus() === "active";
  useAutoLock();

  useEffect(() => {
    screenPrivacy.setProtected(isLinked);
  }, [screenPrivacy, isLinked]);

  return (
    <>
      <InertView
        isInert={isLocked}

        style={[styles.content, isLocked && styles.hidden]}
      >
        <Portal.Host>
          <InertView isInert={isDialogOpen} style={styles.content}>
            {children}
          </InertView>
          <AppSnackbar />
        </Portal.Host>
      </InertView>
      {isLocked && <LockScreen />}
      {isLinked && !isActive && <PrivacyOverlay />}
    </>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
  // Not `display: "none"`, which would discard the native views and their scroll positions.
  hidden: { opacity: 0, pointerEvents: "none" },
});

export default LockGate;
