import { localDayOf } from "../../rules/days";
import * as rules from "../../rules/subGoals";
import { selectSubGoal, selectSubGoals } from "../selectors/goals";
import { rowHeld, selectTypedSubGoal, subGoalTyped } from "../slices/view";
import { perform } from "./perform";

/** The box empties at once, ready for the next one. A failed save hands the text back. */
export const addTypedSubGoal = (goalId) => async (dispatch, getState) => {
  const title = selectTypedSubGoal(getState(), goalId);
  dispatch(subGoalTyped({ goalId, text: "" }));
  try {
    return await dispatch(addSubGoal({ goalId, title }));
  } catch (error) {
    const since = selectTypedSubGoal(getState(), goalId);
    dispatch(
      subGoalTyped({ goalId, text: since ? `${title} ${since}` : title }),
    );
    throw error;
  }
};

export const addSubGoal = ({ goalId, title }) =>
  perform(
    rules.addSubGoals,
    { goalId, titles: [title] },
    {
      after: ({ put }) => ({ addedId: put.subGoals[0].id }),
    },
  );

export const addSubGoals = ({ goalId, titles }) =>
  perform(
    rules.addSubGoals,
    { goalId, titles },
    {
      after: ({ put }, { titleOf }) => ({
        toast: {
          message: "subGoals.added",
          values: { total: titles.length },
          about: titleOf(goalId),
          undo: perform(rules.unaddSubGoals, { goalId, added: put.subGoals }),
        },
      }),
    },
  );

export const renameSubGoal = (input) => perform(rules.renameSubGoal, input);

export const moveSubGoal = (input) => perform(rules.moveSubGoal, input);

const isAllDone = (state, goalId) => {
  const subGoals = selectSubGoals(state, goalId);
  return subGoals.length > 0 && subGoals.every(({ done }) => done);
};

/** Its outcome, like a delete's, says whether it `finished` the goal's sub-goals. */
export const toggleSubGoal =
  ({ id }) =>
  (dispatch, getState) => {
    const { goalId, doneAt } = selectSubGoal(getState(), id) ?? {};
    if (doneAt) dispatch(rowHeld({ goalId, date: localDayOf(doneAt) }));
    const after = (_, { haptics }) => {
      haptics.tick();
      return { finished: isAllDone(getState(), goalId) };
    };
    return dispatch(perform(rules.toggleSubGoal, { id }, { after }));
  };

export const deleteSubGoal = (input) =>
  perform(rules.deleteSubGoal, input, {
    after: ({ remove }, { getState, titleOf }) => {
      const [subGoal] = remove.subGoals;
      return {
        finished: !subGoal.done && isAllDone(getState(), subGoal.goalId),
        toast: {
          message: "subGoals.deleted",
          values: { title: subGoal.title },
          about: titleOf(subGoal.goalId),
          undo: perform(rules.undeleteSubGoal, { subGoal }),
        },
      };
    },
  });
