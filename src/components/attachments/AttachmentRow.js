import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constant/theme";
import { useAttachment } from "../../hooks/useAttachment";
import { useLocale } from "../../hooks/useLocale";
import { formatByteCount, getAttachmentTitle } from "../../utils/attachmentText";
import { joinParts, joinSpokenParts } from "../../utils/text";
import Icon from "../common/Icon";
import IconCircle from "../common/IconCircle";
import IconText from "../common/IconText";
import ListRow from "../common/ListRow";
import Notice from "../common/Notice";
import ProgressBar from "../common/ProgressBar";

const AttachmentRow = ({ document, attachment }) => {
  const locale = useLocale();
  const { t } = locale;
  const { openAttachment, isSaved, progress, errorCode } = useAttachment(document, attachment);
  const isPdf = attachment.contentType === "application/pdf";
  const isDownloading = progress !== null;

  const title = getAttachmentTitle(attachment.fileName);
  const kind = t(isPdf ? "attachments.pdf" : "attachments.image");
  const size = formatByteCount(attachment.byteCount, locale);
  const idleStatus = isSaved ? "saved" : "notDownloaded";
  const status = t(`attachments.statuses.${isDownloading ? "downloading" : idleStatus}`, {
    percent: Math.round(progress * 100),
  });

  return (
    <View>
      <ListRow
        title={title}
        subtitle={joinParts(kind, size)}
        label={joinSpokenParts(title, kind, size, status)}
        aria-busy={isDownloading}
        leading={<IconCircle icon={isPdf ? "file-document-outline" : "image-outline"} />}
        trailing={
          !isSaved && !isDownloading && <Icon name="tray-arrow-down" color="primary" size={22} />
        }
        hasChevron={isSaved}
        onPress={openAttachment}
      >
        {isDownloading && <IconText icon="tray-arrow-down" color="info" text={status} />}
        {!isDownloading && isSaved && (
          <IconText icon="check-circle-outline" color="success" text={status} />
        )}
      </ListRow>
      {isDownloading && (
        <View style={styles.feedback}>
          <ProgressBar label={title} fraction={progress} />
        </View>
      )}
      {errorCode && (
        <View style={styles.feedback}>
          <Notice
            isAlert
            tone="warning"
            text={t([`attachments.errors.${errorCode}`, "attachments.errors.other"])}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  feedback: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});

export default AttachmentRow;
