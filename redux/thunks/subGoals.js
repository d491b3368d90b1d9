import * as rules from "../../rules/subGoals";
import { selectSubGoals } from "../selectors/goals";
import { toastShown } from "../slices/feedback";
import { perform } from "./perform";

export const addSubGoal = (input, onSaved) =>
  perform(rules.addSubGoal, input, { after: onSaved });

export const renameSubGoal = (input) => perform(rules.renameSubGoal, input);

export const moveSubGoal = (input) => perform(rules.moveSubGoal, input);

/** `onAllDone` hears when this tick was the goal's last. As with a check-in, Retry never toggles twice. */
export const toggleSubGoal = ({ id }, onAllDone) => {
  let done;
  const toggle = (records, _input, moment) => {
    done ??= !moment.shown.subGoals.find((subGoal) => subGoal.id === id)?.done;
    return rules.tickSubGoal(records, { id, done }, moment);
  };
  const after = ({ put }, { getState, haptics }) => {
    haptics.tick();
    if (
      selectSubGoals(getState(), put.subGoals[0].goalId).every(
        (subGoal) => subGoal.done,
      )
    )
      onAllDone?.();
  };
  return perform(toggle, { id }, { after });
};

export const deleteSubGoal = (input) =>
  perform(rules.deleteSubGoal, input, {
    after: ({ remove }, { dispatch }) => {
      const undo = perform(rules.undeleteSubGoal, {
        subGoal: remove.subGoals[0],
      });
      dispatch(toastShown({ message: "subGoals.deleted", undo }));
    },
  });
