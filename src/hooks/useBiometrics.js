import { useEffect, useState } from "react";

import { useLocale } from "./useLocale";
import { useServices } from "./useServices";

/** `authenticate` resolves to false on any failure, because the PIN always remains. */
export const useBiometrics = () => {
  const { t } = useLocale();
  const { biometrics } = useServices();
  const [isAvailable, setIsAvailable] = useState(false);

  useEffect(() => {
    biometrics.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
  }, [biometrics]);

  const authenticate = () =>
    biometrics
      .authenticate({
        promptMessage: t("lock.biometrics.prompt"),
        cancelLabel: t("lock.biometrics.usePin"),
      })
      .catch(() => false);

  return { isAvailable, authenticate };
};
