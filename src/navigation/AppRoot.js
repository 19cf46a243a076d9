import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import CrashView from "../components/common/CrashView";
import ErrorBoundary from "../components/common/ErrorBoundary";
import PrivacyOverlay from "../components/lock/PrivacyOverlay";
import { useServices } from "../hooks/useServices";
import LaunchFailedScreen from "../screens/lock/LaunchFailedScreen";
import { launchApp } from "../store/session/launchThunks";
import { selectLaunchStatus } from "../store/session/sessionSlice";
import LockGate from "./LockGate";
import RootNavigator from "./RootNavigator";

const AppRoot = () => {
  const dispatch = useDispatch();
  const { hideSplashScreen } = useServices();
  const launchStatus = useSelector(selectLaunchStatus);

  useEffect(() => {
    dispatch(launchApp()).then(() => hideSplashScreen());
  }, [dispatch, hideSplashScreen]);

  if (launchStatus === "loading") return <PrivacyOverlay />;
  if (launchStatus === "failed") return <LaunchFailedScreen />;
  return (
    <LockGate>
      <ErrorBoundary renderFallback={(reset) => <CrashView onRetry={reset} />}>
        <RootNavigator />
      </ErrorBoundary>
    </LockGate>
  );
};

export default AppRoot;
