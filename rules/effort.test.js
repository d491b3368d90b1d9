import { figures, MONDAY, on, weeksOf } from "../testing/figures";
import {
  asideSince,
  checkInRun,
  goal,
  monthly,
  TODAY,
  weekly,
} from "../testing/records";
import { dayNumber } from "./days";
import { dayState, effortOf, lifetimeOf } from "./effort";
import { resumedPauses } from "./pauses";
import { keptPercent, talliesBetween } from "./periods";
import { fromNowOn } from "./rhythms";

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
    thisPeriod: { count: 0, needed: 2 },
  });
  expect(figures({ rhythms }, past, "2027-06-14").thisPeriod.needed).toBe(3);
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
    streak: 0,
    bestStreak: 90,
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

test.each([
  [
    "has most of it",
    ["2026-12-31", "2027-01-01", "2027-01-04", "2027-01-05"],
    1,
    1,
  ],
  [
    "has all of the goal",
    ["2027-01-01", "2027-01-02", "2027-01-04", "2027-01-05"],
    undefined,
    2,
  ],
])(
  "a week streak crosses New Year, and the shared week is the year's that %s",
  (_name, dates, ...met) => {
    const effort = figures(weekly(2), on(...dates), "2027-01-06");
    const metIn = (year) =>
      talliesBetween(
        effort,
        dayNumber(`${year}-01-01`),
        dayNumber(`${year}-12-31`),
      )[0]?.met;
    expect([effort.streak, metIn(2026), metIn(2027)]).toEqual([2, ...met]);
  },
);

test("a week that holds a change of number is counted once", () => {
  const rhythms = fromNowOn(weekly(2), { per: "week", times: 3 }, "2027-06-02");
  expect(
    talliesBetween(figures({ rhythms }, weeksOf(2, 2)), 0, Infinity),
  ).toEqual([{ per: "week", met: 2, judged: 2 }]);
});

test("the share kept covers the days before a change to weekly, whose misses stay misses", () => {
  const rhythms = fromNowOn({}, { per: "week", times: 2 }, "2027-05-31");
  const effort = figures({ rhythms }, weeksOf(7, 6, 2));
  expect(effort).toMatchObject({ streak: 3, keptPercent: 95 });
  expect(statesFrom(effort, "2027-05-29", 5)).toEqual([
    "kept",
    "missed",
    "kept",
    "kept",
    "rest",
  ]);
});

test("an any-time goal has no streak, no misses and no share", () => {
  const effort = figures(
    { rhythms: [{ from: null, per: "any" }] },
    on(MONDAY, "2027-06-09"),
  );
  expect(effort).toMatchObject({
    streak: 0,
    unit: undefined,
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
  ["three days, then a miss", {}, 3, 4],
  ["a miss on the target date", { targetDate: "2027-06-09" }, 3, 4],
  ["a miss after the target date", { targetDate: "2027-06-08" }, 31, 0],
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
  expect(keptPercent([{ per: "day", met, judged }])).toBe(percent);
});

test("a completion that is moved before later check-ins leaves them in the best streak", () => {
  const checkIns = checkInRun("g", "2027-06-08", 8);
  const effort = effortOf(goal("g"), checkIns, TODAY, 1, "2027-06-03");
  expect(lifetimeOf(effort).bestStreak).toBe(8);
});
