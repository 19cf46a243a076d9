import { StyleSheet, View } from "react-native";

import AppText from "../../components/common/AppText";
import Icon from "../../components/common/Icon";
import ListRow from "../../components/common/ListRow";
import Logo from "../../components/common/Logo";
import ParagraphGroup from "../../components/common/ParagraphGroup";
import RowGroup from "../../components/common/RowGroup";
import ScreenLayout from "../../components/common/ScreenLayout";
import { SPACING } from "../../constant/theme";
import { useLocale } from "../../hooks/useLocale";
import { useServices } from "../../hooks/useServices";
import { useWebVersion } from "../../hooks/useWebVersion";

const AboutScreen = () => {
  const { t } = useLocale();
  const { deviceInfo } = useServices();
  const { address, openWebVersion } = useWebVersion();
  const paragraphs = ["record", "privacy", "library"].map((name) => ({
    label: t(`settings.about.${name}.title`),
    value: t(`settings.about.${name}.body`),
  }));

  return (
    <ScreenLayout title={t("settings.about.title")}>
      <View style={styles.identity}>
        <Logo />
        <AppText role="heading" aria-level={2} variant="title" style={styles.name}>
          {t("common.appName")}
        </AppText>
        <AppText variant="secondary" color="secondaryText" isCentered>
          {t("settings.about.tagline")}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {t("settings.about.version", { version: deviceInfo.appVersion })}
        </AppText>
      </View>
      <ParagraphGroup paragraphs={paragraphs} />
      <RowGroup>
        <ListRow
          role="link"
          title={t("settings.about.webVersion")}
          subtitle={address}
          hasChevron={false}
          trailing={<Icon name="open-in-new" color="primary" />}
          onPress={openWebVersion}
        />
      </RowGroup>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: 2, paddingVertical: SPACING.md },
  name: { marginTop: SPACING.sm },
});

export default AboutScreen;
