// A rule that changes data takes the stored `records`, what the user asked for and
// a `context` (see redux/thunks/perform.js). It returns a change, { put, remove }, each
// a list of records by collection. An empty change means that nothing is left to do.
import { DEFAULT_COLORS } from "../constants/choices";
import { hasAmount } from "./amounts";
import { yearOf } from "./days";
import { nextOrder, reordered } from "./lists";
import { isCompleted } from "./progress";
import { Refusal } from "./refusal";
import { fromNowOn, fromTheStart, hasWeeks } from "./rhythms";
import { tidyText } from "./validation";

const NONE = Object.freeze([]);

export const checkInsOf = (records, goalId) =>
  records.checkIns.get(goalId) ?? NONE;

export const ownedBy = (children, goalId) =>
  children.filter((child) => child.goalId === goalId);

export const requireRecord = (list, id) => {
  const record = list.find((candidate) => candidate.id === id);
  if (!record) throw new Refusal("gone");
  return record;
};

export const findGoal = ({ goals }, goalId) =>
  goals.find(({ id }) => id === goalId);

export const requireGoal = (records, goalId) =>
  requireRecord(records.goals, goalId);

export const requireActiveGoal = (records, goalId) => {
  const goal = requireGoal(records, goalId);
  if (isCompleted(goal)) throw new Refusal("goalCompleted");
  return goal;
};

/** The default colour that the fewest active goals have, so that dots differ on the calendar. */
export const nextColor = (goals) => {
  const uses = (color) =>
    goals.filter((goal) => goal.color === color && !isCompleted(goal)).length;
  return DEFAULT_COLORS.reduce((best, color) =>
    uses(color) < uses(best) ? color : best,
  );
};

/** The fields that make a goal a new one, with no history, at the end of the list. */
export const freshGoalFields = (records, { now, newId }) => ({
  id: newId(),
  status: "active",
  completedAt: null,
  pauses: [],
  order: nextOrder(records.goals),
  createdAt: now,
  updatedAt: now,
});

/**
 * With no `id` this makes a new goal, which is this year's unless `fields` name another.
 * A new `rhythm` applies from today if `keepsPast`, and otherwise from the start.
 * With `fillsAmounts`, each of the goal's check-ins that has no amount gets the amount 1.
 */
export const saveGoal = (
  records,
  { id, fields, rhythm, keepsPast, fillsAmounts },
  context,
) => {
  const { today, now } = context;
  const stored = id
    ? requireGoal(records, id)
    : freshGoalFields(records, context);
  const goal = { ...stored, ...fields };
  if (rhythm)
    goal.rhythms = keepsPast
      ? fromNowOn(stored, rhythm, today)
      : fromTheStart(rhythm);
  if (!hasWeeks(goal)) delete goal.weekStart;
  const tidied = {
    ...goal,
    year: goal.year ?? yearOf(today),
    title: goal.title.trim(),
    description: tidyText(goal.description),
    category: goal.category ?? "other",
    updatedAt: now,
  };
  if (!fillsAmounts) return { put: { goals: [tidied] } };
  const checkIns = checkInsOf(records, id)
    .filter((checkIn) => !hasAmount(checkIn))
    .map((checkIn) => ({ ...checkIn, amount: 1 }));
  return { put: { goals: [tidied], checkIns } };
};

/** The titles that goals of different years share. `useGoalName` adds the year to such a title. */
export const sharedTitles = (goals) => {
  const shared = new Set();
  const years = new Map();
  for (const { title, year } of goals) {
    if (years.has(title) && years.get(title) !== year) shared.add(title);
    years.set(title, year);
  }
  return shared;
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
