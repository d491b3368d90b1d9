import { memo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { GUTTER, MAX_WIDTH } from "../../constants/theme";
import { dayFromNumber, dayNumber, sampleWeek } from "../../rules/days";
import { heatMapPage } from "../../rules/streaks";
import { useLocale, useTheme } from "../providers/contexts";
import Label from "../ui/Label";
import Stepper from "../ui/Stepper";

const STEP = 17;
const LABEL_WIDTH = 38;

// A square is drawn small and outlined, which rounds its corners. A missed day's is
// smaller, so the two differ by more than colour.
const square = (column, row, side) =>
  `M${(column + 0.5) * STEP - side / 2} ${(row + 0.5) * STEP - side / 2}h${side}v${side}h${-side}z`;

/** A column a week and a row a weekday, paged back as far as `firstDay`. */
const HeatMap = ({ days, firstDay, lastDay, color }) => {
  const colors = useTheme();
  const { t, format, rtl, listOf } = useLocale();
  const { weekStart } = useLocale();
  const width =
    Math.min(useWindowDimensions().width, MAX_WIDTH) - 2 * GUTTER - LABEL_WIDTH;
  const weeks = Math.floor(width / STEP);
  const [page, setPage] = useState(0);
  const { first, last } = heatMapPage({ lastDay, weekStart, weeks, page });

  const paths = { kept: "", missed: "" };
  let keptCount = 0;
  for (let day = first; day <= last; day += 1) {
    const week = Math.floor((day - first) / 7);
    const [column, row] = [rtl ? weeks - 1 - week : week, (day - first) % 7];
    if (days.has(day)) {
      paths.kept += square(column, row, 9);
      keptCount += 1;
    } else paths.missed += square(column, row, 6);
  }
  const [from, to] = [first, last].map((day) =>
    format.day(dayFromNumber(day), "medium"),
  );
  const range = t("history.range", { from, to });

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={listOf([range, t("counts.checkIns", { count: keptCount })])}
        style={styles.map}
      >
        <View style={styles.weekdays}>
          {sampleWeek(weekStart).map((day) => (
            <Label
              key={day}
              kind="tiny"
              tone="muted"
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.weekday}
            >
              {format.day(day, "weekdayShort")}
            </Label>
          ))}
        </View>
        <Svg width={weeks * STEP} height={7 * STEP}>
          <Path
            d={paths.missed}
            fill={colors.hairline}
            stroke={colors.hairline}
            strokeWidth={5}
            strokeLinejoin="round"
          />
          <Path
            testID="heat-map-kept"
            d={paths.kept}
            fill={color}
            stroke={color}
            strokeWidth={5}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Stepper
        back={{
          label: t("history.earlier"),
          size: 18,
          disabled: first <= dayNumber(firstDay),
          onPress: () => setPage(page + 1),
        }}
        forward={{
          label: t("history.later"),
          size: 18,
          disabled: page === 0,
          onPress: () => setPage(page - 1),
        }}
      >
        <Label kind="detail" tone="muted" centered>
          {range}
        </Label>
      </Stepper>
    </View>
  );
};

export default memo(HeatMap);

const styles = StyleSheet.create({
  map: { flexDirection: "row", justifyContent: "space-between" },
  weekdays: { width: LABEL_WIDTH },
  weekday: { height: STEP, lineHeight: STEP },
});
