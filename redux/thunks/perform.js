import { refusalOf } from "../../rules/refusal";
import { requireValid } from "../../rules/validation";
import { failureCleared, toastShown } from "../slices/feedback";
import { dayTurned } from "../slices/today";

const WORTH_RETRYING = ["saveFailed", "storeFull", "backupFailed"];

export const readToday =
  () =>
  (dispatch, getState, { clock }) => {
    const today = clock.today();
    if (today !== getState().today) dispatch(dayTurned(today));
    return today;
  };

/** The error toast for a Refusal. Anything else counts as a failed save. */
export const failureShown = (error, { retry, topic } = {}) => {
  const { reason, values } = refusalOf(error, "saveFailed");
  return toastShown({
    message: `errors.${reason}`,
    values,
    isError: true,
    topic,
    retry: WORTH_RETRYING.includes(reason) ? retry : undefined,
  });
};

/**
 * The one path of a change: at its turn `rule` decides from the stored records, the
 * repository saves, and only then `after` runs with the change. Resolves with whether
 * it was saved. The rule's `shown` is what the screens held, which another browser
 * tab may have outdated.
 */
export const perform = (rule, input, { needs, after } = {}) => {
  const topic = input.id ?? input.goalId;
  const attempt = async (dispatch, getState, services) => {
    const { repository, clock, newId } = services;
    let change;
    try {
      change = await repository.batch((records) => {
        const moment = {
          today: dispatch(readToday()),
          now: clock.now(),
          newId,
          shown: getState().records,
        };
        return requireValid(rule(records, input, moment));
      }, needs);
    } catch (error) {
      dispatch(failureShown(error, { retry: attempt, topic }));
      return false;
    }
    dispatch(failureCleared(topic));
    if (change.put || change.remove)
      after?.(change, { dispatch, getState, ...services });
    return true;
  };
  return attempt;
};
