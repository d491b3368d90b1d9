import { yearOf } from "../../rules/days";
import { unlinkedEntries } from "../../rules/diary";
import * as rules from "../../rules/goals";
import { selectListedGoalIds } from "../selectors/goals";
import { viewChanged } from "../slices/view";
import { perform } from "./perform";

/** Picking the current year follows today again, into the next one. */
export const showYear = (year) => (dispatch, getState) =>
  dispatch(
    viewChanged({ year: year === yearOf(getState().today) ? null : year }),
  );

/** Brings the list to a change's first goal, unless it was on the list and still is. */
const revealGoal = ({ put }, { dispatch, getState, titleOf }) => {
  const [{ id, year, status }] = put.goals;
  const isListed = selectListedGoalIds(getState()).includes(id);
  if (!isListed) {
    dispatch(showYear(year));
    dispatch(viewChanged({ status }));
  }
  if (!isListed || !titleOf(id)) dispatch(viewChanged({ revealed: { id } }));
};

/** Dead links already count for nothing. This clears them out: at once, or in steps as small as a full store needs. */
const clearDeadLinks = async ({ repository, log }) => {
  let size = Infinity;
  let dead = [];
  const step = ({ diary, goals }) => {
    dead = unlinkedEntries(diary, goals);
    size = Math.min(size, dead.length);
    return { put: { diary: dead.slice(0, size) } };
  };
  for (;;) {
    try {
      await repository.batch(step, ["diary"]);
      if (size === dead.length) return;
    } catch (error) {
      if (error.reason !== "storeFull" || size === 1) return log(error);
      size = Math.ceil(size / 2);
    }
  }
};

/** A new goal with no year takes the filter's, as it is at the time of saving. */
export const saveGoal =
  ({ id, fields }) =>
  (dispatch, getState) => {
    const year = id ? {} : { year: fields.year ?? getState().view.year };
    const input = { id, fields: { ...fields, ...year } };
    return dispatch(perform(rules.saveGoal, input, { after: revealGoal }));
  };

export const moveGoal = (input) => perform(rules.moveGoal, input);

export const deleteGoal = ({ id }) =>
  perform(
    rules.deleteGoal,
    { id },
    {
      after: (_, services) => {
        clearDeadLinks(services);
        return {
          toast: { message: "goal.deleted", about: services.titleOf(id) },
        };
      },
    },
  );
