import Button from "../../components/common/Button";
import MessageView from "../../components/common/MessageView";
import Notice from "../../components/common/Notice";
import PlainLayout from "../../components/common/PlainLayout";
import { useBiometricsSetting } from "../../hooks/useBiometricsSetting";
import { useLocale } from "../../hooks/useLocale";

const BiometricsOfferScreen = () => {
  const { t } = useLocale();
  const { setEnabled, error } = useBiometricsSetting();
  return (
    <PlainLayout>
      <MessageView
        icon="fingerprint"
        title={t("lock.biometrics.offerTitle")}
        text={t("lock.biometrics.offerBody")}
      />
      {error && <Notice isAlert tone="warning" text={error} />}
      <Button title={t("lock.biometrics.enable")} onPress={() => setEnabled(true)} />
      <Button variant="tonal" title={t("lock.biometrics.skip")} onPress={() => setEnabled(false)} />
    </PlainLayout>
  );
};

export default BiometricsOfferScreen;
