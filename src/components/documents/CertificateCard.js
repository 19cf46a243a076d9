import { useNavigation } from "@react-navigation/native";

import { ROUTES } from "../../constant/routes";
import { SPACING } from "../../constant/theme";
import { useLayout } from "../../hooks/useLayout";
import { useLocale } from "../../hooks/useLocale";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";
import WrapRow from "../common/WrapRow";
import CertificateQr from "./CertificateQr";
import CertificateValidity from "./CertificateValidity";

const MAX_QR_SIZE = 280;

const CertificateCard = ({ document }) => {
  const { t } = useLocale();
  const { width } = useLayout();
  const navigation = useNavigation();

  const handleOpen = () =>
    navigation.push(ROUTES.certificate, { profileId: document.profileId, documentId: document.id });

  return (
    <Card>
      <WrapRow isSpread>
        <AppText role="heading" aria-level={2} variant="heading">
          {t("documents.certificate.title")}
        </AppText>
        <CertificateValidity document={document} />
      </WrapRow>
      <CertificateQr
        text={document.payload.certificateQr}
        maxSize={Math.min(MAX_QR_SIZE, width - 4 * SPACING.lg)}
      >
        <Button
          variant="tonal"
          icon="fullscreen"
          title={t("documents.certificate.fullScreen")}
          onPress={handleOpen}
        />
      </CertificateQr>
    </Card>
  );
};

export default CertificateCard;
