import {
  amounts,
  figures,
  madeOn,
  MONDAY,
  on,
  paused,
  weeksOf,
} from "../testing/figures";
import { monthly, TODAY, weekly } from "../testing/records";
import { dueToday, isDueOn } from "./effort";
import { fromNowOn } from "./rhythms";

const GYM = weekly(3, [1, 3, 5]);
const raised = (from, to) => ({
  rhythms: fromNowOn(weekly(from), { per: "week", times: to }, TODAY),
});
const WORDS = {
  count: { target: 50, unit: "words" },
  targetDate: "2027-06-09",
};

test.each([
  ["a daily goal", {}, [], true],
  ["a daily goal on time off", paused(TODAY, TODAY), [], false],
  ["Monday, Wednesday and Friday", GYM, on(MONDAY), false],
  ["Thursdays", weekly(1, [4]), [], true],
  ["Thursdays, done on Monday instead", weekly(1, [4]), on(MONDAY), false],
  ["three a week, with four days left", weekly(3), [], false],
  ["four a week, with four days left", weekly(4), [], true],
  [
    "four a week, made on Monday",
    { ...weekly(4), ...madeOn(MONDAY) },
    [],
    true,
  ],
  ["four a week, made today", { ...weekly(4), ...madeOn(TODAY) }, [], false],
  ["four a week, raised today", raised(4, 5), [], false],
  ["six a week, which is out of reach", weekly(6), [], false],
  [
    "two a week, both done, then raised to five",
    raised(2, 5),
    on(MONDAY, "2027-06-08"),
    false,
  ],
  ["20 a month, with 21 days left", monthly(20), [], false],
  ["a goal for next year", { year: 2028 }, [], false],
  ["a goal that starts tomorrow", { startDate: "2027-06-11" }, [], false],
  ["a goal that starts today", { startDate: TODAY }, [], true],
  ["a goal made under a fast clock", madeOn("2027-08-01"), [], true],
  [
    "an open count after its target date",
    WORDS,
    amounts({ [MONDAY]: 49 }),
    true,
  ],
  [
    "a reached count after its target date",
    WORDS,
    amounts({ [MONDAY]: 51 }),
    false,
  ],
  [
    "a reached count on its target date",
    { ...WORDS, targetDate: TODAY },
    amounts({ [MONDAY]: 51 }),
    true,
  ],
])("due today: %s", (_name, fields, checkIns, isDue) => {
  expect(figures(fields, checkIns).isDue).toBe(isDue);
});

test.each([
  [
    "the gym, made and kept on Friday 1 January",
    GYM,
    on("2027-01-01"),
    ["2027-01-02", "2027-01-03"],
  ],
  [
    "the gym, with Monday off",
    { ...GYM, ...paused(MONDAY, MONDAY) },
    on("2027-06-09", "2027-06-11"),
    ["2027-06-12", "2027-06-13"],
  ],
  [
    "15 a month, with 12 days left",
    monthly(15),
    [],
    ["2027-06-19", "2027-06-30"],
  ],
])("no catching up: %s", (_name, fields, checkIns, days) => {
  expect(days.map((day) => figures(fields, checkIns, day).isDue)).toEqual([
    false,
    false,
  ]);
});

test("Monday to Friday, kept for four weeks, is due on Monday with its streak whole", () => {
  expect(
    figures(weekly(5, [1, 2, 3, 4, 5]), weeksOf(5, 5, 5, 5), MONDAY),
  ).toMatchObject({ streak: 4, isDue: true });
});

test("a reached count has no misses after its target date", () => {
  const checkIns = amounts({ "2027-06-08": 20, "2027-06-09": 31 });
  expect(figures(WORDS, checkIns, "2027-06-20")).toMatchObject({
    keptPercent: 100,
    streak: 0,
    bestStreak: 2,
  });
});

test("a Friday goal is due on coming Fridays alone, and on the week's last day once Friday is missed", () => {
  const dueDays = (today) => {
    const effort = figures(weekly(1, [5]), [], today);
    return [0, 1, 2, 3, 4, 5, 6, 7, 8].filter((days) =>
      isDueOn(effort, effort.end + days),
    );
  };
  expect([dueDays(TODAY), dueDays("2027-06-12")]).toEqual([
    [1, 8],
    [1, 6],
  ]);
});

test("the banner counts the goals that are due or checked", () => {
  const efforts = [
    figures({}, []),
    figures(weekly(1), []),
    figures(weekly(1), on(TODAY)),
  ];
  expect(dueToday(efforts)).toEqual({ done: 1, total: 2 });
});
