import { dayFromNumber, firstDayOfYear } from "../../rules/days";
import { isTimeOff, pauseOn } from "../../rules/pauses";
import { useLocale } from "../providers/contexts";

/** Why a goal asks for nothing today, as "Starts Nov 1" or "Time off until Feb 4". It is null if the goal is under way. */
export const useWaitingText = (goal, { start, end }) => {
  const { t, format } = useLocale();
  const today = dayFromNumber(end);
  if (start > end)
    return t("goal.starts", {
      date: format.nearDay(dayFromNumber(start), firstDayOfYear(goal.year)),
    });
  const pause = pauseOn(goal, today);
  if (!pause) return null;
  return t(isTimeOff(pause) ? "timeOff.until" : "pause.until", {
    date: format.nearDay(pause.to, today),
  });
};
