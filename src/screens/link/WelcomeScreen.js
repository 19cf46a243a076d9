import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import Chip from "../../components/common/Chip";
import Logo from "../../components/common/Logo";
import Notice from "../../components/common/Notice";
import PlainLayout from "../../components/common/PlainLayout";
import WrapRow from "../../components/common/WrapRow";
import LinkSteps from "../../components/link/LinkSteps";
import WelcomeIllustration from "../../components/link/WelcomeIllustration";
import { ROUTES } from "../../constant/routes";
import { SPACING } from "../../constant/theme";
import { useColors } from "../../hooks/useColors";
import { useLayout } from "../../hooks/useLayout";
import { useLocale } from "../../hooks/useLocale";
import { LANGUAGE_NAMES } from "../../i18n/locale";
import { selectWasRevoked } from "../../store/settings/settingsSlice";

const MIN_ILLUSTRATED_HEIGHT = 780;

const WelcomeScreen = ({ navigation }) => {
  const { t, language } = useLocale();
  const { height, isCompact } = useLayout();
  const { background, infoTint } = useColors();
  const wasRevoked = useSelector(selectWasRevoked);
  const hasIllustration = !wasRevoked && !isCompact && height >= MIN_ILLUSTRATED_HEIGHT;

  return (
    <PlainLayout
      backdrop={
        <LinearGradient colors={[background, infoTint, background]} style={styles.backdrop} />
      }
    >
      <WrapRow isSpread>
        <View style={styles.brand}>
          <Logo size={36} />
          <AppText variant="title">{t("common.appName")}</AppText>
        </View>
        <Chip
          role="button"
          icon="translate"
          title={LANGUAGE_NAMES[language]}
          label={t("link.welcome.language", { name: LANGUAGE_NAMES[language] })}
          onPress={() => navigation.navigate(ROUTES.language)}
        />
      </WrapRow>
      {wasRevoked && (
        <Notice
          isAlert
          tone="warning"
          icon="link-variant-off"
          title={t("link.disconnected.title")}
          text={t("link.disconnected.body")}
        />
      )}
      {hasIllustration && <WelcomeIllustration />}
      <AppText role="heading" aria-level={1} variant="display">
        {t("link.welcome.title")}
      </AppText>
      <AppText color="secondaryText">{t("link.welcome.body")}</AppText>
      <LinkSteps />
      <Button
        icon="qrcode-scan"
        title={t("link.title")}
        onPress={() => navigation.navigate(ROUTES.qrLink)}
      />
      <Button
        variant="tonal"
        icon="book-open-page-variant-outline"
        title={t("link.welcome.library")}
        onPress={() => navigation.navigate(ROUTES.library)}
      />
    </PlainLayout>
  );
};

const styles = StyleSheet.create({
  backdrop: { position: "absolute", top: 0, left: 0, right: 0, height: "55%" },
  brand: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
});

export default WelcomeScreen;
