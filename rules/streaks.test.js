import { figures, on, paused, weeksOf } from "../testing/figures";
import { checkInRun, monthly, TODAY, weekly } from "../testing/records";
import { fromNowOn } from "./rhythms";

const run = (lastDay, length) => checkInRun("g", lastDay, length);
const DAILY = { per: "day" };
const TWICE_A_WEEK = { per: "week", times: 2 };

/** A goal that began with `fields`, and then made each of the [day, rhythm] changes. */
const changing = (fields, ...changes) =>
  changes.reduce(
    (goal, [day, rhythm]) => ({ rhythms: fromNowOn(goal, rhythm, day) }),
    fields,
  );

test.each([
  ["nothing kept", [], 0, 0],
  ["ending today", run(TODAY, 3), 3, 3],
  ["ending yesterday", run("2027-06-09", 2), 2, 2],
  ["ending earlier", run("2027-06-08", 2), 0, 2],
  [
    "shorter than an old one",
    [...run("2027-06-03", 3), ...run(TODAY, 2)],
    2,
    3,
  ],
])("the day streak: %s", (_name, checkIns, streak, bestStreak) => {
  expect(figures({}, checkIns)).toMatchObject({ streak, bestStreak });
});

test.each([
  ["time_off", 121, 121],
  [undefined, 121, 121],
  ["set_aside", 1, 120],
  ["completed", 1, 120],
])(
  "120 days, a pause of the kind %s and one day make a streak of %i, best %i",
  (kind, streak, bestStreak) => {
    const pauses = [{ from: "2027-06-05", to: "2027-06-08", kind }];
    expect(
      figures({ pauses }, [...run("2027-06-04", 120), ...on("2027-06-09")]),
    ).toMatchObject({ streak, bestStreak, keptPercent: 100 });
  },
);

test("a day streak stands during time off, and a check-in on such a day adds to it", () => {
  const checkIns = [...run("2027-06-04", 45), ...on("2027-06-07")];
  expect(figures(paused("2027-06-05", "2027-06-20"), checkIns).streak).toBe(46);
});

test("a trial long before the start date makes no miss, and is no part of the day streak", () => {
  expect(
    figures({ startDate: "2027-06-09" }, on("2027-01-05", "2027-06-09", TODAY)),
  ).toMatchObject({ streak: 2, keptPercent: 100 });
});

test("70 perfect days become 10 weeks", () => {
  expect(
    figures(changing({}, ["2027-06-07", TWICE_A_WEEK]), run("2027-06-06", 70)),
  ).toMatchObject({
    streak: 10,
    bestStreak: 10,
    unit: "weeks",
    keptPercent: 100,
  });
});

test.each([
  ["daily", DAILY, 49],
  ["any time", { per: "any" }, 100],
])(
  "11 met weeks, then %s and idle, then weekly again have no streak",
  (_name, rhythm, keptPercent) => {
    const fields = changing(
      weekly(2),
      ["2027-03-22", rhythm],
      [TODAY, TWICE_A_WEEK],
    );
    const checkIns = weeksOf(...Array(11).fill(2), ...Array(11).fill(0));
    expect(figures(fields, checkIns)).toMatchObject({
      streak: 0,
      bestStreak: 11,
      keptPercent,
    });
  },
);

test("a day streak passes over the rest days of met weeks, and stops in a missed one", () => {
  const fields = changing(weekly(2), ["2027-06-07", DAILY]);
  expect(
    figures(fields, [...weeksOf(2, 1, 2, 2), ...run(TODAY, 4)]).streak,
  ).toBe(8);
});

test("a week streak passes over the empty weeks of met months", () => {
  const fields = changing(monthly(1), [
    "2027-06-07",
    { per: "week", times: 1 },
  ]);
  expect(
    figures(fields, on("2027-02-10", "2027-04-14", "2027-05-12", TODAY)).streak,
  ).toBe(3);
});

test("daily time is judged by the number that followed it, and not by a later one", () => {
  const fields = changing(
    {},
    ["2027-05-31", TWICE_A_WEEK],
    [TODAY, { per: "week", times: 5 }],
  );
  expect(figures(fields, weeksOf(3, 3, 3, 2)).streak).toBe(4);
});
