// A rule that changes data takes the stored `records`, what the user asked for and
// a `context` ({ today, now, newId, shown }). It returns a change, { put, remove }, each
// a list of records by collection. An empty change means that nothing is left to do.
import { GOAL_COLORS } from "../constants/choices";
import { yearOf } from "./days";
import { nextOrder, reordered } from "./lists";
import { isCompleted } from "./progress";
import { Refusal } from "./refusal";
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

export const requireGoal = (records, goalId) =>
  requireRecord(records.goals, goalId);

export const requireActiveGoal = (records, goalId) => {
  const goal = requireGoal(records, goalId);
  if (isCompleted(goal)) throw new Refusal("goalCompleted");
  return goal;
};

/** The first of the colours that the fewest active goals have, so that dots differ on the calendar. */
export const nextColor = (goals) => {
  const uses = (color) =>
    goals.filter((goal) => goal.color === color && !isCompleted(goal)).length;
  return Object.values(GOAL_COLORS).reduce((best, color) =>
    uses(color) < uses(best) ? color : best,
  );
};

/** With no `id`, a new goal, which is this year's unless `fields` name another. */
export const saveGoal = (records, { id, fields }, { today, now, newId }) => {
  const stored = id
    ? requireGoal(records, id)
    : {
        id: newId(),
        status: "active",
        completedAt: null,
        daysPerWeek: null,
        setAsideOn: null,
        order: nextOrder(records.goals),
        createdAt: now,
      };
  const goal = { ...stored, ...fields };
  const tidied = {
    ...goal,
    year: goal.year ?? yearOf(today),
    title: goal.title.trim(),
    description: tidyText(goal.description),
    category: goal.category ?? "other",
    updatedAt: now,
  };
  return { put: { goals: [tidied] } };
};

const withAside = (goal, setAsideOn, now) => ({
  ...goal,
  setAsideOn,
  updatedAt: now,
});

export const isSetAside = (goal) =>
  Boolean(goal.setAsideOn) && !isCompleted(goal);

/** `on` is the day, by default today, or null to resume. */
export const setAside = (records, { id, on }, { today, now }) => {
  const goal = requireActiveGoal(records, id);
  const day = on === undefined ? today : on;
  return isSetAside(goal) === Boolean(day)
    ? {}
    : { put: { goals: [withAside(goal, day, now)] } };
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
