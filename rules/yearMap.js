// A year's map has a row for each month and a column for each day of the month.
import { dayNumber, dayNumbersOf, monthOf, monthsOf } from "./days";
import { groupBy } from "./lists";

/** A day with several stars shows the first of these types that it has. */
const STAR_TYPES = ["goal_completed", "milestone", "landmark"];

/**
 * The months of `year` that have begun, and the places of their days up to today. A star takes its
 * day's place, so each of `starredDays` has a `type` and is not among `days`.
 */
export const mapOf = (year, today, stars) => {
  const months = monthsOf(year).filter((month) => month <= monthOf(today));
  const todayNumber = dayNumber(today);
  const starsByDay = groupBy(stars, ({ date }) => dayNumber(date));
  const days = [];
  const starredDays = [];
  months.forEach((month, row) =>
    dayNumbersOf(month).forEach((number, column) => {
      const types = starsByDay.get(number)?.map((star) => star.type);
      if (types) {
        const type = STAR_TYPES.find((each) => types.includes(each));
        starredDays.push({ type, row, column });
      } else if (number <= todayNumber) days.push({ number, row, column });
    }),
  );
  return { months, days, starredDays };
};

/**
 * Returns the `stateOf(dayNumber)` for the map of all goals. The more check-ins a day has, compared
 * with the busiest day, the darker it is. An empty day is never drawn as missed, since nothing may
 * have been due on it.
 */
export const shadesOf = (markers) => {
  const counts = new Map(
    Object.entries(markers).map(([date, { dots }]) => [
      dayNumber(date),
      dots.length,
    ]),
  );
  const busiest = Math.max(...counts.values());
  return (number) => {
    const count = counts.get(number) ?? 0;
    if (count === 0) return "rest";
    if (3 * count <= busiest) return "some";
    if (3 * count <= 2 * busiest) return "most";
    return "kept";
  };
};
