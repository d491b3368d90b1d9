import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { washOf } from "../../constants/theme";
import { selectToday } from "../../redux/selectors/basics";
import { useLocale, useTheme } from "../providers/contexts";
import Label from "../ui/Label";
import Tap from "../ui/Tap";
import DayMarkers from "./DayMarkers";

/** react-native-calendars' `dayComponent`. Its own idea of today is not used. A completion's day is framed. */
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
    marker?.isFinish && t("completion.star"),
    marker?.pen && t("calendar.hasEntry"),
  ];

  return (
    <Tap
      testID={`day-${day}`}
      aria-label={listOf(spoken.filter(Boolean))}
      onPress={() => onPress(date)}
      style={[
        styles.cell,
        marker?.isFinish && {
          borderColor: colors.star,
          backgroundColor: washOf(colors.star, colors),
        },
        isToday && { backgroundColor: colors.tint },
      ]}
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
    minHeight: 64,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: "transparent",
    alignItems: "center",
  },
  number: { fontSize: 15 },
});
