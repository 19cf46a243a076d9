import { useState } from "react";

import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import IconCircle from "../../components/common/IconCircle";
import Notice from "../../components/common/Notice";
import RowGroup from "../../components/common/RowGroup";
import ScreenLayout from "../../components/common/ScreenLayout";
import SwitchRow from "../../components/common/SwitchRow";
import MissingProfileView from "../../components/summary/MissingProfileView";
import { SUMMARY_SECTIONS } from "../../constant/summarySections";
import { useLocale } from "../../hooks/useLocale";
import { usePdfSharing } from "../../hooks/usePdfSharing";
import { useProfile } from "../../hooks/useProfile";
import { useSummarySections } from "../../hooks/useSummarySections";
import { buildSummaryPdf } from "../../utils/pdf/summaryPdf";

const countRows = ({ groups }) => groups.flatMap(({ rows }) => rows).length;

const ShareSummaryScreen = ({ route }) => {
  const { profileId } = route.params;
  const { t } = useLocale();
  const profile = useProfile(profileId);
  const { sections, isDownloaded } = useSummarySections(profileId);
  const { sharePdf, isSharing, hasFailed } = usePdfSharing(profileId);
  const [omittedNames, setOmittedNames] = useState([]);
  const isEmpty = omittedNames.length === sections.length;

  const setIncluded = (name, isIncluded) =>
    setOmittedNames(
      isIncluded ? omittedNames.filter((other) => other !== name) : [...omittedNames, name],
    );
  const handleShare = () =>
    sharePdf((context) => buildSummaryPdf({ sections, omittedNames, isDownloaded }, context));

  if (!profile) {
    return (
      <ScreenLayout title={t("sharing.share")}>
        <MissingProfileView />
      </ScreenLayout>
    );
  }

  const footer = (
    <>
      {hasFailed && <Notice isAlert tone="danger" text={t("sharing.failed")} />}
      {isEmpty && <Notice isAlert tone="warning" text={t("sharing.chooseOne")} />}
      <Button
        icon="file-pdf-box"
        title={t("sharing.create")}
        disabled={isEmpty}
        isLoading={isSharing}
        onPress={handleShare}
      />
    </>
  );
  return (
    <ScreenLayout title={t("sharing.share")} subtitle={profile.displayName} footer={footer}>
      <AppText color="secondaryText">{t("sharing.chooseSections")}</AppText>
      <RowGroup>
        {sections.map((section) => {
          const { icon, color } = SUMMARY_SECTIONS[section.name];
          const count = countRows(section);
          return (
            <SwitchRow
              key={section.name}
              title={section.title}
              subtitle={count > 0 ? t("sharing.rowCount", { count }) : section.emptyText}
              leading={<IconCircle icon={icon} color={color} />}
              isOn={!omittedNames.includes(section.name)}
              onChange={(isOn) => setIncluded(section.name, isOn)}
            />
          );
        })}
      </RowGroup>
      <Notice icon="lock-open-outline" text={t("sharing.privacy")} />
    </ScreenLayout>
  );
};

export default ShareSummaryScreen;
