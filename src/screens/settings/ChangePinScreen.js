import { useState } from "react";
import { useDispatch } from "react-redux";

import ScreenLayout from "../../components/common/ScreenLayout";
import PinChecker from "../../components/lock/PinChecker";
import PinChooser from "../../components/lock/PinChooser";
import PinPage from "../../components/lock/PinPage";
import { useLocale } from "../../hooks/useLocale";
import { snackbarShown } from "../../store/session/sessionSlice";

const ChangePinScreen = ({ navigation }) => {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const [isVerified, setIsVerified] = useState(false);

  const handleSaved = () => {
    dispatch(snackbarShown(t("settings.pinChanged")));
    navigation.goBack();
  };

  return (
    <ScreenLayout title={t("settings.changePin")}>
      <PinPage hasLogo={false}>
        {isVerified ? (
          <PinChooser title={t("lock.choose.newTitle")} onSaved={handleSaved} />
        ) : (
          <PinChecker title={t("lock.enterCurrent")} onVerified={() => setIsVerified(true)} />
        )}
      </PinPage>
    </ScreenLayout>
  );
};

export default ChangePinScreen;
