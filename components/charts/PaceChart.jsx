import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { GUTTER, MAX_WIDTH } from "../../constants/theme";
import { chartPoints } from "../../rules/pace";
import { usePaceText } from "../goals/usePaceText";
import { useLocale, useTheme } from "../providers/contexts";
import Label from "../ui/Label";

const HEIGHT = 96;
const DOT_RADIUS = 4;

/**
 * A goal's total against its pace `line` (see `selectPaceLine`). Time runs in the language's
 * reading direction.
 */
const PaceChart = ({ line: { measure, days, pace }, today, color }) => {
  const colors = useTheme();
  const { t, format, listOf, rtl } = useLocale();
  const paceText = usePaceText();
  const width = Math.min(useWindowDimensions().width, MAX_WIDTH) - 2 * GUTTER;
  const { total, target, unit, before } = measure;

  // The plot is inset by the dot's radius, since a phone clips whatever leaves the SVG.
  const xOf = (share) =>
    DOT_RADIUS + (rtl ? 1 - share : share) * (width - 2 * DOT_RADIUS);
  const yOf = (amount) =>
    DOT_RADIUS +
    (1 - amount / Math.max(target, total)) * (HEIGHT - 2 * DOT_RADIUS);
  const at = (share, amount) =>
    `${xOf(share).toFixed(1)} ${yOf(amount).toFixed(1)}`;

  const points = chartPoints(measure, days, today);
  const todayShare = points[points.length - 1].share;
  const curve = `M${points.map((point) => at(point.share, point.total)).join("L")}`;
  const amount = format.amount(target, unit);
  const summary = listOf([
    t("pace.chart"),
    t("count.outOf", { figure: format.number(total), amount }),
    paceText(pace.lead, unit),
  ]);

  return (
    <View accessible testID="pace-chart" role="img" aria-label={summary}>
      <Label kind="tiny" tone="muted" style={styles.target}>
        {amount}
      </Label>
      <Svg width={width} height={HEIGHT}>
        <Path d={`M${at(0, 0)}L${at(1, 0)}`} stroke={colors.track} />
        <Path
          d={`M${at(0, before)}L${at(1, target)}`}
          stroke={colors.outline}
          strokeDasharray={[4, 4]}
        />
        <Path
          d={`${curve}L${at(todayShare, 0)}L${at(0, 0)}z`}
          fill={color}
          opacity={0.15}
        />
        <Path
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
          {format.nearDay(days.first, today)}
        </Label>
        <Label kind="tiny" tone="muted">
          {format.nearDay(days.last, today)}
        </Label>
      </View>
    </View>
  );
};

export default PaceChart;

const styles = StyleSheet.create({
  target: { alignSelf: "flex-end" },
  dates: { flexDirection: "row", justifyContent: "space-between" },
});
