import * as rules from "../../rules/pauses";
import { selectGoal } from "../selectors/goals";
import { perform } from "./perform";

/** Every change of a goal's pauses says what it did in a toast, and offers Undo. */
const changingPauses = (rule, message) => (input) => {
  const after = ({ put: { goals } }, { withUndo }) => {
    const toast =
      goals.length === 1
        ? { message, about: goals[0].title }
        : { message: "timeOff.savedFor", values: { count: goals.length } };
    return { toast: withUndo(toast) };
  };
  return perform(rule, input, { after });
};

export const setAside =
  ({ id }) =>
  (dispatch, getState) => {
    const goal = selectGoal(getState(), id);
    const replacesTimeOff =
      goal && rules.hasTimeOffAhead(goal, getState().today);
    const message = replacesTimeOff ? "aside.replacesTimeOff" : "aside.done";
    return dispatch(changingPauses(rules.setAside, message)({ id }));
  };

export const resumeGoal = changingPauses(rules.resumeGoal, "aside.resumed");
export const addTimeOff = changingPauses(rules.addTimeOff, "timeOff.saved");
export const editPause = changingPauses(rules.editPause, "timeOff.saved");

export const removePause = (input) => {
  const message = input.pause.to ? "timeOff.removed" : "aside.resumed";
  return changingPauses(rules.removePause, message)(input);
};
