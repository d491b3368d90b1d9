import { ownedBy, requireActiveGoal, requireRecord } from "./goals";
import { nextOrder, reordered } from "./lists";

/** A goal's page folds its finished sub-goals away once there are this many. */
const FOLDED_FROM = 5;

export const UNTICKED = { done: false, doneAt: null, doneOn: null };

const requireEditable = (records, id) => {
  const subGoal = requireRecord(records.subGoals, id);
  requireActiveGoal(records, subGoal.goalId);
  return subGoal;
};

const put = (subGoals) => ({ put: { subGoals } });

/** `planned` is a list of { title, done }. */
export const addSubGoals = (records, { goalId, planned }, context) => {
  const { today, now, newId } = context;
  requireActiveGoal(records, goalId);
  const first = nextOrder(ownedBy(records.subGoals, goalId));
  return put(
    planned.map(({ title, done = false }, index) => ({
      id: newId(),
      goalId,
      title: title.trim(),
      done,
      doneAt: done ? now : null,
      doneOn: done ? today : null,
      order: first + index,
    })),
  );
};

export const renameSubGoal = (records, { id, title }) =>
  put([{ ...requireEditable(records, id), title: title.trim() }]);

/**
 * Ticks the sub-goal if the screen had `shown` it unticked, and unticks it otherwise. Ticking what
 * was just unticked brings its date back.
 */
export const toggleSubGoal = (records, { id }, context) => {
  const { today, now, shown, takenBack } = context;
  const done = !requireRecord(shown.subGoals, id).done;
  const subGoal = requireEditable(records, id);
  if (subGoal.done === done) return {};
  if (!done) return put([{ ...subGoal, ...UNTICKED }]);
  const earlier = takenBack.subGoals.find((unticked) => unticked.id === id);
  const { doneAt, doneOn } = earlier ?? { doneAt: now, doneOn: today };
  return put([{ ...subGoal, done, doneAt, doneOn }]);
};

export const moveSubGoal = (records, { id, targetId }) => {
  const { goalId } = requireEditable(records, id);
  return put(reordered(ownedBy(records.subGoals, goalId), id, targetId));
};

export const deleteSubGoal = (records, { id }) => ({
  remove: { subGoals: [requireEditable(records, id)] },
});

/** The ids of the sub-goals to fold away: the finished ones, if they are many. */
export const idsToFold = (subGoals) => {
  const finished = subGoals.filter(({ done }) => done).map(({ id }) => id);
  return new Set(finished.length >= FOLDED_FROM ? finished : []);
};

/**
 * The ids of the sub-goals to show: all but those in `folded`. A folded sub-goal that is no longer
 * done shows again.
 */
export const unfoldedIds = (subGoals, folded) =>
  subGoals
    .filter(({ id, done }) => !done || !folded.has(id))
    .map(({ id }) => id);
