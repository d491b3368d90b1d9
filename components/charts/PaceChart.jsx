import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { GUTTER, MAX_WIDTH } from "../../constants/theme";
import { chartPoints } from "../../rules/chartPoints";
import { dayFromNumber, dayNumber } from "../../rules/days";
import { useMeasureText } from "../goals/useMeasureText";
import { useLocale, useTheme } from "../providers/contexts";
import Label from "../ui/Label";

const HEIGHT = 96;
const DOT_RADIUS = 4;

/**
 * A goal's `measure` against the line of its `pace` (see rules/pace.js). Time runs in the
 * language's reading direction.
 */
const PaceChart = ({ measure, pace: { days, lead }, today, color }) => {
  const colors = useTheme();
  const { t, format, listOf, rtl } = useLocale();
  const { standingText, leadText } = useMeasureText();
  const width = Math.min(useWindowDimensions().width, MAX_WIDTH) - 2 * GUTTER;
  const { total, origin, start, target, unit } = measure;
  const points = chartPoints(measure, days, dayNumber(today));
  const totals = [origin, target, ...points.map((point) => point.total)];
  const top = Math.max(...totals);
  const bottom = Math.min(...totals);

  // The plot is inset by the dot's radius, since a phone clips whatever leaves the SVG.
  const xOf = (share) =>
    DOT_RADIUS + (rtl ? 1 - share : share) * (width - 2 * DOT_RADIUS);
  const yOf = (amount) =>
    DOT_RADIUS + ((top - amount) / (top - bottom)) * (HEIGHT - 2 * DOT_RADIUS);
  const at = (share, amount) =>
    `${xOf(share).toFixed(1)} ${yOf(amount).toFixed(1)}`;

  const todayShare = points[points.length - 1].share;
  const curve = `M${points.map((point) => at(point.share, point.total)).join("L")}`;
  const summary = listOf([
    t("pace.chart"),
    standingText(measure),
    leadText(lead, unit),
  ]);
  const endText = (day, amount) =>
    listOf([
      format.nearDay(dayFromNumber(day), today),
      format.amount(amount, unit),
    ]);

  return (
    <View accessible testID="pace-chart" role="img" aria-label={summary}>
      <Svg width={width} height={HEIGHT}>
        <Path d={`M${at(0, bottom)}L${at(1, bottom)}`} stroke={colors.track} />
        <Path
          d={`M${at(0, start)}L${at(1, target)}`}
          stroke={colors.outline}
          strokeDasharray={[4, 4]}
        />
        <Path
          testID="pace-curve"
          d={curve}
          fill="none"
          stroke={color}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle
          cx={xOf(todayShare)}
          cy={yOf(total)}
          r={DOT_RADIUS}
          fill={color}
        />
      </Svg>
      <View style={styles.dates}>
        <Label kind="tiny" tone="muted">
          {endText(days.first, start)}
        </Label>
        <Label kind="tiny" tone="muted">
          {endText(days.last, target)}
        </Label>
      </View>
    </View>
  );
};

export default PaceChart;

const styles = StyleSheet.create({
  dates: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
});
