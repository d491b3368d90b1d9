import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { washOf } from "../../constants/theme";
import { selectToday } from "../../redux/selectors/basics";
import { emptyMarker, fitMarkers } from "../../rules/markers";
import { useLocale, useTheme } from "../providers/contexts";
import Tap from "../ui/Tap";
import DayText from "./DayText";

/** One day of the month, as react-native-calendars' `dayComponent`. A day with a completion is framed. */
const DayCell = ({ date, marking, onPress }) => {
  const colors = useTheme();
  const { t, format, listOf } = useLocale();
  const today = useSelector(selectToday);
  const day = date.dateString;
  const isToday = day === today;
  const marker = marking ?? emptyMarker();
  const { dots, achievementCount, landmarkCount, isFinish, pen } = marker;
  const { moreDots, moreStars } = fitMarkers(marker);
  const overflows = [moreDots, moreStars].filter((count) => count > 0);
  const spoken = [
    isToday && t("common.today"),
    format.day(day, "full"),
    dots.length > 0 && t("counts.checkIns", { count: dots.length }),
    achievementCount > 0 &&
      t("counts.achievements", { count: achievementCount }),
    isFinish && t("completion.star"),
    landmarkCount > 0 && t("counts.landmarks", { count: landmarkCount }),
    pen && t("calendar.hasEntry"),
    // Voice control finds a button by the text on it, which on a crowded day is such as "9 +3".
    overflows.length > 0 && format.digits([date.day, ...overflows].join(" +")),
  ];

  return (
    <Tap
      testID={`day-${day}`}
      aria-label={listOf(spoken.filter(Boolean))}
      onPress={() => onPress(date)}
      style={[
        styles.cell,
        isFinish && {
          borderColor: colors.star,
          backgroundColor: washOf(colors.star, colors),
        },
        isToday && { backgroundColor: colors.tint },
      ]}
    >
      <DayText
        number={date.day}
        marker={marker}
        isToday={isToday}
        isFuture={day > today}
      />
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
  },
});
