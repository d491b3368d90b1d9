import { yearOf } from "../../rules/days";
import { unlinkedEntries } from "../../rules/diary";
import * as rules from "../../rules/goals";
import { selectListedGoalIds } from "../selectors/goals";
import { toastShown } from "../slices/feedback";
import { filterChanged } from "../slices/filter";
import { perform } from "./perform";

const ENTRIES_PER_UNLINK = 40;

/** Moves the list's filter to where the goal is, unless it shows there already. */
const revealGoal = (
  {
    put: {
      goals: [goal],
    },
  },
  { dispatch, getState },
) => {
  if (selectListedGoalIds(getState()).includes(goal.id)) return;
  const year = goal.year === yearOf(getState().today) ? null : goal.year;
  dispatch(filterChanged({ year, status: goal.status }));
};

/** Dead links already count for nothing. This clears them out, in steps that fit a nearly full store. */
const clearDeadLinks = async (repository) => {
  const step = ({ diary, goals }) => ({
    put: { diary: unlinkedEntries(diary, goals).slice(0, ENTRIES_PER_UNLINK) },
  });
  let cleared;
  do cleared = await repository.batch(step, ["diary"]).catch(() => null);
  while (cleared?.put.diary.length === ENTRIES_PER_UNLINK);
};

export const saveGoal = (input) =>
  perform(rules.saveGoal, input, { after: revealGoal });

export const moveGoal = (input) => perform(rules.moveGoal, input);

export const deleteGoal = (input) =>
  perform(rules.deleteGoal, input, {
    after: (_, { dispatch, repository }) => {
      dispatch(toastShown({ message: "goal.deleted" }));
      clearDeadLinks(repository);
    },
  });
