import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { ROUTES } from "../../constant/routes";
import { SPACING } from "../../constant/theme";
import { useLocale } from "../../hooks/useLocale";
import { useProfile } from "../../hooks/useProfile";
import { describeRejection, formatSnapshotDate } from "../../utils/reports";
import { joinParts } from "../../utils/text";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Notice from "../common/Notice";
import WrapRow from "../common/WrapRow";
import ReportedDocumentRow from "./ReportedDocumentRow";
import ReportStatusBadge from "./ReportStatusBadge";

/** A card that opens the report's history, or the form of a draft. */
const ReportRow = ({ report }) => {
  const { id, profileId, documentId, documentSnapshot, status, errorCode, createdAt } = report;
  const locale = useLocale();
  const { t, formatDate } = locale;
  const navigation = useNavigation();
  const profile = useProfile(profileId);

  const handlePress = () =>
    status === "draft"
      ? navigation.navigate(ROUTES.reportForm, { profileId, documentId })
      : navigation.navigate(ROUTES.report, { reportId: id });

  return (
    <Card isPadded={false}>
      <ReportedDocumentRow
        snapshot={documentSnapshot}
        subtitle={joinParts(profile?.displayName, formatSnapshotDate(documentSnapshot, locale))}
        onPress={handlePress}
      >
        <View style={styles.state}>
          <WrapRow>
            <ReportStatusBadge status={status} />
            {status !== "draft" && status !== "queued" && (
              <AppText variant="caption" color="secondaryText">
                {t("reports.list.sentOn", { date: formatDate(createdAt) })}
              </AppText>
            )}
          </WrapRow>
          {status === "queued" && (
            <AppText variant="secondary" color="secondaryText">
              {t("reports.list.queued")}
            </AppText>
          )}
        </View>
      </ReportedDocumentRow>
      {errorCode && (
        <View style={styles.rejection}>
          <Notice
            isAlert
            tone="danger"
            title={t("reports.notSent")}
            text={describeRejection(errorCode, t)}
          />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  rejection: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  state: { gap: 6, marginTop: 6 },
});

export default memo(ReportRow);
