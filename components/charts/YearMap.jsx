import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Path } from "react-native-svg";
import { GUTTER, MAX_WIDTH } from "../../constants/theme";
import { isCompletion } from "../../rules/achievements";
import {
  dayNumber,
  dayNumbersOf,
  firstDayOf,
  monthOf,
  monthsOf,
} from "../../rules/days";
import { useLocale, useTheme } from "../providers/contexts";
import Label from "../ui/Label";
import { layout } from "../ui/layout";
import Tap from "../ui/Tap";
import DayCells from "./DayCells";

const NAMES_WIDTH = 32;

const starAt = ([x, y], radius) => {
  const corners = Array.from({ length: 10 }, (_, corner) => {
    const [angle, reach] = [
      (corner * Math.PI) / 5,
      corner % 2 ? 0.48 * radius : radius,
    ];
    return `${(x + reach * Math.sin(angle)).toFixed(1)} ${(y - reach * Math.cos(angle)).toFixed(1)}`;
  });
  return `M${corners.join("L")}z`;
};

const discAt = ([x, y], radius) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

/**
 * A year as twelve rows of days. `stateOf` takes a day's number (see DayCells), and `stars`
 * are that year's achievements. With `onOpenMonth`, each row is taller and opens its month.
 */
const YearMap = ({ year, stateOf, stars, color, checkIns, onOpenMonth }) => {
  const colors = useTheme();
  const { t, format, listOf } = useLocale();
  const width =
    Math.min(useWindowDimensions().width, MAX_WIDTH) - 2 * GUTTER - NAMES_WIDTH;
  const step = { x: Math.round(width / 31), y: onOpenMonth ? 24 : 14 };
  const months = monthsOf(year);
  const named = (month, style) => format.day(firstDayOf(month), style);

  // A milestone is a star on a clear spot, and a completion one cut out of a solid disc.
  const drawStars = (centreOf) => {
    const [finishes, milestones] = [true, false].map((isFinish) =>
      stars
        .filter((star) => isCompletion(star) === isFinish)
        .map(({ date }) =>
          centreOf(
            months.indexOf(monthOf(date)),
            dayNumber(date) - dayNumber(firstDayOf(monthOf(date))),
          ),
        ),
    );
    return [
      ["clearing", milestones, discAt, 6.5, colors.ground],
      ["stars", milestones, starAt, 6.5, colors.star],
      ["finishes", finishes, discAt, 7.5, colors.star],
      ["cut-outs", finishes, starAt, 6, colors.ground],
    ].map(
      ([name, spots, shape, radius, fill]) =>
        spots.length > 0 && (
          <Path
            key={name}
            testID={`map-${name}`}
            d={spots.map((spot) => shape(spot, radius)).join("")}
            fill={fill}
          />
        ),
    );
  };

  const summary = listOf([
    format.digits(year),
    t("counts.checkIns", { count: checkIns }),
    t("counts.achievements", { count: stars.length }),
  ]);

  return (
    <View>
      <View
        accessible
        testID="year-map"
        role="img"
        aria-label={summary}
        style={styles.map}
      >
        <Label
          kind="tiny"
          tone="muted"
          allowFontScaling={false}
          style={{ lineHeight: step.y }}
        >
          {months.map((month) => named(month, "month")).join("\n")}
        </Label>
        <View style={layout.fill}>
          <DayCells
            rows={months.map((month) => dayNumbersOf(month).map(stateOf))}
            columns={31}
            step={step}
            cell={{ x: step.x - 2, y: step.y - (onOpenMonth ? 6 : 3) }}
            color={color}
            width="100%"
          >
            {drawStars}
          </DayCells>
        </View>
      </View>
      {onOpenMonth && (
        <View style={StyleSheet.absoluteFill}>
          {months.map((month) => (
            <Tap
              key={month}
              testID={`month-${month}`}
              aria-label={named(month, "monthYear")}
              onPress={() => onOpenMonth(month)}
              pressedStyle={{ backgroundColor: colors.banner }}
              style={layout.fill}
            />
          ))}
        </View>
      )}
    </View>
  );
};

export default YearMap;

const styles = StyleSheet.create({
  map: { flexDirection: "row", gap: 6 },
});
