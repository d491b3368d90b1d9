import { checkIn, entry, goal, star, TODAY } from "../testing/records";
import { groupBy } from "./lists";
import {
  activityIn,
  calendarOf,
  emptyMarker,
  fitMarkers,
  foldLegend,
  hasBegun,
  monthLegend,
  recordsIn,
} from "./markers";
import { yearLegend } from "./yearResults";

const CHECK_INS = [
  checkIn("Run", "2027-05-31"),
  checkIn("Run", "2027-06-01"),
  checkIn("Run", "2027-06-11"),
  checkIn("Swim", "2027-06-01"),
  checkIn("Swim", TODAY),
];
const RECORDS = {
  goals: [
    goal("Run", { order: 1, color: "red" }),
    goal("Swim", { order: 0, color: "blue" }),
    goal("Read", { order: 2, year: 2026 }),
    goal("Idle", { order: 3 }),
    goal("Old", { order: 4, year: 2026 }),
  ],
  checkIns: groupBy(CHECK_INS, ({ goalId }) => goalId),
  achievements: [
    star("Run", "2027-06-02"),
    star("Read", "2027-06-02", { type: "goal_completed" }),
    star(null, "2027-06-03"),
    star("Run", "2027-05-02"),
  ],
  diary: [
    entry("2027-06-01", "Ran", { goalIds: ["Run"] }),
    entry("2027-06-03", "Rested"),
    entry("2027-05-03", "Earlier"),
  ],
};

const activity = (range, ticks = []) =>
  activityIn({ ...RECORDS, ticks }, range, TODAY);
const calendar = (range, chosenId, more) => {
  const stars = recordsIn(RECORDS.achievements, range);
  return calendarOf(
    { ...RECORDS, stars, ...more },
    activity(range),
    range,
    chosenId,
  );
};
const marker = (fields) => ({ ...emptyMarker(), ...fields });
const idsOf = (legend) => legend.map((row) => row.goal.id);

test("a month has dots in the goals' order, stars and pens, and no dot for a day to come", () => {
  expect(calendar("2027-06").markers).toEqual({
    "2027-06-01": marker({ dots: ["blue", "red"], pen: true }),
    "2027-06-02": marker({ achievementCount: 2, isFinish: true }),
    "2027-06-03": marker({ achievementCount: 1, pen: true }),
    [TODAY]: marker({ dots: ["blue"] }),
  });
});

test("a month ends with its last day", () => {
  expect(Object.keys(calendar("2027-05").markers).sort()).toEqual([
    "2027-05-02",
    "2027-05-03",
    "2027-05-31",
  ]);
});

test("a chosen goal has its own dots and stars, and the pens of entries that link it", () => {
  expect(calendar("2027-06", "Run").markers).toEqual({
    "2027-06-01": marker({ dots: ["red"], pen: true }),
    "2027-06-02": marker({ achievementCount: 1 }),
  });
});

test("a year's achievements are newest first", () => {
  expect(calendar("2027").stars.map(({ date }) => date)).toEqual([
    "2027-06-03",
    "2027-06-02",
    "2027-06-02",
    "2027-05-02",
  ]);
});

test("there are no pens until the diary has been read", () => {
  const { markers } = calendar("2027-06", null, { diary: null });
  expect(markers["2027-06-03"]).toEqual(marker({ achievementCount: 1 }));
});

test("a month lists the goals that it marks, and the chosen one", () => {
  const june = activity("2027-06");
  expect(idsOf(monthLegend(june))).toEqual(["Swim", "Run", "Read"]);
  expect(idsOf(monthLegend(june, "Old"))).toEqual([
    "Swim",
    "Run",
    "Read",
    "Old",
  ]);
});

test.each([
  ["2026-12-31", ["Swim", "Run", "Read", "Idle"]],
  ["2027-01-01", ["Swim", "Run", "Read", "Idle", "Old"]],
])("with an older goal's tick on %s, 2027 lists %j", (date, ids) => {
  const ticks = [{ goalId: "Old", date }];
  expect(idsOf(yearLegend(activity("2027", ticks), 2027))).toEqual(ids);
});

test.each([
  ["abcdef", undefined, "abcdef"],
  ["abcdefg", undefined, "abcde"],
  ["abcdefg", "g", "abcdefg"],
  ["abcdefgh", "g", "abcdeg"],
])("the legend %s with %s chosen folds to %s", (ids, chosenId, shown) => {
  const legend = [...ids].map((id) => ({ goal: { id } }));
  expect(idsOf(foldLegend(legend, chosenId)).join("")).toBe(shown);
});

test.each([
  ["2027-06", true],
  ["2027-07", false],
  ["2027", true],
  ["2028", false],
])("whether %s has begun is %s", (range, expected) => {
  expect(hasBegun(range, TODAY)).toBe(expected);
});

test("ten dots and two stars fit, and one more of either gives way", () => {
  expect(fitMarkers({ dots: Array(10), achievementCount: 2 })).toMatchObject({
    moreDots: 0,
    stars: 2,
    moreStars: 0,
  });
  expect(fitMarkers({ dots: Array(11), achievementCount: 3 })).toMatchObject({
    moreDots: 4,
    stars: 1,
    moreStars: 2,
  });
});

test("landmarks are counted apart from achievements, and the chosen goal filters both", () => {
  const stars = ["Run", "Swim"].map((id) =>
    star(id, TODAY, { type: "landmark" }),
  );
  const countsFor = (chosenId) =>
    calendar("2027-06", chosenId, { stars }).markers[TODAY];
  expect([countsFor(null), countsFor("Run")]).toMatchObject([
    { achievementCount: 0, landmarkCount: 2 },
    { achievementCount: 0, landmarkCount: 1 },
  ]);
});

test.each([
  [0, 3, true],
  [1, 1, true],
  [2, 1, false],
  [1, 0, false],
])(
  "a day with %i achievements and %i landmarks has an outlined star: %s",
  (achievementCount, landmarkCount, hasOutline) => {
    expect(
      fitMarkers({ dots: [], achievementCount, landmarkCount }),
    ).toMatchObject({ hasOutline, moreStars: 0 });
  },
);
