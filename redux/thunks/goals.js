import { yearOf } from "../../rules/days";
import * as rules from "../../rules/goals";
import { startAgain as copyIntoThisYear } from "../../rules/startAgain";
import { addSubGoals } from "../../rules/subGoals";
import { selectListedGoalIds } from "../selectors/goals";
import { goalRevealed, statusFiltered, yearFiltered } from "../slices/view";
import { perform } from "./perform";

/** Picking the current year makes the filter follow today again, so it moves on at New Year. */
export const showYear = (year) => (dispatch, getState) =>
  dispatch(yearFiltered(year === yearOf(getState().today) ? null : year));

/**
 * Makes the list show a change's first goal, by setting the filters and scrolling to it. The list
 * is left alone if the goal is not new and is already on it.
 */
const revealGoal = ({ put }, { dispatch, getState, titleOf }) => {
  const [{ id, year, status }] = put.goals;
  const isNew = !titleOf(id);
  const isListed = selectListedGoalIds(getState()).includes(id);
  if (!isListed) {
    dispatch(showYear(year));
    dispatch(statusFiltered(status));
  }
  if (isNew || !isListed) dispatch(goalRevealed(id));
};

/** An example's sub-goals (`planned`) are saved in the same change as their goal. */
const saveWithSubGoals = (records, { planned = [], ...input }, context) => {
  const { put } = rules.saveGoal(records, input, context);
  if (!planned.length) return { put };
  const goalId = put.goals[0].id;
  const added = addSubGoals(
    { ...records, ...put },
    { goalId, planned },
    context,
  );
  return { put: { ...put, ...added.put } };
};

/** A new goal with no year takes the year that the filter shows when the goal is saved. */
export const saveGoal =
  ({ id, fields, ...more }) =>
  (dispatch, getState) => {
    const year = id ? {} : { year: fields.year ?? getState().view.year };
    const input = { id, fields: { ...fields, ...year }, ...more };
    return dispatch(perform(saveWithSubGoals, input, { after: revealGoal }));
  };

export const startAgain = ({ id }) => {
  const after = (change, services) => {
    const [{ title, year }] = change.put.goals;
    revealGoal(change, services);
    const toast = { message: "again.done", values: { year }, about: title };
    return { toast: services.withUndo(toast) };
  };
  return perform(copyIntoThisYear, { id }, { after });
};

export const moveGoal = (input) => perform(rules.moveGoal, input);

export const deleteGoal = ({ id }) => {
  const after = (_change, { repository, titleOf }) => {
    repository.clearDeadLinks();
    return { toast: { message: "goal.deleted", about: titleOf(id) } };
  };
  return perform(rules.deleteGoal, { id }, { after });
};
