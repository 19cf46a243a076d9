import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { useLocale } from "../../hooks/useLocale";
import { selectDocuments } from "../../store/documents/documentSelectors";
import { selectDownload, selectSyncErrorCode } from "../../store/sync/syncStatusSlice";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Notice from "../common/Notice";
import ProgressBar from "../common/ProgressBar";

/** The state of a record that has not been downloaded completely. */
const DownloadCard = ({ profileId }) => {
  const { t } = useLocale();
  const download = useSelector((state) => selectDownload(state, profileId));
  const hasDocuments = useSelector((state) => selectDocuments(state, profileId).length > 0);
  const hasFailed = useSelector(selectSyncErrorCode) !== null;

  if (hasFailed && !download) {
    return (
      <Notice
        icon="cloud-download-outline"
        title={hasDocuments ? undefined : t("sync.notDownloaded.title")}
        text={t(hasDocuments ? "sync.partial" : "sync.notDownloaded.body")}
      />
    );
  }
  return (
    <Card>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{t("sync.download.title")}</AppText>
        <AppText variant="secondary" color="secondaryText">
          {download
            ? t("sync.download.count", { count: download.documentCount })
            : t("sync.download.starting")}
        </AppText>
      </View>
      <ProgressBar label={t("sync.download.title")} fraction={download?.fraction ?? 0} />
    </Card>
  );
};

const styles = StyleSheet.create({
  text: { gap: 2 },
});

export default DownloadCard;
