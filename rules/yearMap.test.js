import { star } from "../testing/records";
import { dayNumber } from "./days";
import { mapOf, shadesOf } from "./yearMap";

test.each([
  [2027, 12, 365],
  [2028, 3, 61],
  [2029, 0, 0],
])(
  "on 1 March 2028, the map of %i has %i months and %i days",
  (year, months, days) => {
    const map = mapOf(year, "2028-03-01", []);
    expect([map.months.length, map.days.length]).toEqual([months, days]);
  },
);

test("an achievement takes its day's place, unless its month has no row yet", () => {
  const { days, starredDays } = mapOf(2027, "2027-06-10", [
    star("Run", "2027-01-01"),
    star("Run", "2027-05-31", { type: "goal_completed" }),
    star("Run", "2027-07-01"),
  ]);
  expect(days[0]).toMatchObject({ row: 0, column: 1 });
  expect(starredDays).toEqual([
    { type: "milestone", row: 0, column: 0 },
    { type: "goal_completed", row: 4, column: 30 },
  ]);
});

test("a day's shade is its share of the busiest day, in thirds", () => {
  const dates = [1, 2, 3, 4, 5, 6, 7].map((day) => `2027-06-0${day}`);
  const markers = Object.fromEntries(
    dates.map((date, dots) => [date, { dots: Array(dots) }]),
  );
  expect(dates.map(dayNumber).map(shadesOf(markers)).join(" ")).toBe(
    "rest some some most most kept kept",
  );
});
