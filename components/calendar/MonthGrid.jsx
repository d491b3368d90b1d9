import { StyleSheet } from "react-native";
// The package's index would also load its agenda, its timeline and all of lodash.
import Calendar from "react-native-calendars/src/calendar";
import { firstDayOf } from "../../rules/days";
import { useLocale } from "../providers/contexts";
import DayCell from "./DayCell";

// The library caches its theme at mount, so it is given no colours: the cells draw their own.
const THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };
const NoHeader = () => null;

const MonthGrid = ({ month, markers, onOpenDay }) => (
  <Calendar
    key={month}
    current={firstDayOf(month)}
    firstDay={useLocale().weekStart}
    markedDates={markers}
    dayComponent={DayCell}
    customHeader={NoHeader}
    onDayPress={({ dateString }) => onOpenDay(dateString)}
    hideExtraDays
    disableMonthChange
    theme={THEME}
    style={styles.grid}
  />
);

export default MonthGrid;

const styles = StyleSheet.create({ grid: { paddingLeft: 0, paddingRight: 0 } });
