import {
  amounts,
  figures,
  paused,
  resolution,
  weeksOf,
} from "../testing/figures";
import {
  checkIn,
  checkInRun,
  monthly,
  star,
  subGoal,
  TODAY,
  weekly,
} from "../testing/records";
import { addDays } from "./days";
import { landmarksOf } from "./landmarks";
import { measureOf } from "./measure";
import { fromNowOn } from "./rhythms";

const landmarks = (fields, checkIns, { subGoals = [], stars = [] } = {}) => {
  const measure = measureOf(resolution(fields), checkIns, subGoals, TODAY);
  return landmarksOf("g", figures(fields, checkIns), measure, stars);
};
/** Each landmark as "7 days 06-10", oldest first. */
const named = (...state) =>
  landmarks(...state)
    .map(({ id, date }) => `${id.slice(2)} ${date.slice(5)}`)
    .reverse();

const daysAgo = (...counts) =>
  counts.map((count) => checkIn("g", addDays(TODAY, -count)));
const run = (length, lastDay = TODAY) => checkInRun("g", lastDay, length);
const FLU = paused("2027-05-24", "2027-05-30");
const ANY_TIME = { rhythms: [{ from: null, per: "any" }] };

test.each([
  ["six days", {}, run(6), []],
  ["eight days", {}, run(8), ["7 days 06-09"]],
  [
    "a second streak of seven",
    {},
    [...run(7, "2027-03-07"), ...run(31)],
    ["7 days 03-07", "30 days 06-09"],
  ],
  [
    "seven days across time off",
    FLU,
    [...run(6, "2027-05-23"), ...run(1, "2027-05-31")],
    ["7 days 05-31"],
  ],
  [
    "the day that meets the fourth week",
    weekly(2),
    weeksOf(2, 2, 2, 5),
    ["4 weeks 06-01"],
  ],
  [
    "four weeks across time off",
    { ...weekly(1), ...FLU },
    daysAgo(0, 7, 21, 28),
    ["4 weeks 06-10"],
  ],
  ["seven days of a weekly goal", weekly(3), run(7), []],
  ["seven days of any time", ANY_TIME, run(7), []],
  ["the third month", monthly(1), daysAgo(0, 30, 60), ["3 months 06-10"]],
  [
    "70 days that become 12 weeks",
    { rhythms: fromNowOn({}, { per: "week", times: 2 }, "2027-05-24") },
    weeksOf(...Array(10).fill(7), 2, 2),
    ["7 days 03-21", "30 days 04-13", "12 weeks 06-01"],
  ],
])("a streak's landmarks: %s", (_name, fields, checkIns, expected) => {
  expect(named(fields, checkIns)).toEqual(expected);
});

test("each further year of a streak is a landmark", () => {
  expect(landmarks({}, run(1100)).map(({ values }) => values.count)).toEqual([
    1095, 730, 365, 100, 30, 7,
  ]);
});

test.each([
  [249, 0.99, []],
  [249, 1, [250]],
  [250, 1, []],
  [100, 700, [750]],
  [700, 300, []],
])("of 1,000 km, %d and then %d reach %j", (before, amount, reached) => {
  const count = { target: 1000, unit: "km", before };
  expect(
    landmarks({ count }, amounts({ [TODAY]: amount })).map(
      ({ values }) => values.quantity.amount,
    ),
  ).toEqual(reached);
});

test("a weight that goes up again keeps the day on which it first passed a quarter", () => {
  const count = { kind: "latest", before: 88, target: 80, unit: "kg" };
  const weights = amounts({
    "2027-02-01": 85.8,
    "2027-03-01": 87,
    "2027-04-01": 85,
  });
  expect(landmarks({ count }, weights)).toMatchObject([
    {
      date: "2027-02-01",
      message: "quarters.1",
      values: { quantity: { amount: 86, unit: "kg" } },
    },
  ]);
});

test.each([
  [10, ["1 quarters 06-03", "2 quarters 06-05"]],
  [9, []],
])("five of %i sub-goals have the landmarks %j", (length, expected) => {
  const subGoals = Array.from({ length }, (_, index) =>
    subGoal(
      "g",
      index,
      index < 5 && { done: true, doneOn: `2027-06-0${index + 1}` },
    ),
  );
  expect(named({}, [], { subGoals })).toEqual(expected);
});

test("only the goal's own achievement hides its landmark of that day", () => {
  const withStarOf = (goalId) =>
    named({}, run(7), { stars: [star(goalId, TODAY)] });
  expect([withStarOf("g"), withStarOf("other")]).toEqual([
    [],
    ["7 days 06-10"],
  ]);
});
