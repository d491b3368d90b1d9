import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { completedGoals, completionDays } from "../../rules/achievements";
import { yearOf } from "../../rules/days";
import { activeGoals, filterYears } from "../../rules/goals";
import { groupBy, indexById, inOrder } from "../../rules/lists";
import { progressPercent } from "../../rules/progress";
import {
  selectAchievements,
  selectArgument,
  selectCheckIns,
  selectGoals,
  selectToday,
} from "./basics";

const NONE = [];

const byId = weakMapMemoize(indexById);
const byGoal = weakMapMemoize((subGoals) =>
  groupBy(inOrder(subGoals), ({ goalId }) => goalId),
);
const daysByGoal = weakMapMemoize(completionDays);

export const selectGoal = (state, goalId) =>
  byId(selectGoals(state)).get(goalId);

export const selectSubGoal = (state, id) =>
  byId(state.records.subGoals).get(id);

export const selectSubGoals = (state, goalId) =>
  byGoal(state.records.subGoals).get(goalId) ?? NONE;

export const selectPercent = (state, goal) =>
  progressPercent(goal, selectSubGoals(state, goal.id));

export const selectCompletionDay = (state, goalId) =>
  daysByGoal(selectAchievements(state)).get(goalId);

export const selectYear = (state) => state.filter.year ?? yearOf(state.today);

export const selectYears = createSelector(
  [selectGoals, selectToday, selectYear],
  filterYears,
);

export const selectActiveGoals = createSelector(
  [selectGoals, selectCheckIns, selectYear, selectToday],
  (goals, checkIns, year, today) =>
    activeGoals({ goals, checkIns }, year, today),
);

/** Takes a year, or nothing for all years. */
export const selectCompletedGoals = createSelector(
  [
    selectGoals,
    (state) => daysByGoal(selectAchievements(state)),
    selectArgument,
  ],
  completedGoals,
);

export const selectListedGoalIds = (state) =>
  state.filter.status === "active"
    ? selectActiveGoals(state).map(({ id }) => id)
    : selectCompletedGoals(state, selectYear(state)).map(({ goal }) => goal.id);
