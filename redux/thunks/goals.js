import { yearOf } from "../../rules/days";
import { unlinkedEntries } from "../../rules/diary";
import * as rules from "../../rules/goals";
import * as years from "../../rules/years";
import { selectListedGoalIds } from "../selectors/goals";
import { goalRevealed, statusFiltered, yearFiltered } from "../slices/view";
import { perform } from "./perform";

/** Picking the current year follows today again, into the next one. */
export const showYear = (year) => (dispatch, getState) =>
  dispatch(yearFiltered(year === yearOf(getState().today) ? null : year));

/** Brings the list to a change's first goal, unless it was on the list and still is. */
const revealGoal = ({ put }, { dispatch, getState, titleOf }) => {
  const [{ id, year, status }] = put.goals;
  const isListed = selectListedGoalIds(getState()).includes(id);
  if (!isListed) {
    dispatch(showYear(year));
    dispatch(statusFiltered(status));
  }
  if (!isListed || !titleOf(id)) dispatch(goalRevealed(id));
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

export const setAside = ({ id }) =>
  perform(
    rules.setAside,
    { id },
    {
      after: (_, { titleOf }) => ({
        toast: {
          message: "aside.done",
          about: titleOf(id),
          undo: resumeGoal({ id }),
        },
      }),
    },
  );

export const resumeGoal = ({ id }) =>
  perform(
    rules.setAside,
    { id, on: null },
    {
      after: (_, { titleOf }) => ({
        toast: { message: "aside.resumed", about: titleOf(id) },
      }),
    },
  );

export const startAgain = ({ id }) =>
  perform(
    years.startAgain,
    { id },
    {
      after: (change, services) => {
        const [copy, aside] = change.put.goals;
        revealGoal(change, services);
        return {
          toast: {
            message: "again.done",
            values: { year: copy.year },
            about: copy.title,
            undo: perform(years.undoStartAgain, {
              copyId: copy.id,
              asideId: aside?.id,
            }),
          },
        };
      },
    },
  );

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
