// The two reasons for which the app asks "Mark goal complete?". Each is true of an active goal only.
import { countMeasure, isReached } from "./count";
import { checkInsOf, ownedBy } from "./goals";
import { isCompleted } from "./progress";

const findActive = ({ goals }, goalId) =>
  goals.find((goal) => goal.id === goalId && !isCompleted(goal));

export const isTargetReached = (records, goalId, today) => {
  const count = findActive(records, goalId)?.count;
  if (!count) return false;
  return isReached(countMeasure(count, checkInsOf(records, goalId), today));
};

export const areSubGoalsDone = (records, goalId) => {
  if (!findActive(records, goalId)) return false;
  const subGoals = ownedBy(records.subGoals, goalId);
  return subGoals.length > 0 && subGoals.every(({ done }) => done);
};

/**
 * The two tests by name. When a change makes one pass, the thunk's outcome has that test's name in
 * `finished`.
 */
export const FINISH_TESTS = {
  target: isTargetReached,
  subGoals: areSubGoalsDone,
};
