import * as rules from "../../rules/checkIns";
import { rowHeld } from "../slices/view";
import { perform } from "./perform";

const after = ({ remove }, { getState, haptics, titleOf }) => {
  haptics.tick();
  const undone = remove?.checkIns[0];
  // Today's check shows its state, and one more tap brings it back.
  if (!undone || (undone.date === getState().today && !undone.note))
    return undefined;
  return {
    toast: {
      message: undone.note ? "checkIn.removedWithNote" : "checkIn.removed",
      values: { day: undone.date },
      about: titleOf(undone.goalId),
      undo: perform(rules.restoreCheckIn, undone),
    },
  };
};

export const toggleCheckIn = (input) => (dispatch, getState) => {
  const { goalId, date } = input;
  if (rules.findCheckIn(getState().records, goalId, date))
    dispatch(rowHeld({ goalId, date }));
  return dispatch(perform(rules.toggleCheckIn, input, { after }));
};

export const setCheckInNote = (input) => perform(rules.setCheckInNote, input);
