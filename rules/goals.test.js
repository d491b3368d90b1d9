import { checkIn, goal, TODAY } from "../testing/records";
import { completedGoals } from "./achievements";
import { checkInRows } from "./checkIns";
import { searchForm } from "./diary";
import { activeGoals, filterYears } from "./goals";
import { groupBy, reordered } from "./lists";
import { fitMarkers } from "./markers";

const old = (id, fields) => goal(id, { year: 2026, ...fields });
const records = {
  goals: [
    old("recent"),
    old("lapsed"),
    old("aimed", { targetDate: "2027-01-01" }),
    old("missed", { targetDate: "2026-12-31" }),
    old("done", { status: "completed" }),
    goal("own", { order: 9 }),
    goal("next", { year: 2028 }),
  ],
  checkIns: groupBy(
    [
      checkIn("recent", "2027-05-11"),
      checkIn("lapsed", "2027-05-10"),
      checkIn("done", TODAY),
    ],
    ({ goalId }) => goalId,
  ),
};
const ids = (goals) => goals.map(({ id }) => id);

test("this year's list ends with older goals checked in the last 30 days or aimed at this year", () => {
  expect(ids(activeGoals(records, 2027, TODAY))).toEqual([
    "own",
    "aimed",
    "recent",
  ]);
  expect(ids(activeGoals(records, 2028, TODAY))).toEqual(["next"]);
});

test("a day offers its year's goals, today's list and whatever was checked on it", () => {
  const offered = (date) =>
    checkInRows(records, date, TODAY).map((row) => row.goal.id);
  expect(offered(TODAY)).toEqual(["aimed", "done", "recent", "own"]);
  expect(offered("2026-12-31")).toEqual([
    "aimed",
    "lapsed",
    "missed",
    "recent",
    "own",
  ]);
});

test("the filter offers this year, next year and every year with goals", () => {
  expect(filterYears([goal("a", { year: 2020 })], TODAY, 2027)).toEqual([
    2028, 2027, 2020,
  ]);
});

test("last year's goal, finished this year, is on both years' Completed lists", () => {
  const listed = (year) =>
    completedGoals(records.goals, new Map([["done", TODAY]]), year).length;
  expect([2025, 2026, 2027, 2028].map(listed)).toEqual([0, 1, 1, 0]);
});

test("a move settles tied orders", () => {
  expect(reordered([goal("a"), goal("b"), goal("c")], "c", "a")).toMatchObject([
    { id: "a", order: 1 },
    { id: "b", order: 2 },
  ]);
});

test("ten dots and two stars fit, and one more of either gives way", () => {
  expect(fitMarkers({ dots: Array(10), stars: 2 })).toMatchObject({
    moreDots: 0,
    stars: 2,
    moreStars: 0,
  });
  expect(fitMarkers({ dots: Array(11), stars: 3 })).toMatchObject({
    moreDots: 4,
    stars: 1,
    moreStars: 2,
  });
});

test.each([
  ["Straße", "STRASSE"],
  ["ışık", "IŞIK"],
  ["مُحَمَّد", "محمد"],
  ["שָׁלוֹם", "שלום"],
  ["ёлка", "Елка"],
  ["Ｒｕｎ", "run"],
])("search finds %s by %s", (text, query) => {
  expect(searchForm(text)).toContain(searchForm(query));
});

test("search keeps marks that make another letter", () => {
  expect(searchForm("がき")).not.toContain(searchForm("かき"));
  expect(searchForm("한")).not.toContain(searchForm("하"));
});
