import { useForm } from "react-hook-form";

import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import Notice from "../../components/common/Notice";
import ScreenLayout from "../../components/common/ScreenLayout";
import TextField from "../../components/common/TextField";
import RelinkNotice from "../../components/link/RelinkNotice";
import { useDeviceLinking } from "../../hooks/useDeviceLinking";
import { useLocale } from "../../hooks/useLocale";
import { useWebVersion } from "../../hooks/useWebVersion";
import { describeLinkError } from "../../utils/linkErrors";
import { parsePairingPayload } from "../../utils/pairingCode";

const EnterCodeScreen = () => {
  const { t } = useLocale();
  const { openWebVersion } = useWebVersion();
  const { sendPayload, isLinking, errorCode } = useDeviceLinking();
  const { control, handleSubmit } = useForm({ defaultValues: { code: "" } });

  const handleLink = handleSubmit(({ code }) => sendPayload(parsePairingPayload(code)));

  return (
    <ScreenLayout
      title={t("link.enterCode.title")}
      footer={
        <Button title={t("link.enterCode.submit")} isLoading={isLinking} onPress={handleLink} />
      }
    >
      <AppText color="secondaryText">{t("link.enterCode.body")}</AppText>
      <Button
        variant="tonal"
        icon="open-in-new"
        title={t("link.enterCode.openWeb")}
        onPress={openWebVersion}
      />
      <RelinkNotice />
      {errorCode && <Notice isAlert tone="danger" {...describeLinkError(errorCode, t)} />}
      <TextField
        control={control}
        name="code"
        rules={{
          validate: (code) => parsePairingPayload(code) !== null || t("link.enterCode.invalid"),
        }}
        label={t("link.enterCode.label")}
        hint={t("link.enterCode.hint")}
        multiline
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </ScreenLayout>
  );
};

export default EnterCodeScreen;
