import { useSelector } from "react-redux";
import { selectEffort } from "../../redux/selectors/checkIns";

/** See rules/effort.js. Its figures are null while some check-ins cannot be read. */
export const useEffort = (goal) => {
  return useSelector((state) => selectEffort(state, goal));
};

/** Words `count` by a plural `key`. */
export const counted = (t, key, count) =>
  count === null ? "–" : t(key, { count });

/** The best run, in the unit that the goal aims at. */
export const bestRunOf = ({ week, dayStreak }) =>
  week
    ? { unit: "weeks", count: week.streak.best }
    : { unit: "days", count: dayStreak.best };
