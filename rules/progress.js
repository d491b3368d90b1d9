import { localDayOf } from "./days";

export const isCompleted = (goal) => goal.status === "completed";

export const countDone = (subGoals) =>
  subGoals.filter((subGoal) => subGoal.done).length;

/** The sub-goals that are done, each with the `date` of that. */
export const finishedSteps = (subGoals) =>
  subGoals
    .filter(({ done, doneAt }) => done && doneAt)
    .map((step) => ({ ...step, date: localDayOf(step.doneAt) }));

export const progressPercent = (goal, subGoals) => {
  if (isCompleted(goal)) return 100;
  // Multiplying first keeps halves exact: 23 / 40 * 100 falls just short of 57.5.
  return subGoals.length
    ? Math.round((countDone(subGoals) * 100) / subGoals.length)
    : 0;
};

export const isOverdue = (goal, today) =>
  !isCompleted(goal) && Boolean(goal.targetDate) && goal.targetDate < today;
