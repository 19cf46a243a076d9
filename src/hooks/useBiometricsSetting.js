import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { selectPin } from "../store/lock/lockSlice";
import { setBiometricsEnabled } from "../store/lock/pinThunks";
import { useBiometrics } from "./useBiometrics";
import { useLocale } from "./useLocale";

/** Turning biometrics on takes one successful check, which shows that they work. */
export const useBiometricsSetting = () => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { isAvailable, authenticate } = useBiometrics();
  const isEnabled = useSelector(selectPin)?.isBiometricsEnabled === true;
  const [error, setError] = useState(null);

  const setEnabled = async (shouldEnable) => {
    setError(null);
    if (shouldEnable && !(await authenticate())) {
      setError(t("lock.biometrics.failed"));
      return;
    }
    await dispatch(setBiometricsEnabled(shouldEnable)).catch(() =>
      setError(t("lock.biometrics.saveFailed")),
    );
  };

  return { isAvailable, isEnabled, setEnabled, error };
};
