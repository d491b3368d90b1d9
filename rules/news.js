// What a saved change has brought about for a goal: new landmarks, or a reason to ask "Mark goal
// complete?". Each rule here compares the records `before` the change with those `after` it.
import { findCheckIn } from "./checkIns";
import { checkInsOf, findGoal, ownedBy } from "./goals";
import { landmarksOf } from "./landmarks";
import { indexById } from "./lists";
import { measureOf } from "./measure";
import { isCompleted } from "./progress";
import { timelineOf } from "./timeline";

const measureIn = (records, goal, today) =>
  measureOf(
    goal,
    checkInsOf(records, goal.id),
    ownedBy(records.subGoals, goal.id),
    today,
  );

const landmarksIn = (records, goalId, { today, weekStart }) => {
  const goal = findGoal(records, goalId);
  const checkIns = checkInsOf(records, goalId);
  return landmarksOf(
    goalId,
    timelineOf(goal, checkIns, today, weekStart),
    measureIn(records, goal, today),
    records.achievements,
  );
};

/** The landmarks that a check-in or a tick on `date` has reached. None can lie before that day. */
export const newLandmarks = (before, after, { goalId, date }, context) => {
  if (after.damaged.includes("checkIns")) return [];
  const recent = landmarksIn(after, goalId, context).filter(
    (landmark) => landmark.date >= date,
  );
  if (recent.length === 0) return [];
  const known = indexById(landmarksIn(before, goalId, context));
  return recent.filter(({ id }) => !known.has(id));
};

/**
 * The reasons for which an active goal looks finished: its count has reached its "target", its
 * "subGoals" are done and no count is still open, or it has neither and its "lastDay" is checked.
 */
export const finishReasons = (records, goalId, today) => {
  const goal = findGoal(records, goalId);
  if (!goal || isCompleted(goal)) return [];
  const measure = measureIn(records, goal, today);
  if (!measure) {
    const { targetDate } = goal;
    const isChecked = targetDate && findCheckIn(records, goalId, targetDate);
    return isChecked ? ["lastDay"] : [];
  }
  if (!measure.isReached) return [];

  const reasons = goal.count ? ["target"] : [];
  const subGoals = ownedBy(records.subGoals, goalId);
  if (subGoals.length > 0 && subGoals.every(({ done }) => done))
    reasons.push("subGoals");
  return reasons;
};

export const newFinishReason = (before, after, goalId, today) =>
  finishReasons(after, goalId, today).find(
    (reason) => !finishReasons(before, goalId, today).includes(reason),
  );
