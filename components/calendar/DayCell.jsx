import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { selectToday } from "../../redux/selectors/basics";
import { useLocale, useTheme } from "../providers/contexts";
import Label from "../ui/Label";
import Tap from "../ui/Tap";
import DayMarkers from "./DayMarkers";

/** react-native-calendars' `dayComponent`. Its own idea of today is not used. */
const DayCell = ({ date, marking: marker, onPress }) => {
  const colors = useTheme();
  const { t, format, listOf } = useLocale();
  const today = useSelector(selectToday);
  const day = date.dateString;
  const isToday = day === today;
  const spoken = [
    isToday && t("common.today"),
    format.day(day, "full"),
    marker?.dots.length && t("counts.checkIns", { count: marker.dots.length }),
    marker?.stars && t("counts.achievements", { count: marker.stars }),
    marker?.pen && t("calendar.hasEntry"),
  ];

  return (
    <Tap
      testID={`day-${day}`}
      aria-label={listOf(spoken.filter(Boolean))}
      onPress={() => onPress(date)}
      style={[styles.cell, isToday && { backgroundColor: colors.tint }]}
    >
      <Label
        kind={isToday ? "strong" : "body"}
        tone={day > today ? "muted" : "text"}
        centered
        maxFontSizeMultiplier={1.6}
        style={styles.number}
      >
        {format.digits(date.day)}
      </Label>
      {marker && <DayMarkers marker={marker} />}
    </Tap>
  );
};

export default DayCell;

const styles = StyleSheet.create({
  cell: {
    alignSelf: "stretch",
    minHeight: 62,
    paddingVertical: 3,
    borderRadius: 10,
    alignItems: "center",
    gap: 2,
  },
  number: { fontSize: 15 },
});
