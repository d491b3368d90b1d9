import { findGoal } from "../../rules/goals";
import { Refusal } from "../../rules/refusal";
import { affectedBy, inverseOf, whileUnchanged } from "../../rules/undo";
import { requireValid } from "../../rules/validation";
import { withWeekStarts } from "../../rules/weekStart";
import { selectWeekStart } from "../selectors/basics";
import { dayTurned } from "../slices/today";

export const readToday =
  () =>
  (dispatch, getState, { clock }) => {
    const today = clock.today();
    if (today !== getState().today) dispatch(dayTurned(today));
    return today;
  };

/**
 * A toast's `undo` thunk for a saved change, and the `stillHolds` test that says whether undoing is
 * still safe.
 */
const undoOf = (change, before, saved) => {
  const inverse = inverseOf(change, before);
  const stillHolds = whileUnchanged(
    (records) => affectedBy(inverse, records),
    saved,
  );
  return { undo: perform(() => inverse, null, { stillHolds }), stillHolds };
};

/**
 * Every change that the user makes goes through this thunk, except Restore and Unlock. Once earlier
 * changes are saved, `rule` decides from the stored records and the repository saves the result.
 * The thunk rejects if either refuses.
 *
 * A rule's context has `today`, `now`, `newId`, the first weekday in force (`weekStart`), the
 * records that the screens had `shown`, and the check-ins and ticks that were `takenBack` today.
 *
 * `needs` names collections that must be read first. `stillHolds` is the test of the Undo, offer or
 * question that led here (see rules/undo.js). `beforeSaving` hears of the change once it is decided.
 * If anything changed, the thunk resolves with what `after` returns, and the screen shows that
 * outcome's `toast`.
 */
export const perform =
  (rule, input, { needs, stillHolds, beforeSaving, after } = {}) =>
  async (dispatch, getState, services) => {
    const { repository, clock, newId } = services;
    let before;
    let context;
    let change;
    await repository.batch((records) => {
      if (stillHolds && !stillHolds(records)) throw new Refusal("changedSince");
      before = records;
      context = {
        today: dispatch(readToday()),
        now: clock.now(),
        newId,
        weekStart: selectWeekStart(getState()),
        shown: getState().records,
        takenBack: getState().view.takenBack,
      };
      change = requireValid(rule(records, input, context));
      beforeSaving?.(change, { dispatch, before });
      return withWeekStarts(change, records, context.weekStart);
    }, needs);
    if (!change.put && !change.remove) return undefined;

    const saved = getState().records;
    return after?.(change, {
      ...services,
      dispatch,
      getState,
      before,
      saved,
      context,
      titleOf: (goalId) => findGoal(before, goalId)?.title,
      withUndo: (toast) => ({ ...toast, ...undoOf(change, before, saved) }),
    });
  };
