import { requireValid } from "../../rules/validation";
import { selectGoal } from "../selectors/goals";
import { dayTurned } from "../slices/today";

export const readToday =
  () =>
  (dispatch, getState, { clock }) => {
    const today = clock.today();
    if (today !== getState().today) dispatch(dayTurned(today));
    return today;
  };

/**
 * The one path of a change: at its turn `rule` decides from the stored records, and the
 * repository saves. It rejects if either refuses. Otherwise, if anything changed, it
 * resolves with the outcome that `after` gives, whose `toast` the screen shows.
 */
export const perform =
  (rule, input, { needs, after } = {}) =>
  async (dispatch, getState, services) => {
    const { repository, clock, newId } = services;
    let before;
    const change = await repository.batch((records) => {
      before = records;
      const context = {
        today: dispatch(readToday()),
        now: clock.now(),
        newId,
        shown: getState().records,
      };
      return requireValid(rule(records, input, context));
    }, needs);
    if (!change.put && !change.remove) return undefined;
    const titleOf = (goalId) => selectGoal({ records: before }, goalId)?.title;
    return after?.(change, {
      ...services,
      dispatch,
      getState,
      before,
      titleOf,
    });
  };
