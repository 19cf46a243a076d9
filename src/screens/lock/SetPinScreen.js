import PlainLayout from "../../components/common/PlainLayout";
import PinChooser from "../../components/lock/PinChooser";
import PinPage from "../../components/lock/PinPage";
import { useLocale } from "../../hooks/useLocale";

const SetPinScreen = () => (
  <PlainLayout>
    <PinPage>
      <PinChooser title={useLocale().t("lock.choose.title")} />
    </PinPage>
  </PlainLayout>
);

export default SetPinScreen;
