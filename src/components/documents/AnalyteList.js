import { useNavigation } from "@react-navigation/native";

import { ROUTES } from "../../constant/routes";
import { useDocumentValidity } from "../../hooks/useDocumentValidity";
import { useLocale } from "../../hooks/useLocale";
import { countMarkers, isNumber } from "../../utils/analytes";
import AppText from "../common/AppText";
import Notice from "../common/Notice";
import RowGroup from "../common/RowGroup";
import Section from "../common/Section";
import AnalyteRow from "./AnalyteRow";

const AnalyteList = ({ document }) => {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { analytes } = document.payload;
  const { outOfRangeCount } = countMarkers(analytes);

  const { isVoid } = useDocumentValidity(document);
  const hasTrend = ({ value }) => isNumber(value) && !isVoid;
  const openTrend = ({ name, loincCode, unit }) =>
    navigation.push(ROUTES.trend, {
      profileId: document.profileId,
      analyte: { name, loincCode, unit },
    });

  if (analytes.length === 0) return <Notice tone="neutral" text={t("analytes.none")} />;
  return (
    <Section
      title={t("analytes.title")}
      trailing={
        outOfRangeCount > 0 && (
          <AppText variant="secondary" color="secondaryText">
            {t("analytes.outOfRangeSummary", { outOfRangeCount, totalCount: analytes.length })}
          </AppText>
        )
      }
    >
      <RowGroup>
        {analytes.map((analyte, index) => (
          <AnalyteRow
            key={index}
            analyte={analyte}
            onPress={hasTrend(analyte) ? () => openTrend(analyte) : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default AnalyteList;
