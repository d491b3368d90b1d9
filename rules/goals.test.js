import { goal, NOW, star, TODAY, weekly } from "../testing/records";
import { completedGoals, deleteAchievement, finishOf } from "./achievements";
import { nextColor, saveGoal, sharedTitles } from "./goals";

const context = { today: TODAY, now: NOW, newId: () => "new" };

test("a new goal goes after every other", () => {
  const records = { goals: [goal("a", { order: 4 }), goal("b", { order: 2 })] };
  expect(
    saveGoal(records, { fields: { title: "c" } }, context).put.goals,
  ).toMatchObject([{ order: 5, year: 2027 }]);
});

test("a new goal takes a colour that is free, and never grey or red", () => {
  const goals = [goal("first", { color: "#8B5CF6" })];
  while (goals.length < 20)
    goals.push(goal("next", { color: nextColor(goals) }));
  const colors = goals.map(({ color }) => color);
  expect(new Set(colors.slice(0, 6)).size).toBe(6);
  expect(colors).not.toContain("#76858F");
  expect(colors).not.toContain("#F43F5E");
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

describe("changing the rhythm", () => {
  const two = { from: null, per: "week", times: 2 };
  const changed = (stored, times, keepsPast) => {
    const rhythm = times ? { per: "week", times } : { per: "day" };
    return saveGoal(
      { goals: [stored] },
      { id: "a", rhythm, keepsPast },
      context,
    ).put.goals[0];
  };
  const raised = changed(goal("a", weekly(2)), 3, true);

  test("from now on keeps the old rhythm for the days before today", () => {
    expect(raised.rhythms).toEqual([
      two,
      { from: TODAY, per: "week", times: 3 },
    ]);
    expect(changed(goal("a"), 3, true).rhythms[0]).toEqual({
      from: null,
      per: "day",
    });
  });

  test("again on the same day replaces the change, or takes it back", () => {
    expect(changed(raised, 4, true).rhythms).toEqual([
      two,
      { from: TODAY, per: "week", times: 4 },
    ]);
    expect(changed(raised, 2, true).rhythms).toEqual([two]);
  });

  test("from the start leaves one rhythm, or none for a daily goal", () => {
    expect(changed(raised, 4, false).rhythms).toEqual([{ ...two, times: 4 }]);
    expect(changed(raised, null, false).rhythms).toEqual([]);
  });
});

test("a title is shared only between goals of different years", () => {
  const goals = [goal("a"), goal("a", { year: 2026 }), goal("b"), goal("b")];
  expect([...sharedTitles(goals)]).toEqual(["a"]);
});

test("a completion can be deleted only if it has no goal", () => {
  const achievements = ["a", null].map((goalId) =>
    star(goalId, TODAY, { type: "goal_completed" }),
  );
  const removed = achievements.map(
    (each) => deleteAchievement({ achievements }, each).remove.achievements,
  );
  expect(removed).toEqual([[], [achievements[1]]]);
});

test.each([
  [null, 0],
  ["2027-06-01", 0],
  ["2027-06-13", 3],
])(
  "a goal with the target date %s is finished %i days early",
  (targetDate, early) => {
    expect(finishOf(goal("a", { targetDate }), TODAY, "2027-06-01")).toEqual({
      took: 10,
      early,
    });
  },
);
