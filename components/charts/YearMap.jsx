import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg from "react-native-svg";
import { useSelector } from "react-redux";
import { GUTTER, MAX_WIDTH } from "../../constants/theme";
import { selectToday } from "../../redux/selectors/basics";
import { firstDayOf } from "../../rules/days";
import { isLandmark } from "../../rules/landmarks";
import { mapOf } from "../../rules/yearMap";
import { useLocale, useTheme } from "../providers/contexts";
import Label from "../ui/Label";
import { layout } from "../ui/layout";
import Tap from "../ui/Tap";
import DayCells from "./DayCells";
import MapStars, { STAR_REACH } from "./MapStars";

const COLUMNS = 31;
const NAMES_WIDTH = 32;

const SHORT_ROWS = { rowHeight: 2 * STAR_REACH, cellHeight: 11 };
const TALL_ROWS = { rowHeight: 24, cellHeight: 19 };

/**
 * A year up to today, with a row of days for each month. `stateOf` gives the state of a day's
 * number, and `stars` are that year's. With `onOpenMonth`, each row opens its month.
 */
const YearMap = ({ year, stateOf, stars, color, checkIns, onOpenMonth }) => {
  const colors = useTheme();
  const { t, format, listOf, rtl } = useLocale();
  const today = useSelector(selectToday);
  const screenWidth = Math.min(useWindowDimensions().width, MAX_WIDTH);
  const { months, days, starredDays } = mapOf(year, today, stars);
  if (months.length === 0) return null;

  const { rowHeight, cellHeight } = onOpenMonth ? TALL_ROWS : SHORT_ROWS;
  const columnWidth = Math.round(
    (screenWidth - 2 * GUTTER - NAMES_WIDTH) / COLUMNS,
  );
  // A phone cuts off whatever lies outside an SVG, and a star is wider than its column.
  const margin = Math.max(STAR_REACH, columnWidth / 2);
  const width = (COLUMNS - 1) * columnWidth + 2 * margin;
  const height = months.length * rowHeight;
  const xOf = (column) =>
    margin + (rtl ? COLUMNS - 1 - column : column) * columnWidth;
  const yOf = (row) => (row + 0.5) * rowHeight;

  const cells = days.map(({ number, row, column }) => ({
    state: stateOf(number),
    x: xOf(column),
    y: yOf(row),
  }));
  const spots = starredDays.map(({ type, row, column }) => ({
    type,
    x: xOf(column),
    y: yOf(row),
  }));
  const nameOf = (month, style) => format.day(firstDayOf(month), style);
  const landmarks = stars.filter(isLandmark).length;
  const summary = listOf([
    format.digits(year),
    t("counts.checkIns", { count: checkIns }),
    t("counts.achievements", { count: stars.length - landmarks }),
    ...(landmarks > 0 ? [t("counts.landmarks", { count: landmarks })] : []),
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
          testID="map-months"
          kind="tiny"
          tone="muted"
          allowFontScaling={false}
          style={{ lineHeight: rowHeight }}
        >
          {months.map((month) => nameOf(month, "month")).join("\n")}
        </Label>
        <View style={layout.fill}>
          <Svg
            aria-hidden
            viewBox={`0 0 ${width} ${height}`}
            preserveAspectRatio="none"
            width="100%"
            height={height}
          >
            <DayCells
              cells={cells}
              cellSize={{ width: columnWidth - 2, height: cellHeight }}
              columnWidth={columnWidth}
              color={color}
            />
            <MapStars spots={spots} />
          </Svg>
        </View>
      </View>
      {onOpenMonth && (
        <View style={StyleSheet.absoluteFill}>
          {months.map((month) => (
            <Tap
              key={month}
              testID={`month-${month}`}
              aria-label={nameOf(month, "monthYear")}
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
