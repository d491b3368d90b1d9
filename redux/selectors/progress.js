import { weakMapMemoize } from "@reduxjs/toolkit";
import { countMeasure, subGoalMeasure } from "../../rules/count";
import { checkInsOf } from "../../rules/goals";
import { hasPace, paceDays, paceOf } from "../../rules/pace";
import { isCompleted, progressPercent } from "../../rules/progress";
import { selectIsDamaged } from "./basics";
import { selectFirstCheckInDay } from "./checkIns";
import { selectSubGoals } from "./goals";

const countMeasures = weakMapMemoize(countMeasure);
const subGoalMeasures = weakMapMemoize(subGoalMeasure);
const withoutTotal = weakMapMemoize((measure) => ({ ...measure, total: null }));

/** The measure of a goal's count (see rules/count.js), or null if it has no count. */
export const selectCountMeasure = (state, goal) => {
  if (!goal.count) return null;
  const checkIns = checkInsOf(state.records, goal.id);
  const measure = countMeasures(goal.count, checkIns, state.today);
  return selectIsDamaged(state, "checkIns") ? withoutTotal(measure) : measure;
};

/** The measure of a goal's sub-goals, or null if it has none or some cannot be read. */
export const selectSubGoalMeasure = (state, goal) => {
  const subGoals = selectSubGoals(state, goal.id);
  if (!subGoals.length || selectIsDamaged(state, "subGoals")) return null;
  return subGoalMeasures(subGoals);
};

export const selectPercent = (state, goal) => {
  const subGoals = selectSubGoals(state, goal.id);
  const counted = subGoals.length ? null : selectCountMeasure(state, goal);
  const isUnknown =
    selectIsDamaged(state, "subGoals") || counted?.total === null;
  if (isUnknown && !isCompleted(goal)) return null;
  return progressPercent(goal, subGoals, counted);
};

const paceLines = weakMapMemoize((goal, measure, firstCheckIn, today) => {
  const days = paceDays(goal, firstCheckIn);
  return { measure, days, pace: paceOf(measure, days, today) };
});

/** A goal's pace line, { measure, days, pace } (see rules/pace.js), or null if it has none. */
export const selectPaceLine = (state, goal) => {
  if (!hasPace(goal, selectSubGoals(state, goal.id))) return null;
  const measure =
    selectCountMeasure(state, goal) ?? selectSubGoalMeasure(state, goal);
  if (!measure || measure.total === null) return null;
  const firstCheckIn = selectFirstCheckInDay(state, goal);
  return paceLines(goal, measure, firstCheckIn, state.today);
};
