import { useState } from "react";
import { useSelector } from "react-redux";

import Avatar from "../../components/common/Avatar";
import Icon from "../../components/common/Icon";
import ListRow from "../../components/common/ListRow";
import Notice from "../../components/common/Notice";
import RowGroup from "../../components/common/RowGroup";
import ScreenLayout from "../../components/common/ScreenLayout";
import Section from "../../components/common/Section";
import SwitchRow from "../../components/common/SwitchRow";
import UnlinkDialog from "../../components/settings/UnlinkDialog";
import { ROUTES } from "../../constant/routes";
import { useBiometricsSetting } from "../../hooks/useBiometricsSetting";
import { useLocale } from "../../hooks/useLocale";
import { LANGUAGE_NAMES } from "../../i18n/locale";
import { selectLink } from "../../store/link/linkSlice";
import { selectChildProfiles, selectOwnProfile } from "../../store/profiles/profilesSlice";

const SettingsScreen = ({ navigation }) => {
  const { t, language, formatDate } = useLocale();
  const profile = useSelector(selectOwnProfile);
  const childCount = useSelector(selectChildProfiles).length;
  const { linkedAt } = useSelector(selectLink);
  const biometrics = useBiometricsSetting();
  const [isUnlinkDialogOpen, setIsUnlinkDialogOpen] = useState(false);

  const renderLink = (route, icon, titleKey, value) => (
    <ListRow
      title={t(titleKey)}
      value={value}
      leading={<Icon name={icon} color="primary" />}
      onPress={() => navigation.navigate(route)}
    />
  );

  return (
    <ScreenLayout title={t("common.tabs.settings")}>
      {profile && (
        <RowGroup>
          <ListRow
            title={profile.displayName}
            subtitle={t("settings.linkedOn", { date: formatDate(linkedAt) })}
            leading={<Avatar name={profile.displayName} size={48} />}
          />
        </RowGroup>
      )}
      <Section isMinor title={t("settings.account")}>
        <RowGroup>
          {renderLink(
            ROUTES.contactDetails,
            "card-account-phone-outline",
            "settings.contactDetails",
          )}
          {renderLink(
            ROUTES.linkedChildren,
            "human-male-child",
            "settings.children.title",
            childCount,
          )}
        </RowGroup>
      </Section>
      <Section isMinor title={t("settings.security")}>
        <RowGroup>
          {renderLink(ROUTES.changePin, "dialpad", "settings.changePin")}
          {biometrics.isAvailable && (
            <SwitchRow
              title={t("lock.biometrics.unlock")}
              leading={<Icon name="fingerprint" color="primary" />}
              isOn={biometrics.isEnabled}
              onChange={biometrics.setEnabled}
            />
          )}
        </RowGroup>
        {biometrics.error && <Notice isAlert tone="warning" text={biometrics.error} />}
      </Section>
      <Section isMinor title={t("settings.app")}>
        <RowGroup>
          {renderLink(
            ROUTES.language,
            "translate",
            "settings.language.title",
            LANGUAGE_NAMES[language],
          )}
          {renderLink(ROUTES.about, "information-outline", "settings.about.title")}
        </RowGroup>
      </Section>
      <RowGroup>
        <ListRow
          title={t("settings.unlink.action")}
          titleColor="danger"
          hasChevron={false}
          leading={<Icon name="link-variant-off" color="danger" />}
          onPress={() => setIsUnlinkDialogOpen(true)}
        />
      </RowGroup>
      <UnlinkDialog isVisible={isUnlinkDialogOpen} onCancel={() => setIsUnlinkDialogOpen(false)} />
    </ScreenLayout>
  );
};

export default SettingsScreen;
