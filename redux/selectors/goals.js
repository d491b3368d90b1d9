import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import {
  completedGoals,
  completionDays,
  isCompletion,
} from "../../rules/achievements";
import { yearOf } from "../../rules/days";
import { sharedTitles } from "../../rules/goals";
import { groupBy, indexById, inOrder } from "../../rules/lists";
import { isSetAside } from "../../rules/pauses";
import { isCompleted } from "../../rules/progress";
import { activeGoals, filterYears } from "../../rules/years";
import {
  selectAchievements,
  selectArgument,
  selectGoalRecords,
  selectGoals,
  selectTakenBack,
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

export const selectSharedTitles = createSelector([selectGoals], sharedTitles);

export const selectCompletionDay = (state, goalId) =>
  daysByGoal(selectAchievements(state)).get(goalId);

export const selectCompletion = (state, goalId) =>
  selectAchievements(state).find(
    (achievement) => achievement.goalId === goalId && isCompletion(achievement),
  );

export const selectYear = (state) => state.view.year ?? yearOf(state.today);

export const selectYears = createSelector(
  [selectGoals, selectToday, selectYear],
  filterYears,
);

const selectActiveGoalsOf = createSelector(
  [selectGoalRecords, selectArgument, selectToday, selectTakenBack],
  activeGoals,
);

const withoutSetAside = weakMapMemoize((goals) =>
  goals.filter((goal) => !isSetAside(goal)),
);

/** The Active list of the year that the filter shows. */
const selectActiveGoals = (state) =>
  selectActiveGoalsOf(state, selectYear(state));

/** A year's Active list, without the goals that are set aside. The year is the filter's by default. */
export const selectRunningGoals = (state, year = selectYear(state)) =>
  withoutSetAside(selectActiveGoalsOf(state, year));

/** The goals that can be due today, whatever year the filter shows. */
export const selectTodaysGoals = (state) =>
  selectRunningGoals(state, yearOf(state.today));

/** How many goals wait in next year, while the list shows this year. */
export const selectWaitingCount = (state) => {
  const thisYear = yearOf(state.today);
  if (selectYear(state) !== thisYear) return 0;
  return selectGoals(state).filter(
    (goal) => goal.year === thisYear + 1 && !isCompleted(goal),
  ).length;
};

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
