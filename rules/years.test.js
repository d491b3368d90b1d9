import { checkIn, goal, subGoal, TODAY } from "../testing/records";
import { completedGoals } from "./achievements";
import { checkInRows } from "./checkIns";
import { groupBy } from "./lists";
import { activeGoals, filterYears } from "./years";

const old = (id, fields) => goal(id, { year: 2024, ...fields });
const records = {
  goals: [
    old("checked"),
    old("ticked"),
    old("aimed", { targetDate: "2026-01-01" }),
    old("lapsed", { targetDate: "2025-12-31" }),
    old("done", { year: 2026, status: "completed" }),
    old("last", { year: 2026 }),
    goal("own", { order: 9 }),
    goal("next", { year: 2028 }),
  ],
  subGoals: [
    subGoal("ticked", "a", { done: true, doneAt: "2026-01-01T12:00:00Z" }),
    subGoal("lapsed", "a", { done: true, doneAt: "2025-12-31T12:00:00Z" }),
  ],
  checkIns: groupBy(
    [
      checkIn("checked", "2026-01-01"),
      checkIn("lapsed", "2025-12-31"),
      checkIn("lapsed", "2027-06-11"),
      checkIn("done", TODAY),
    ],
    ({ goalId }) => goalId,
  ),
};
const ids = (goals) => goals.map(({ id }) => id).join(" ");

test("this year's list ends with older goals whose year, target, check-in or tick is in last year or later", () => {
  expect(ids(activeGoals(records, 2027, TODAY))).toBe(
    "own aimed checked last ticked",
  );
  expect(ids(activeGoals(records, 2028, TODAY))).toBe("next");
});

test("a day offers its year's goals, today's list and whatever was checked on it", () => {
  const offered = (date) =>
    ids(checkInRows(records, date, TODAY).map((row) => row.goal));
  expect(offered(TODAY)).toBe("aimed checked done last ticked own");
  expect(offered("2024-12-31")).toBe("aimed checked lapsed last ticked own");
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
