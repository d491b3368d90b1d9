import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import {
  completedGoals,
  completionDays,
  isCompletion,
} from "../../rules/achievements";
import { yearOf } from "../../rules/days";
import { isSetAside } from "../../rules/goals";
import { groupBy, indexById, inOrder } from "../../rules/lists";
import { isCompleted, progressPercent } from "../../rules/progress";
import { activeGoals, filterYears } from "../../rules/years";
import {
  selectAchievements,
  selectArgument,
  selectGoalRecords,
  selectGoals,
  selectHeld,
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

/** With sub-goals missing, no percent is better than a wrong one. */
export const selectPercent = (state, goal) =>
  state.records.damaged.includes("subGoals") && !isCompleted(goal)
    ? null
    : progressPercent(goal, selectSubGoals(state, goal.id));

export const selectCompletionDay = (state, goalId) =>
  daysByGoal(selectAchievements(state)).get(goalId);

export const selectCompletion = (state, goalId) =>
  selectAchievements(state).find(
    (star) => star.goalId === goalId && isCompletion(star),
  );

export const selectYear = (state) => state.view.year ?? yearOf(state.today);

export const selectYears = createSelector(
  [selectGoals, selectToday, selectYear],
  filterYears,
);

export const selectActiveGoals = createSelector(
  [selectGoalRecords, selectYear, selectToday, selectHeld],
  activeGoals,
);

export const selectRunningGoals = createSelector([selectActiveGoals], (goals) =>
  goals.filter((goal) => !isSetAside(goal)),
);

export const selectSetAsideGoals = createSelector(
  [selectActiveGoals],
  (goals) => goals.filter(isSetAside),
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
  state.view.status === "active"
    ? selectActiveGoals(state).map(({ id }) => id)
    : selectCompletedGoals(state, selectYear(state)).map(({ goal }) => goal.id);
