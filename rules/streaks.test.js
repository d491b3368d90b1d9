import { checkIn, checkInRun, goal, subGoal } from "../testing/records";
import { dayFromNumber } from "./days";
import { progressPercent } from "./progress";
import {
  bestStreak,
  checkedDays,
  currentStreak,
  heatMapPage,
  historySummary,
  latestDays,
} from "./streaks";

const daysOf = (...dates) =>
  checkedDays(dates.map((date) => checkIn("g", date)));

test.each([
  ["nothing checked", [], 0, 0],
  ["ending today", ["2028-02-28", "2028-02-29", "2028-03-01"], 3, 3],
  ["ending yesterday", ["2028-02-28", "2028-02-29"], 2, 2],
  ["ending the day before", ["2028-02-27", "2028-02-28"], 0, 2],
  ["a day that travel put in the future", ["2028-03-01", "2028-03-02"], 1, 2],
  ["a gap", ["2027-12-30", "2027-12-31", "2028-01-01", "2028-03-01"], 1, 3],
])("streaks on 1 March 2028: %s", (_name, dates, current, best) => {
  expect([
    currentStreak(daysOf(...dates), "2028-03-01"),
    bestStreak(daysOf(...dates)),
  ]).toEqual([current, best]);
});

test("an unchecked today is not yet a missed day, and a future one is not yet a kept one", () => {
  const run = checkInRun("g", "2027-06-09", 4);
  expect(historySummary(checkedDays(run), "2027-06-10")).toEqual({
    firstDay: "2027-06-06",
    total: 4,
    keptPercent: 100,
  });
  expect(historySummary(checkedDays(run), "2027-06-11").keptPercent).toBe(80);
  expect(historySummary(daysOf("2027-06-11"), "2027-06-10")).toMatchObject({
    total: 1,
    keptPercent: 0,
  });
});

test("heat map pages start on the first weekday and meet without a gap", () => {
  const pageOf = (page) =>
    Object.values(
      heatMapPage({ lastDay: "2027-06-10", weekStart: 1, weeks: 2, page }),
    ).map(dayFromNumber);
  expect([pageOf(1), pageOf(0)]).toEqual([
    ["2027-05-17", "2027-05-30"],
    ["2027-05-31", "2027-06-10"],
  ]);
});

test.each([
  [0, 0, "active", 0],
  [0, 0, "completed", 100],
  [1, 4, "completed", 100],
  [2, 3, "active", 67],
  [23, 40, "active", 58],
])(
  "%i of %i sub-goals on an %s goal is %i percent",
  (done, total, status, percent) => {
    const subGoals = Array.from({ length: total }, (_, index) =>
      subGoal("g", index, { done: index < done }),
    );
    expect(progressPercent(goal("g", { status }), subGoals)).toBe(percent);
  },
);

test.each([63, 64, 65, 66, 511, 512, 513, 5000])(
  "the latest days hold a whole streak of %i",
  (length) => {
    for (const lastDay of ["2027-06-09", "2027-06-10"]) {
      expect(
        currentStreak(
          latestDays(checkInRun("g", lastDay, length), "2027-06-10"),
          "2027-06-10",
        ),
      ).toBe(length);
    }
  },
);
