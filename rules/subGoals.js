import { ownedBy, requireActiveGoal, requireRecord } from "./goals";
import { nextOrder, reordered } from "./lists";

const requireEditable = (records, id) => {
  const subGoal = requireRecord(records.subGoals, id);
  requireActiveGoal(records, subGoal.goalId);
  return subGoal;
};

const put = (...subGoals) => ({ put: { subGoals } });

export const addSubGoal = (records, { goalId, title }, { newId }) => {
  requireActiveGoal(records, goalId);
  const order = nextOrder(ownedBy(records.subGoals, goalId));
  return put({
    id: newId(),
    goalId,
    title: title.trim(),
    done: false,
    doneAt: null,
    order,
  });
};

export const renameSubGoal = (records, { id, title }) =>
  put({ ...requireEditable(records, id), title: title.trim() });

/** As with a check-in, the tap reverses what was `shown`. */
export const toggleSubGoal = (records, { id }, { now, shown }) => {
  const done = !requireRecord(shown.subGoals, id).done;
  const subGoal = requireEditable(records, id);
  return subGoal.done === done
    ? {}
    : put({ ...subGoal, done, doneAt: done ? now : null });
};

export const moveSubGoal = (records, { id, targetId }) => {
  const { goalId } = requireEditable(records, id);
  return put(...reordered(ownedBy(records.subGoals, goalId), id, targetId));
};

export const deleteSubGoal = (records, { id }) => ({
  remove: { subGoals: [requireEditable(records, id)] },
});

export const undeleteSubGoal = (records, { subGoal }) => {
  requireActiveGoal(records, subGoal.goalId);
  return put(subGoal);
};
