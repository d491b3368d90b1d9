import * as rules from "../../rules/pauses";
import { perform } from "./perform";

/** Every change of pauses says what it did in a toast, and offers Undo. */
const changePauses = (rule, input, message) => {
  const after = ({ put: { goals } }, { withUndo }) => {
    const several = {
      message: "counts.goals",
      values: { count: goals.length },
    };
    const toast =
      goals.length === 1
        ? { message, about: goals[0].title }
        : { message, moreLines: [several] };
    return { toast: withUndo(toast) };
  };
  return perform(rule, input, { after });
};

export const setAside = ({ id }) =>
  changePauses(rules.setAside, { id }, "aside.done");

export const resumeGoal = ({ id }) =>
  changePauses(rules.resumeGoal, { id }, "aside.resumed");

export const addTimeOff = (input) =>
  changePauses(rules.addTimeOff, input, "timeOff.saved");

export const editPause = (input) => {
  const message = rules.isTimeOff(input.pause)
    ? "timeOff.saved"
    : "pause.saved";
  return changePauses(rules.editPause, input, message);
};

export const removePause = (input) => {
  let message = "pause.removed";
  if (rules.isTimeOff(input.pause)) message = "timeOff.removed";
  if (!input.pause.to) message = "aside.resumed";
  return changePauses(rules.removePause, input, message);
};
