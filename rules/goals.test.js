import { goal, NOW, subGoal, TODAY } from "../testing/records";
import { completedGoals } from "./achievements";
import { nextColor, saveGoal } from "./goals";
import { startAgain } from "./years";

const context = { today: TODAY, now: NOW, newId: () => "new" };

test("a new goal goes after every other", () => {
  const records = { goals: [goal("a", { order: 4 }), goal("b", { order: 2 })] };
  expect(
    saveGoal(records, { fields: { title: "c" } }, context).put.goals,
  ).toMatchObject([{ order: 5, year: 2027 }]);
});

test("a new goal takes a colour that is free, and red last", () => {
  const goals = [goal("first", { color: "#8B5CF6" })];
  while (goals.length < 8)
    goals.push(goal("next", { color: nextColor(goals) }));
  expect([
    new Set(goals.map(({ color }) => color)).size,
    goals[7].color,
  ]).toEqual([8, "#F43F5E"]);
});

test("completed goals are listed newest first", () => {
  const goals = ["a", "b", "c"].map((id) => goal(id, { status: "completed" }));
  const days = new Map([
    ["a", "2027-02-01"],
    ["b", "2027-03-01"],
    ["c", "2027-01-01"],
  ]);
  expect(completedGoals(goals, days).map((row) => row.goal.id)).toEqual([
    "b",
    "a",
    "c",
  ]);
});

test("starting again moves the target by as many years, even from 29 February, and unticks the steps", () => {
  const records = {
    goals: [
      goal("a", { year: 2024, targetDate: "2024-02-29", daysPerWeek: 2 }),
    ],
    subGoals: [subGoal("a", "one", { done: true, doneAt: NOW })],
  };
  expect(startAgain(records, { id: "a" }, context).put).toMatchObject({
    goals: [
      {
        id: "new",
        year: 2027,
        targetDate: "2027-02-28",
        daysPerWeek: 2,
        setAsideOn: null,
      },
      { id: "a", setAsideOn: TODAY },
    ],
    subGoals: [{ goalId: "new", title: "one", done: false, doneAt: null }],
  });
});
