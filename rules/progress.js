export const isCompleted = (goal) => goal.status === "completed";

export const countDone = (subGoals) =>
  subGoals.filter((subGoal) => subGoal.done).length;

export const progressPercent = (goal, subGoals) => {
  if (isCompleted(goal)) return 100;
  // Multiplying first keeps halves exact: 23 / 40 * 100 falls just short of 57.5.
  return subGoals.length
    ? Math.round((countDone(subGoals) * 100) / subGoals.length)
    : 0;
};

export const isOverdue = (goal, today) =>
  !isCompleted(goal) && Boolean(goal.targetDate) && goal.targetDate < today;
