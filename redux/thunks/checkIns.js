import * as rules from "../../rules/checkIns";
import { toastShown } from "../slices/feedback";
import { perform } from "./perform";

const after = ({ remove }, { dispatch, haptics }) => {
  haptics.tick();
  const undone = remove?.checkIns[0];
  if (!undone?.note) return;
  const undo = perform(rules.addCheckIn, {
    goalId: undone.goalId,
    date: undone.date,
    undone,
  });
  dispatch(toastShown({ message: "checkIn.undone", undo }));
};

/** With no `date`, today's. The first turn settles what the tap meant, and Retry repeats just that. */
export const toggleCheckIn = ({ goalId, date }) => {
  let day, rule;
  const toggle = (records, _input, moment) => {
    day ??= date ?? moment.today;
    rule ??= rules.findCheckIn(moment.shown, goalId, day)
      ? rules.removeCheckIn
      : rules.addCheckIn;
    return rule(records, { goalId, date: day }, moment);
  };
  return perform(toggle, { goalId }, { after });
};

export const setCheckInNote = (input) => perform(rules.setCheckInNote, input);
