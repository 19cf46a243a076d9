import { StyleSheet, View } from "react-native";

import AppText from "../../components/common/AppText";
import ScreenLayout from "../../components/common/ScreenLayout";
import CertificateQr from "../../components/documents/CertificateQr";
import CertificateValidity from "../../components/documents/CertificateValidity";
import MissingDocumentView from "../../components/documents/MissingDocumentView";
import { SPACING } from "../../constant/theme";
import { useDocument } from "../../hooks/useDocument";
import { useLayout } from "../../hooks/useLayout";
import { useLocale } from "../../hooks/useLocale";
import { usePresentationMode } from "../../hooks/usePresentationMode";
import { useProfile } from "../../hooks/useProfile";
import { joinParts } from "../../utils/text";

const MAX_QR_SIZE = 520;

const CertificateScreen = ({ route }) => {
  const { profileId, documentId } = route.params;
  const { t, formatLongDate, formatIssueDate } = useLocale();
  const { width } = useLayout();
  const profile = useProfile(profileId);
  const document = useDocument(profileId, documentId);
  const { certificateQr, vaccine, doseNumber } = document?.payload ?? {};
  usePresentationMode();

  return (
    <ScreenLayout title={t("documents.certificate.title")}>
      {certificateQr ? (
        <View style={styles.content}>
          <CertificateQr
            text={certificateQr}
            maxSize={Math.min(MAX_QR_SIZE, width - 2 * SPACING.lg)}
          />
          <View>
            <AppText variant="title" isCentered>
              {profile.displayName}
            </AppText>
            <AppText color="secondaryText" isCentered>
              {t("common.born", { date: formatLongDate(profile.birthDate) })}
            </AppText>
          </View>
          <View>
            <AppText variant="bodyStrong" isCentered>
              {vaccine}
            </AppText>
            <AppText color="secondaryText" isCentered>
              {joinParts(
                doseNumber && t("documents.certificate.dose", { number: doseNumber }),
                formatIssueDate(document),
              )}
            </AppText>
          </View>
          <CertificateValidity document={document} />
        </View>
      ) : (
        <MissingDocumentView profileId={profileId} />
      )}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.lg },
});

export default CertificateScreen;
