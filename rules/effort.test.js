// Today, 10 June 2027, is a Thursday. Weeks start on Monday here.
import {
  asideSince,
  checkIn,
  checkInRun,
  goal,
  monthly,
  TODAY,
  weekly,
} from "../testing/records";
import { addDays, dayNumber } from "./days";
import {
  dayState,
  dueToday,
  effortOf,
  isDueOn,
  keptPercent,
  lifetimeOf,
} from "./effort";
import { resumedPauses } from "./pauses";
import { tallyBetween } from "./periods";
import { fromNowOn } from "./rhythms";

const MONDAY = "2027-06-07";
const on = (...dates) => dates.map((date) => checkIn("g", date));

/** That many check-ins in each of the weeks that lead up to this one. */
const weeksOf = (...counts) =>
  counts.flatMap((count, index) =>
    checkInRun(
      "g",
      addDays(MONDAY, 7 * (index - counts.length) + count - 1),
      count,
    ),
  );

const figures = (fields, checkIns, today = TODAY, completedOn = undefined) => {
  const effort = effortOf(goal("g", fields), checkIns, today, 1, completedOn);
  return { ...effort, ...lifetimeOf(effort) };
};

const statesFrom = (effort, first, length) =>
  Array.from({ length }, (_, index) =>
    dayState(effort, dayNumber(first) + index),
  );

test("20 weeks at two a week stand when the aim is raised to three from now on", () => {
  const rhythms = fromNowOn(weekly(2), { per: "week", times: 3 }, TODAY);
  const past = weeksOf(...Array(20).fill(2));
  expect(figures({ rhythms }, past)).toMatchObject({
    streak: 20,
    unit: "weeks",
    keptPercent: 100,
    thisPeriod: { done: 0, total: 3 },
  });
  expect(figures({ rhythms }, [...past, ...on(MONDAY, TODAY)]).streak).toBe(21);
  expect(figures(weekly(3), past)).toMatchObject({ streak: 0, keptPercent: 0 });
});

test("90 perfect days, set aside for 90 and resumed, are 100% kept", () => {
  const pauses = resumedPauses(asideSince("2027-03-31"), "2027-06-29");
  const effort = figures(
    { pauses },
    checkInRun("g", "2027-03-31", 90),
    "2027-06-29",
  );
  expect(effort).toMatchObject({
    keptPercent: 100,
    dayStreak: 0,
    bestDayStreak: 90,
    isDue: true,
  });
  expect(statesFrom(effort, "2027-01-01", 365)).not.toContain("missed");
});

test("a date night in each of four months is four months in a row", () => {
  const nights = on("2027-03-01", "2027-04-30", "2027-05-14", "2027-06-05");
  expect(figures(monthly(1), nights)).toMatchObject({
    streak: 4,
    unit: "months",
    keptPercent: 100,
    isDue: false,
  });
});

test("time off on one day of a short week passes that week over", () => {
  const checkIns = weeksOf(3, 2, 3);
  const pauses = [{ from: "2027-05-30", to: "2027-05-30" }];
  expect(figures(weekly(3), checkIns)).toMatchObject({
    streak: 1,
    keptPercent: 67,
  });
  expect(figures({ ...weekly(3), pauses }, checkIns)).toMatchObject({
    streak: 2,
    keptPercent: 100,
  });
});

test("a week streak crosses New Year, and the shared week is the year's that has most of it", () => {
  const checkIns = on("2026-12-31", "2027-01-01", "2027-01-04", "2027-01-05");
  const effort = figures(weekly(2), checkIns, "2027-01-06");
  const tally = (year) =>
    tallyBetween(
      effort,
      dayNumber(`${year}-01-01`),
      dayNumber(`${year}-12-31`),
    );
  expect([effort.streak, tally(2026).met, tally(2027).met]).toEqual([2, 1, 1]);
});

test("weeks under a daily rhythm are passed over, and their missed days stay missed", () => {
  const rhythms = fromNowOn({}, { per: "week", times: 2 }, "2027-05-31");
  const effort = figures({ rhythms }, weeksOf(7, 6, 2));
  expect(effort).toMatchObject({ streak: 1, keptPercent: 100 });
  expect(statesFrom(effort, "2027-05-29", 5)).toEqual([
    "kept",
    "missed",
    "kept",
    "kept",
    "rest",
  ]);
});

test("an any-time goal has a day streak, and no misses or share", () => {
  const effort = figures(
    { rhythms: [{ from: null, per: "any" }] },
    on(MONDAY, "2027-06-09"),
  );
  expect(effort).toMatchObject({
    streak: 1,
    unit: "days",
    keptPercent: null,
    isDue: false,
  });
  expect(statesFrom(effort, "2027-06-06", 5)).toEqual([
    "blank",
    "kept",
    "rest",
    "kept",
    "blank",
  ]);
});

test("a completed goal has no misses after its completion", () => {
  const effort = figures(
    {},
    checkInRun("g", "2027-03-01", 5),
    TODAY,
    "2027-03-02",
  );
  expect([effort.keptPercent, ...statesFrom(effort, "2027-03-02", 2)]).toEqual([
    100,
    "blank",
    "blank",
  ]);
});

test.each([
  ["a daily goal", {}, [], true],
  [
    "a daily goal on time off",
    { pauses: [{ from: TODAY, to: TODAY }] },
    [],
    false,
  ],
  ["Monday, Wednesday and Friday", weekly(3, [1, 3, 5]), [MONDAY], false],
  ["Thursdays", weekly(1, [4]), [], true],
  ["Thursdays, done on Monday instead", weekly(1, [4]), [MONDAY], false],
  ["three a week, with four days left", weekly(3), [], false],
  ["four a week, with four days left", weekly(4), [], true],
  ["six a week, which is out of reach", weekly(6), [], true],
  ["20 a month, with 21 days left", monthly(20), [], false],
])("due today: %s", (_name, fields, dates, isDue) => {
  expect(figures(fields, on(...dates)).isDue).toBe(isDue);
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

test.each([
  ["three days, then a miss", {}, 3, 4],
  ["two days", {}, 2, 0],
  ["a weekly goal", weekly(6), 3, 0],
  [
    "time off yesterday",
    { pauses: [{ from: "2027-06-09", to: "2027-06-09" }] },
    3,
    0,
  ],
])("Did it yesterday: %s", (_name, fields, length, rescue) => {
  expect(figures(fields, checkInRun("g", "2027-06-08", length)).rescue).toBe(
    rescue,
  );
});

test.each([
  ["level with the old best", TODAY, 3, false],
  ["on the day that passes it", TODAY, 4, true],
  ["on the next morning", "2027-06-09", 4, false],
  ["a day further on", TODAY, 5, false],
])("New best: %s", (_name, lastDay, length, isNewBest) => {
  const checkIns = [
    ...checkInRun("g", "2027-05-01", 3),
    ...checkInRun("g", lastDay, length),
  ];
  expect(figures({}, checkIns).isNewBest).toBe(isNewBest);
});

test.each([
  [4, 5, 80],
  [999, 1000, 99],
  [1, 1000, 1],
  [0, 5, 0],
  [5, 5, 100],
  [0, 0, null],
])("%i met of %i is %s percent kept", (met, judged, percent) => {
  expect(keptPercent({ met, judged })).toBe(percent);
});
