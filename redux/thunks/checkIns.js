// The input of each exported thunk is { goalId, date, isOnGoalPage, isRescue }. The last two say
// that the tap came from the goal's own page, or from "Did it yesterday?".
import { hasAmount } from "../../rules/amounts";
import * as rules from "../../rules/checkIns";
import { addDays } from "../../rules/days";
import { findGoal } from "../../rules/goals";
import { isSetAside } from "../../rules/pauses";
import { whileUnchanged } from "../../rules/undo";
import { checkInMoved, checkInTakenBack } from "../slices/view";
import { perform } from "./perform";
import { progressOutcome } from "./progressOutcome";

const madeFor = (day) => ({ message: "checkIn.madeFor", values: { day } });

const moveToDayBefore = (checkIn, stillHolds) => {
  const after = ({ put }, tools) => {
    const [moved] = put.checkIns;
    tools.dispatch(checkInMoved(checkIn));
    return progressOutcome(moved, [tools.withUndo(madeFor(moved.date))], tools);
  };
  return perform(rules.moveToDayBefore, checkIn, { stillHolds, after });
};

/** A check-in made in the small hours is often meant for the evening before. */
const moveOffers = (checkIn, { saved, context: { today }, clock }) => {
  const { goalId, date } = checkIn;
  const yesterday = addDays(today, -1);
  if (date !== today || rules.findCheckIn(saved, goalId, yesterday)) return [];
  if (!clock.isSmallHours()) return [];

  const stillHolds = whileUnchanged(
    (later) => [
      rules.findCheckIn(later, goalId, date),
      rules.findCheckIn(later, goalId, yesterday),
      findGoal(later, goalId)?.status,
    ],
    saved,
  );
  const offer = {
    label: "checkIn.moveTo",
    values: { day: yesterday },
    thunk: moveToDayBefore(checkIn, stillHolds),
  };
  return [{ ...madeFor(date), offer, stillHolds }];
};

const afterSaving = ({ put }, tools, { isRescue }) => {
  const { before, saved, haptics, withUndo } = tools;
  const [checkIn] = put.checkIns;
  const { goalId, date } = checkIn;
  const toasts = [];
  if (!rules.findCheckIn(before, goalId, date)) {
    haptics.tick();
    if (isRescue) toasts.push(withUndo(madeFor(date)));
    toasts.push(...moveOffers(checkIn, tools));
  }
  const isAsideIn = (records) => isSetAside(findGoal(records, goalId));
  if (isAsideIn(before) && !isAsideIn(saved))
    toasts.push({ message: "aside.resumed" });
  return progressOutcome(checkIn, toasts, tools);
};

/**
 * Unchecking today needs no toast if the check-in had no note or amount, since the circle shows all
 * that changed. Any other removal offers Undo.
 */
const afterRemoving = ({ remove }, { context, haptics, titleOf, withUndo }) => {
  const [{ goalId, date, note, amount }] = remove.checkIns;
  haptics.tick();
  const isBare = !note && !hasAmount({ amount });
  if (isBare && date === context.today) return undefined;
  const message = note ? "checkIn.removedWithNote" : "checkIn.removed";
  return {
    toast: withUndo({ message, values: { day: date }, about: titleOf(goalId) }),
  };
};

export const toggleCheckIn = (input) => {
  // The view learns of a removal before it is saved, so that the goal's row never leaves the screen.
  const beforeSaving = ({ remove }, { dispatch }) => {
    if (remove) dispatch(checkInTakenBack(remove.checkIns[0]));
  };
  const after = (change, tools) =>
    change.remove
      ? afterRemoving(change, tools)
      : afterSaving(change, tools, input);
  return perform(rules.toggleCheckIn, input, { beforeSaving, after });
};

/** The input also has the `fields` to save: a note, an amount or both. */
export const saveCheckIn = (input) =>
  perform(rules.saveCheckIn, input, {
    after: (change, tools) => afterSaving(change, tools, input),
  });
