import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useSelector } from "react-redux";

import { ROUTES } from "../../constant/routes";
import { useLocale } from "../../hooks/useLocale";
import { selectMeasurementSeries } from "../../store/insights/trendSelectors";
import { createMeasurementPoint, describeMeasurement } from "../../utils/trendPoints";
import Notice from "../common/Notice";
import TrendList from "./TrendList";

const MeasurementTrend = ({ profileId, measurement }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const entries = useSelector((state) => selectMeasurementSeries(state, profileId, measurement));
  const points = useMemo(() => entries.map(createMeasurementPoint), [entries]);

  return (
    <TrendList
      kind="measurements"
      points={points}
      notice={<Notice icon="account-edit-outline" text={t("personalRecord.notice")} />}
      describeSource={describeMeasurement}
      onOpen={({ id }) => navigation.push(ROUTES.entryForm, { profileId, entryId: id })}
    />
  );
};

export default MeasurementTrend;
