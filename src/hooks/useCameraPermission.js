import { useCallback, useEffect, useState } from "react";

import { useServices } from "./useServices";

/** Asks on mount, and checks again when the user returns from the phone's settings. */
export const useCameraPermission = () => {
  const { camera, appState } = useServices();
  const [permission, setPermission] = useState("undetermined");

  const requestPermission = useCallback(
    () =>
      camera.requestPermission().then(
        (isGranted) => setPermission(isGranted ? "granted" : "denied"),
        () => setPermission("denied"),
      ),
    [camera],
  );

  useEffect(() => {
    requestPermission();
    return appState.onChange(async (status) => {
      if (status === "active" && (await camera.hasPermission())) setPermission("granted");
    });
  }, [appState, camera, requestPermission]);

  return { permission, requestPermission };
};
