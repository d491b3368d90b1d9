import { StyleSheet, View } from "react-native";
// The package's index would also load its agenda, its timeline and all of lodash.
import Calendar from "react-native-calendars/src/calendar";
import { useSelector } from "react-redux";
import { selectWeekStart } from "../../redux/selectors/basics";
import { selectCalendar, selectMonth } from "../../redux/selectors/calendar";
import { firstDayOf, sampleWeek } from "../../rules/days";
import { useLocale } from "../providers/contexts";
import Label from "../ui/Label";
import { layout } from "../ui/layout";
import DayCell from "./DayCell";

// The library caches its theme at mount, so it is given no colours: the cells draw their own.
const THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

/** The headings are hidden from screen readers, since each day says its own weekday. */
const Weekdays = () => {
  const { format } = useLocale();
  const weekStart = useSelector(selectWeekStart);
  return (
    <View aria-hidden style={styles.weekdays}>
      {sampleWeek(weekStart).map((day) => (
        <Label
          key={day}
          testID="weekday"
          kind="detail"
          tone="muted"
          centered
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={layout.fill}
        >
          {format.day(day, "weekdayShort")}
        </Label>
      ))}
    </View>
  );
};

/**
 * With `disableMonthChange` the patched library follows `current`, so the cells stay mounted from
 * month to month.
 */
const MonthGrid = ({ onOpenDay }) => {
  const month = useSelector(selectMonth);
  const { markers } = useSelector((state) => selectCalendar(state, month));
  const weekStart = useSelector(selectWeekStart);
  return (
    <Calendar
      current={firstDayOf(month)}
      firstDay={weekStart}
      markedDates={markers}
      dayComponent={DayCell}
      customHeader={Weekdays}
      onDayPress={({ dateString }) => onOpenDay(dateString)}
      hideExtraDays
      disableMonthChange
      theme={THEME}
      style={styles.grid}
    />
  );
};

export default MonthGrid;

const styles = StyleSheet.create({
  // Seven 44 px targets need more than the gutters leave of a 320 px screen.
  grid: { paddingLeft: 0, paddingRight: 0, marginHorizontal: -10 },
  weekdays: { flexDirection: "row", marginBottom: 6 },
});
