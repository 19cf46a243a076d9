import { StyleSheet } from "react-native";

import { SPACING } from "../../constant/theme";
import { useLocale } from "../../hooks/useLocale";
import { addToCalendarDate, getToday } from "../../utils/dates";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import DateField from "../common/DateField";
import WrapRow from "../common/WrapRow";

export const ALL_DATES = { name: "all", from: null, to: null };
const PRESET_MONTH_COUNTS = { all: null, threeMonths: 3, year: 12, custom: null };

const createPeriod = (name) => {
  const monthCount = PRESET_MONTH_COUNTS[name];
  return {
    name,
    from: monthCount && addToCalendarDate(getToday(), -monthCount, "months"),
    to: null,
  };
};

/** `period` is `{ name, from, to }`. */
const PeriodFilter = ({ period, onChange }) => {
  const { t } = useLocale();
  const isReversed = Boolean(period.from && period.to) && period.to < period.from;

  return (
    <>
      <ChipRow label={t("documents.periods.custom")}>
        {Object.keys(PRESET_MONTH_COUNTS).map((name) => (
          <Chip
            key={name}
            title={t(`documents.periods.${name}`)}
            icon={name === "custom" ? "calendar-outline" : undefined}
            isSelected={name === period.name}
            onPress={() => name !== period.name && onChange(createPeriod(name))}
          />
        ))}
      </ChipRow>
      {period.name === "custom" && (
        <WrapRow style={styles.fields}>
          {["from", "to"].map((limit) => (
            <DateField
              key={limit}
              isClearable
              label={t(`documents.periods.${limit}`)}
              placeholder={t("documents.periods.any")}
              value={period[limit]}
              error={limit === "to" && isReversed && t("documents.periods.reversed")}
              onChange={(date) => onChange({ ...period, [limit]: date })}
              style={styles.field}
            />
          ))}
        </WrapRow>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  fields: { alignItems: "flex-start", rowGap: SPACING.md, paddingBottom: SPACING.sm },
  field: { flexGrow: 1, flexBasis: 200 },
});

export default PeriodFilter;
