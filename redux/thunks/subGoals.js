import { requireRecord } from "../../rules/goals";
import { newFinishReason } from "../../rules/news";
import * as rules from "../../rules/subGoals";
import { planTyped } from "../../rules/typedLists";
import { refuseAny } from "../../rules/validation";
import {
  selectTypedSubGoal,
  subGoalTyped,
  tickTakenBack,
} from "../slices/view";
import { perform } from "./perform";
import { progressOutcome } from "./progressOutcome";

/**
 * Adding several at once offers Undo. The outcome's `addedId` is the id of the last sub-goal added.
 */
export const addSubGoals = ({ goalId, planned }) => {
  const after = ({ put }, { titleOf, withUndo }) => {
    const total = put.subGoals.length;
    const addedId = put.subGoals[total - 1].id;
    if (total === 1) return { addedId };
    const toast = withUndo({
      message: "subGoals.added",
      values: { total },
      about: titleOf(goalId),
    });
    return { addedId, toast };
  };
  return perform(rules.addSubGoals, { goalId, planned }, { after });
};

/** The box empties at once, ready for the next sub-goal. A failed save hands the text back. */
export const addTypedSubGoals = (goalId) => async (dispatch, getState) => {
  const text = selectTypedSubGoal(getState(), goalId);
  const { planned, problems } = planTyped(text);
  refuseAny(problems);
  dispatch(subGoalTyped({ goalId, text: "" }));
  try {
    return await dispatch(addSubGoals({ goalId, planned }));
  } catch (error) {
    const since = selectTypedSubGoal(getState(), goalId);
    dispatch(
      subGoalTyped({ goalId, text: since ? `${text}\n${since}` : text }),
    );
    throw error;
  }
};

export const renameSubGoal = (input) => perform(rules.renameSubGoal, input);

export const moveSubGoal = (input) => perform(rules.moveSubGoal, input);

export const toggleSubGoal = ({ id }) => {
  // The view learns of an untick before it is saved, so that the goal's card never leaves the list.
  const beforeSaving = (_change, { dispatch, before }) => {
    const stored = requireRecord(before.subGoals, id);
    if (stored.done) dispatch(tickTakenBack(stored));
  };
  const after = ({ put }, tools) => {
    const { context, haptics, titleOf, withUndo } = tools;
    const [{ goalId, title, done }] = put.subGoals;
    haptics.tick();
    if (done)
      return progressOutcome({ goalId, date: context.today }, [], tools);
    return {
      toast: withUndo({
        message: "subGoals.unticked",
        values: { title },
        about: titleOf(goalId),
      }),
    };
  };
  return perform(rules.toggleSubGoal, { id }, { beforeSaving, after });
};

export const deleteSubGoal = (input) => {
  const after = ({ remove }, { before, saved, context, titleOf, withUndo }) => {
    const [{ goalId, title, done }] = remove.subGoals;
    return {
      finished: !done && newFinishReason(before, saved, goalId, context.today),
      toast: withUndo({
        message: "subGoals.deleted",
        values: { title },
        about: titleOf(goalId),
      }),
    };
  };
  return perform(rules.deleteSubGoal, input, { after });
};
