import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useSelector } from "react-redux";

import { ROUTES } from "../../constant/routes";
import { useLocale } from "../../hooks/useLocale";
import { selectIsRecordDownloaded } from "../../store/documents/documentSelectors";
import { selectAnalyteSeries } from "../../store/insights/trendSelectors";
import { createResultPoint, describeResult } from "../../utils/trendPoints";
import Notice from "../common/Notice";
import TrendList from "./TrendList";

const AnalyteTrend = ({ profileId, analyte }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const results = useSelector((state) => selectAnalyteSeries(state, profileId, analyte));
  const isDownloaded = useSelector((state) => selectIsRecordDownloaded(state, profileId));
  const points = useMemo(() => results.map(createResultPoint), [results]);

  return (
    <TrendList
      kind="results"
      points={points}
      notice={!isDownloaded && <Notice tone="warning" text={t("sync.partial")} />}
      describeSource={describeResult}
      onOpen={({ document }) =>
        navigation.push(ROUTES.document, { profileId, documentId: document.id })
      }
    />
  );
};

export default AnalyteTrend;
