import { useLocale } from "../providers/contexts";
import LegendRow from "./LegendRow";

/** A goal's checked days in the month, or its achievements if it has only those. */
const MonthLegendRow = ({ days, achievements, ...row }) => {
  const { t } = useLocale();
  const figure =
    days === 0 && achievements > 0
      ? t("counts.achievements", { count: achievements })
      : t("common.days", { count: days });
  return <LegendRow figure={figure} {...row} />;
};

export default MonthLegendRow;
