import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { shallowEqual, useSelector } from "react-redux";

import { ROUTES } from "../../constant/routes";
import { useLocale } from "../../hooks/useLocale";
import { selectNeedsReview } from "../../store/userRecords/userRecordSelectors";
import { getMeasurementName } from "../../utils/measurements";
import { joinSpokenParts } from "../../utils/text";
import Button from "../common/Button";
import WrapRow from "../common/WrapRow";
import EntryGroup from "./EntryGroup";

/** The latest of a series' `readings`, any earlier one that needs review, and its actions. */
const MeasurementCard = ({ readings }) => {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const shownReadings = useSelector(
    (state) => readings.filter((entry, index) => index === 0 || selectNeedsReview(state, entry)),
    shallowEqual,
  );
  const { profileId, label, unit } = readings[0];
  const params = { profileId, measurement: { label, unit } };
  const name = getMeasurementName(readings[0], locale);
  const countText = t("personalRecord.readingCount", { count: readings.length });

  return (
    <EntryGroup entries={shownReadings}>
      <WrapRow style={styles.actions}>
        {readings.length > 1 && (
          <Button
            variant="text"
            icon="chart-line"
            title={t("personalRecord.history")}
            label={joinSpokenParts(t("personalRecord.history"), name, countText)}
            onPress={() => navigation.push(ROUTES.trend, params)}
            style={styles.button}
          />
        )}
        <Button
          variant="text"
          icon="plus"
          title={t("personalRecord.addReading")}
          label={t("personalRecord.addReadingTo", { name })}
          onPress={() => navigation.push(ROUTES.entryForm, params)}
          style={styles.button}
        />
      </WrapRow>
    </EntryGroup>
  );
};

const styles = StyleSheet.create({
  actions: { rowGap: 0 },
  button: { flexGrow: 1, minHeight: 48 },
});

export default MeasurementCard;
