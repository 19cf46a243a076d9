import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { SPACING } from "../../constant/theme";
import { useLocale } from "../../hooks/useLocale";
import {
  selectOtherVersions,
  selectUserRecord,
  selectWasKept,
} from "../../store/userRecords/userRecordSelectors";
import { keptRecordAcknowledged } from "../../store/userRecords/userRecordsSlice";
import { describeEntry, formatRecordedAt } from "../../utils/entryText";
import { joinParts } from "../../utils/text";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";
import Notice from "../common/Notice";

const getVersionText = (version, locale) => {
  if (version.recordKind === "note") return version.text;
  const { title, detail } = describeEntry(version, locale);
  return joinParts(title, detail, formatRecordedAt(version, locale));
};

/** Explains a rejection or a conflict, above the record's fields. */
const RecordNotices = ({ recordId, onKeepVersions }) => {
  const locale = useLocale();
  const { t, formatDateTime } = locale;
  const dispatch = useDispatch();
  const errorCode = useSelector((state) => selectUserRecord(state, recordId)?.errorCode);
  const otherVersions = useSelector((state) => selectOtherVersions(state, recordId));
  const wasKept = useSelector((state) => selectWasKept(state, recordId));

  return (
    <>
      {errorCode && (
        <Notice
          tone="danger"
          title={t("notes.status.rejected")}
          text={t([`notes.rejections.${errorCode}`, "notes.rejections.invalid"])}
        />
      )}
      {wasKept && (
        <Notice tone="warning" title={t("notes.status.kept")} text={t("notes.keptBody")}>
          <Button
            variant="outlined"
            title={t("notes.acknowledge")}
            onPress={() => dispatch(keptRecordAcknowledged(recordId))}
            style={styles.spaced}
          />
        </Notice>
      )}
      {otherVersions.length > 0 && (
        <Notice
          tone="warning"
          icon="call-split"
          title={t("notes.status.twoVersions")}
          text={t("notes.twoVersionsBody")}
        >
          {otherVersions.map((version) => (
            <Card key={version.id} style={[styles.spaced, styles.version]}>
              <AppText variant="caption" color="secondaryText">
                {t("notes.otherVersion", { dateTime: formatDateTime(version.updatedAt) })}
              </AppText>
              <AppText selectable variant="secondary">
                {getVersionText(version, locale)}
              </AppText>
            </Card>
          ))}
          <Button
            variant="outlined"
            title={t("notes.keepBoth")}
            onPress={onKeepVersions}
            style={styles.spaced}
          />
        </Notice>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  spaced: { marginTop: SPACING.sm },
  version: { gap: SPACING.xs, padding: SPACING.md },
});

export default RecordNotices;
