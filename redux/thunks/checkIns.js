import * as rules from "../../rules/checkIns";
import { landmarkOf } from "../../rules/effort";
import { requireGoal } from "../../rules/goals";
import { selectWeekStart } from "../selectors/basics";
import { selectEffort } from "../selectors/checkIns";
import { rowHeld } from "../slices/view";
import { saveAchievement } from "./achievements";
import { perform } from "./perform";

/** Today's check shows its state, and one more tap brings it back. Any other needs Undo. */
const undoOffer = (undone, today) =>
  (undone.date !== today || Boolean(undone.note)) && {
    message: undone.note ? "checkIn.removedWithNote" : "checkIn.removed",
    values: { day: undone.date },
    undo: perform(rules.restoreCheckIn, undone),
  };

/** The toast's own text becomes the milestone's note. */
const starOffer = ({ goalId, date }, before) => {
  const { goals, achievements } = before.records;
  const effort = selectEffort(before, requireGoal({ goals }, goalId));
  const landmark = landmarkOf(effort, date, selectWeekStart(before));
  if (
    !landmark ||
    achievements.some((it) => it.goalId === goalId && it.date === landmark.date)
  )
    return false;
  return {
    message: `inARow.${landmark.unit}`,
    values: { count: landmark.count },
    offer: {
      label: "milestone.star",
      thunkOf: (note) =>
        saveAchievement({ fields: { goalId, date: landmark.date, note } }),
    },
  };
};

/** `input` is { goalId, date, resumes }. */
const checkingIn = (rule, input) =>
  perform(rule, input, {
    after: ({ remove }, { before, getState, haptics, titleOf }) => {
      const { today } = getState();
      if (!remove && rules.findCheckIn(before, input.goalId, input.date))
        return undefined;
      haptics.tick();
      const toast = remove
        ? undoOffer(remove.checkIns[0], today)
        : starOffer(input, { ...getState(), records: before });
      return toast
        ? { toast: { ...toast, about: titleOf(input.goalId) } }
        : undefined;
    },
  });

export const toggleCheckIn = (input) => (dispatch, getState) => {
  const { goalId, date } = input;
  if (rules.findCheckIn(getState().records, goalId, date))
    dispatch(rowHeld({ goalId, date }));
  return dispatch(checkingIn(rules.toggleCheckIn, input));
};

export const setCheckInNote = (input) =>
  checkingIn(rules.setCheckInNote, input);
