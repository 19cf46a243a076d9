import ScreenLayout from "../../components/common/ScreenLayout";
import AnalyteTrend from "../../components/trends/AnalyteTrend";
import MeasurementTrend from "../../components/trends/MeasurementTrend";
import { useLocale } from "../../hooks/useLocale";
import { useProfile } from "../../hooks/useProfile";
import { getMeasurementName } from "../../utils/measurements";

const TrendScreen = ({ route }) => {
  const { profileId, analyte, measurement } = route.params;
  const locale = useLocale();
  const profile = useProfile(profileId);

  return (
    <ScreenLayout
      title={analyte ? analyte.name : getMeasurementName(measurement, locale)}
      subtitle={profile?.displayName}
      showsRecord
      isScrollable={false}
    >
      {analyte ? (
        <AnalyteTrend profileId={profileId} analyte={analyte} />
      ) : (
        <MeasurementTrend profileId={profileId} measurement={measurement} />
      )}
    </ScreenLayout>
  );
};

export default TrendScreen;
