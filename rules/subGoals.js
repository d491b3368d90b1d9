import { ownedBy, requireActiveGoal } from "./goals";
import { nextOrder, reordered } from "./lists";
import { Refusal } from "./refusal";

const requireEditable = (records, id) => {
  const subGoal = records.subGoals.find((candidate) => candidate.id === id);
  if (!subGoal) throw new Refusal("gone");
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

export const tickSubGoal = (records, { id, done }, { now }) => {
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
