import { goal, subGoal } from "../testing/records";
import { progressPercent } from "./progress";

test.each([
  [0, 0, "active", 0],
  [0, 0, "completed", 100],
  [1, 4, "completed", 100],
  [2, 3, "active", 67],
  [23, 40, "active", 58],
])(
  "%i of %i sub-goals on an %s goal is %i percent",
  (done, total, status, percent) => {
    const subGoals = Array.from({ length: total }, (_, index) =>
      subGoal("g", index, { done: index < done }),
    );
    expect(progressPercent(goal("g", { status }), subGoals)).toBe(percent);
  },
);
