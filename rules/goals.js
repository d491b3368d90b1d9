// A rule that changes data takes the stored `records`, what the user asked for and
// the `moment` ({ today, now, newId }). It returns a change, { put, remove }, each
// a list of records by collection. An empty change means that nothing is left to do.
import { CARRY_OVER_DAYS } from "../constants/limits";
import { addDays, yearOf } from "./days";
import { inOrder, nextOrder, reordered } from "./lists";
import { isCompleted } from "./progress";
import { Refusal } from "./refusal";
import { tidyText } from "./validation";

const NONE = Object.freeze([]);

export const checkInsOf = (records, goalId) =>
  records.checkIns.get(goalId) ?? NONE;

export const ownedBy = (children, goalId) =>
  children.filter((child) => child.goalId === goalId);

export const requireGoal = (records, goalId) => {
  const goal = records.goals.find(({ id }) => id === goalId);
  if (!goal) throw new Refusal("gone");
  return goal;
};

export const requireActiveGoal = (records, goalId) => {
  const goal = requireGoal(records, goalId);
  if (isCompleted(goal)) throw new Refusal("goalCompleted");
  return goal;
};

export const saveGoal = (records, { id, fields }, { now, newId }) => {
  const goal = id
    ? requireGoal(records, id)
    : {
        id: newId(),
        status: "active",
        completedAt: null,
        order: nextOrder(records.goals),
        createdAt: now,
      };
  const edited = {
    ...goal,
    ...fields,
    title: fields.title.trim(),
    description: tidyText(fields.description),
    category: fields.category ?? "other",
    updatedAt: now,
  };
  return { put: { goals: [edited] } };
};

export const moveGoal = (records, { id, targetId }) => ({
  put: { goals: reordered(records.goals, id, targetId) },
});

/** The diary's links are not part of this change: see `unlinkedEntries`. */
export const deleteGoal = (records, { id }) => ({
  remove: {
    goals: [requireGoal(records, id)],
    subGoals: ownedBy(records.subGoals, id),
    checkIns: checkInsOf(records, id),
    achievements: ownedBy(records.achievements, id),
  },
});

const isStillRunning = (goal, checkIns, today) => {
  if (goal.targetDate && yearOf(goal.targetDate) >= yearOf(today)) return true;
  const since = addDays(today, -CARRY_OVER_DAYS);
  return checkIns.some(({ date }) => date >= since);
};

/** A year's Active list: its own goals, then, in the current year, older ones still running. */
export const activeGoals = (records, year, today) => {
  const active = inOrder(records.goals.filter((goal) => !isCompleted(goal)));
  const carried =
    year === yearOf(today)
      ? active.filter(
          (goal) =>
            goal.year < year &&
            isStillRunning(goal, checkInsOf(records, goal.id), today),
        )
      : [];
  return [...active.filter((goal) => goal.year === year), ...carried];
};

export const filterYears = (goals, today, shownYear) =>
  [
    ...new Set([
      yearOf(today),
      yearOf(today) + 1,
      shownYear,
      ...goals.map(({ year }) => year),
    ]),
  ].sort((a, b) => b - a);

export const isTargetOutsideYear = ({ targetDate, year }) =>
  Boolean(targetDate) && yearOf(targetDate) !== year;
