import { localDayOf } from "./days";

export const isCompleted = (goal) => goal.status === "completed";

export const countDone = (subGoals) =>
  subGoals.filter((subGoal) => subGoal.done).length;

/**
 * The sub-goals that are done, each with the `date` on which it was ticked. A tick from before
 * format 4 has only its instant, so its day depends on the present time zone.
 */
export const finishedSubGoals = (subGoals) =>
  subGoals
    .filter(({ done, doneOn, doneAt }) => done && (doneOn || doneAt))
    .map((subGoal) => ({
      ...subGoal,
      date: subGoal.doneOn ?? localDayOf(subGoal.doneAt),
    }));
