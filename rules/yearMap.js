// A year's map has a row for each month and a column for each day of the month.
import { isCompletion } from "./achievements";
import { dayNumber, dayNumbersOf, monthOf, monthsOf } from "./days";

/** The months of `year` that have begun, and the places of their days up to today. A star takes its day's place. */
export const mapOf = (year, today, achievements) => {
  const months = monthsOf(year).filter((month) => month <= monthOf(today));
  const todayNumber = dayNumber(today);
  const starred = new Set(achievements.map(({ date }) => dayNumber(date)));
  const days = months.flatMap((month, row) =>
    dayNumbersOf(month)
      .map((number, column) => ({ number, row, column }))
      .filter(({ number }) => number <= todayNumber && !starred.has(number)),
  );
  const starredDays = achievements
    .filter(({ date }) => months.includes(monthOf(date)))
    .map((achievement) => ({
      isFinish: isCompletion(achievement),
      row: months.indexOf(monthOf(achievement.date)),
      column: Number(achievement.date.slice(8)) - 1,
    }));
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
