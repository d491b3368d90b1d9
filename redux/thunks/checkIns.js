// The input of each exported thunk is { goalId, date, isOnGoalPage, isRescue }. The last two say
// that the tap came from the goal's own page, or from "Did it yesterday?".
import { hasAmount } from "../../rules/amounts";
import * as rules from "../../rules/checkIns";
import { addDays } from "../../rules/days";
import { isTargetReached } from "../../rules/finish";
import { whileUnchanged } from "../../rules/undo";
import { selectGoal } from "../selectors/goals";
import { checkInMoved, checkInTakenBack } from "../slices/view";
import { perform } from "./perform";
import { starOffers } from "./starOffers";

/** An outcome that shows `toasts` one after another, each under the goal's title. */
const showing = (toasts, about) => {
  const [toast, ...laterToasts] = toasts.map((each) => ({ ...each, about }));
  return { toast, laterToasts };
};

const moveToDayBefore = (checkIn, stillHolds) => {
  const after = (
    { put },
    { before, dispatch, getState, titleOf, withUndo },
  ) => {
    const [moved] = put.checkIns;
    dispatch(checkInMoved(checkIn));
    const toasts = [
      withUndo({ message: "checkIn.madeFor", values: { day: moved.date } }),
      ...starOffers(moved, before, getState),
    ];
    return showing(toasts, titleOf(moved.goalId));
  };
  return perform(rules.moveToDayBefore, checkIn, { stillHolds, after });
};

/** A check-in made in the small hours is often meant for the evening before. */
const moveOffers = (checkIn, { getState, clock }) => {
  const { records, today } = getState();
  const { goalId, date } = checkIn;
  const yesterday = addDays(today, -1);
  if (date !== today || rules.findCheckIn(records, goalId, yesterday))
    return [];
  if (!clock.isSmallHours()) return [];

  const stillHolds = whileUnchanged(
    (later) => [
      rules.findCheckIn(later, goalId, date),
      rules.findCheckIn(later, goalId, yesterday),
      selectGoal({ records: later }, goalId)?.status,
    ],
    records,
  );
  const offer = {
    label: "checkIn.moveTo",
    values: { day: yesterday },
    thunkOf: () => moveToDayBefore(checkIn, stillHolds),
  };
  return [
    { message: "checkIn.madeFor", values: { day: date }, offer, stillHolds },
  ];
};

const afterSaving = ({ put }, services, { isRescue }) => {
  const { before, getState, haptics, titleOf, withUndo } = services;
  const [checkIn] = put.checkIns;
  const { goalId, date } = checkIn;
  const toasts = [];
  if (!rules.findCheckIn(before, goalId, date)) {
    haptics.tick();
    if (put.goals) toasts.push({ message: "aside.resumed" });
    if (isRescue)
      toasts.push(
        withUndo({ message: "checkIn.madeFor", values: { day: date } }),
      );
    toasts.push(...moveOffers(checkIn, services));
  }
  toasts.push(...starOffers(checkIn, before, getState));

  const { records, today } = getState();
  const reachesTarget =
    isTargetReached(records, goalId, today) &&
    !isTargetReached(before, goalId, today);
  return {
    ...showing(toasts, titleOf(goalId)),
    finished: reachesTarget && "target",
  };
};

/**
 * Unchecking today needs no toast if the check-in had no note or amount, since the circle shows all
 * that changed. Any other removal offers Undo.
 */
const afterRemoving = (
  { remove },
  { getState, haptics, titleOf, withUndo },
) => {
  const [{ goalId, date, note, amount }] = remove.checkIns;
  haptics.tick();
  const isBare = !note && !hasAmount({ amount });
  if (isBare && date === getState().today) return undefined;
  const message = note ? "checkIn.removedWithNote" : "checkIn.removed";
  return {
    toast: withUndo({ message, values: { day: date }, about: titleOf(goalId) }),
  };
};

export const toggleCheckIn = (input) => (dispatch) => {
  // The view learns of a removal before it is saved, so that the goal's row never leaves the screen.
  const toggle = (records, _input, context) => {
    const change = rules.toggleCheckIn(records, input, context);
    if (change.remove) dispatch(checkInTakenBack(change.remove.checkIns[0]));
    return change;
  };
  const after = (change, services) =>
    change.remove
      ? afterRemoving(change, services)
      : afterSaving(change, services, input);
  return dispatch(perform(toggle, input, { after }));
};

/** The input also has the `fields` to save: a note, an amount or both. */
export const saveCheckIn = (input) =>
  perform(rules.saveCheckIn, input, {
    after: (change, services) => afterSaving(change, services, input),
  });
