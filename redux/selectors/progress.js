import { weakMapMemoize } from "@reduxjs/toolkit";
import { checkInsOf } from "../../rules/goals";
import { measureOf, progressPercent } from "../../rules/measure";
import { paceOf } from "../../rules/pace";
import { isCompleted } from "../../rules/progress";
import { selectIsDamaged } from "./basics";
import { selectEffort } from "./checkIns";
import { selectSubGoals } from "./goals";

const measures = weakMapMemoize(measureOf);
const paces = weakMapMemoize(paceOf);

const withoutFigures = weakMapMemoize((measure) => ({
  ...measure,
  total: null,
  left: null,
}));

const isProgressUnknown = (state, goal) =>
  selectIsDamaged(state, goal.count ? "checkIns" : "subGoals");

/** A goal's measure (see rules/measure.js). It is null if the goal has none, or if even its target is unknown. */
export const selectMeasure = (state, goal) => {
  const measure = measures(
    goal,
    checkInsOf(state.records, goal.id),
    selectSubGoals(state, goal.id),
    state.today,
  );
  if (!isProgressUnknown(state, goal)) return measure;
  return goal.count ? withoutFigures(measure) : null;
};

export const selectPercent = (state, goal) =>
  isProgressUnknown(state, goal) && !isCompleted(goal)
    ? null
    : progressPercent(goal, selectMeasure(state, goal));

/** A goal's pace (see rules/pace.js), or null if it has none today. */
export const selectPace = (state, goal) =>
  isProgressUnknown(state, goal)
    ? null
    : paces(goal, selectMeasure(state, goal), selectEffort(state, goal));
