import {
  asideSince,
  checkIn,
  goal,
  NOW,
  subGoal,
  TODAY,
} from "../testing/records";
import { completedGoals } from "./achievements";
import { checkInRows } from "./checkIns";
import { groupBy } from "./lists";
import { canStartAgain, startAgain } from "./startAgain";
import { activeGoals, dropTarget, filterYears } from "./years";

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
});

test("next year's list shows the goals that will carry over, and an earlier year's only its own", () => {
  expect(ids(activeGoals(records, 2028, TODAY))).toBe("next own");
  expect(ids(activeGoals(records, 2026, TODAY))).toBe("last");
});

test("a dragged goal stops at the edge of its own section", () => {
  const listed = [goal("a"), goal("b"), old("c"), old("d")];
  const drops = ["ab", "ad", "da", "cd"].map(([id, targetId]) =>
    dropTarget(listed, 2027, id, targetId),
  );
  expect(drops).toEqual(["b", "b", "c", "d"]);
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

test("after Start again, each day offers the goal of its own year", () => {
  const goals = [
    goal("old", { title: "Run", year: 2026, ...asideSince("2027-01-03") }),
    goal("copy", { title: "Run" }),
    goal("shelved", asideSince("2027-01-02")),
  ];
  const all = { goals, subGoals: [], checkIns: new Map() };
  const offered = (date) =>
    ids(checkInRows(all, date, "2027-01-03").map((row) => row.goal));
  expect(["2026-12-31", "2027-01-01", "2027-01-02"].map(offered)).toEqual([
    "old shelved",
    "copy shelved",
    "copy",
  ]);
});

describe("Start again", () => {
  const context = { today: TODAY, now: NOW, newId: () => "new" };

  test.each([
    ["a running habit", {}, false],
    ["a completed goal", { status: "completed" }, true],
    ["a goal set aside", asideSince("2025-01-01"), true],
    ["a count", { count: { target: 5 } }, true],
    ["sub-goals", { id: "ticked" }, true],
    [
      "a count whose target date is to come",
      { count: { target: 5 }, targetDate: "2027-09-01" },
      false,
    ],
    [
      "a count whose target date is past",
      { count: { target: 5 }, targetDate: "2027-06-09" },
      true,
    ],
    [
      "a weight",
      {
        status: "completed",
        count: { kind: "latest", before: 88, target: 80 },
      },
      false,
    ],
    ["this year's goal", { year: 2027, status: "completed" }, false],
    [
      "a title that this year has",
      { title: "own", status: "completed" },
      false,
    ],
  ])("is offered for %s: %j, %s", (_name, fields, isOffered) => {
    expect(canStartAgain(records, old("a", fields), TODAY)).toBe(isOffered);
  });

  test("copies every field, with the present rhythm, the count from zero, no ticks and no pauses", () => {
    const original = old("a", {
      description: "Why",
      rhythms: [
        { from: null, per: "day" },
        { from: "2025-01-01", per: "month", times: 2 },
      ],
      pauses: [{ from: "2024-05-01", to: "2024-05-09" }],
      count: { target: 50, unit: "km", before: 7 },
    });
    const subGoals = [subGoal("a", "one", { done: true, doneAt: NOW })];
    expect(
      startAgain({ ...records, goals: [original], subGoals }, original, context)
        .put,
    ).toMatchObject({
      goals: [
        {
          id: "new",
          year: 2027,
          description: "Why",
          rhythms: [{ from: null, per: "month", times: 2 }],
          pauses: [],
          count: { target: 50, unit: "km", before: 0 },
        },
        {
          id: "a",
          pauses: [original.pauses[0], { from: "2027-01-01", to: null }],
        },
      ],
      subGoals: [{ goalId: "new", title: "one", done: false, doneAt: null }],
    });
  });

  test.each([
    ["2024-06-10", TODAY, TODAY],
    ["2024-06-09", TODAY, "2027-12-31"],
    ["2024-02-29", "2027-01-01", "2027-02-28"],
    ["2027-09-01", TODAY, "2027-09-01"],
    ["2025-09-01", TODAY, "2027-12-31"],
    [null, TODAY, null],
  ])("moves the target %s, on %s, to %s", (targetDate, today, moved) => {
    const goals = [old("a", { targetDate, status: "completed" })];
    const { put } = startAgain({ goals, subGoals: [] }, goals[0], {
      ...context,
      today,
    });
    expect(put.goals).toMatchObject([{ targetDate: moved, status: "active" }]);
  });
});
