import { hundredths } from "./amounts";
import { localDayOf } from "./days";

export const isCompleted = (goal) => goal.status === "completed";

export const countDone = (subGoals) =>
  subGoals.filter((subGoal) => subGoal.done).length;

/** The sub-goals that are done, each with the `date` on which it was ticked. */
export const finishedSubGoals = (subGoals) =>
  subGoals
    .filter(({ done, doneAt }) => done && doneAt)
    .map((subGoal) => ({ ...subGoal, date: localDayOf(subGoal.doneAt) }));

/** A count reads 100 only once its target is reached. */
const countPercent = ({ total, target }) =>
  total >= target ? 100 : Math.min(99, Math.round(hundredths(total) / target));

/** `counted` is the measure of the goal's count (see count.js), if it has one. */
export const progressPercent = (goal, subGoals, counted) => {
  if (isCompleted(goal)) return 100;
  // Multiplying first keeps halves exact: 23 / 40 * 100 falls just short of 57.5.
  if (subGoals.length)
    return Math.round((countDone(subGoals) * 100) / subGoals.length);
  return counted ? countPercent(counted) : 0;
};

export const isOverdue = (goal, today) =>
  !isCompleted(goal) && Boolean(goal.targetDate) && goal.targetDate < today;
