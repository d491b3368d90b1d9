import {
  checkIn,
  checkInRun,
  goal,
  monthly,
  TODAY,
  weekly,
} from "../testing/records";
import { countMeasure } from "./count";
import { addDays } from "./days";
import { effortOf } from "./effort";
import { countLandmark, streakLandmark, streakStands } from "./landmarks";

const effort = (fields, checkIns) =>
  effortOf(goal("g", fields), checkIns, TODAY, 1);
const daysAgo = (...counts) =>
  counts.map((count) => checkIn("g", addDays(TODAY, -count)));
const run = (length) => checkInRun("g", TODAY, length);
const flu = { pauses: [{ from: "2027-05-24", to: "2027-05-30" }] };

test.each([
  ["the seventh day", {}, run(7), TODAY, [7, "days", TODAY]],
  ["the eighth", {}, run(8), TODAY, null],
  [
    "a gap between two short runs",
    {},
    run(9),
    "2027-06-06",
    [7, "days", "2027-06-08"],
  ],
  ["a gap after a run that had it", {}, run(12), "2027-06-09", null],
  ["a gap before a run that had it", {}, run(8), "2027-06-03", null],
  [
    "a gap that passes the next",
    {},
    run(31),
    "2027-06-03",
    [30, "days", "2027-06-09"],
  ],
  [
    "the fourth week",
    weekly(1),
    daysAgo(0, 7, 14, 21),
    TODAY,
    [4, "weeks", TODAY],
  ],
  [
    "one more day in the fourth week",
    weekly(1),
    daysAgo(0, 1, 7, 14, 21),
    TODAY,
    null,
  ],
  [
    "the fourth week, across time off",
    { ...weekly(1), ...flu },
    daysAgo(0, 7, 21, 28),
    TODAY,
    [4, "weeks", TODAY],
  ],
  ["seven days of a weekly goal", weekly(3), run(7), TODAY, null],
  [
    "the third month",
    monthly(1),
    daysAgo(0, 30, 60),
    TODAY,
    [3, "months", TODAY],
  ],
])("a streak's landmark: %s", (_name, fields, checkIns, date, expected) => {
  const before = effort(
    fields,
    checkIns.filter((each) => each.date !== date),
  );
  const landmark = streakLandmark(before, effort(fields, checkIns), date);
  expect(landmark && [landmark.count, landmark.unit, landmark.date]).toEqual(
    expected,
  );
});

test("a landmark stands only while its whole streak does", () => {
  const landmark = { unit: "days", count: 7, date: TODAY };
  const efforts = [
    effort({}, run(7)),
    effort({}, run(6)),
    effort(weekly(1), run(70)),
  ];
  expect(efforts.map((each) => streakStands(each, landmark))).toEqual([
    true,
    false,
    false,
  ]);
});

test.each([
  [249, 0.99, null],
  [249, 1, { quarters: 1, amount: 250, date: TODAY }],
  [250, 1, null],
  [100, 700, { quarters: 3, amount: 750, date: TODAY }],
  [700, 300, null],
])("of 1,000 km, %d and then %d reach %j", (before, amount, landmark) => {
  const measure = (checkIns) =>
    countMeasure({ target: 1000, unit: "km", before }, checkIns, TODAY);
  expect(
    countLandmark(measure([]), measure([checkIn("g", TODAY, { amount })])),
  ).toEqual(landmark);
});
