import { useSelector } from "react-redux";
import { selectWeekStart } from "../../redux/selectors/basics";
import { sampleWeek, weekdayOf } from "../../rules/days";
import { hasNumber } from "../../rules/rhythms";
import { useLocale } from "../providers/contexts";

/** Gives a function that words a rhythm: "Daily", "3 days a week" or "Mon, Wed, Fri". */
export const useRhythmText = () => {
  const { t, format, listOf } = useLocale();
  const weekStart = useSelector(selectWeekStart);
  return ({ per, times, weekdays }) => {
    if (!hasNumber({ per })) return t(`rhythm.${per}`);
    if (!weekdays?.length) return t(`timesPer.${per}`, { count: times });
    const days = sampleWeek(weekStart).filter((day) =>
      weekdays.includes(weekdayOf(day)),
    );
    return listOf(days.map((day) => format.day(day, "weekdayShort")));
  };
};
