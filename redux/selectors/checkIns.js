// A goal's check-ins keep their identity until that goal changes, so everything
// derived from them is computed once per change, for that goal alone.
import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { checkInRows } from "../../rules/checkIns";
import { dayNumber } from "../../rules/days";
import { checkInsOf } from "../../rules/goals";
import { newestFirst } from "../../rules/lists";
import {
  bestStreak,
  checkedDays,
  currentStreak,
  latestDays,
} from "../../rules/streaks";
import {
  selectArgument,
  selectGoalRecords,
  selectHeld,
  selectToday,
} from "./basics";
import { selectActiveGoals } from "./goals";

// One that a wrong clock has put in the future counts for nothing until its day.
const pastOf = weakMapMemoize((checkIns, today) =>
  checkIns.filter(({ date }) => date <= today),
);
const selectPast = (state, goalId) =>
  pastOf(checkInsOf(state.records, goalId), state.today);
const daysOf = weakMapMemoize(checkedDays);
const latestOf = weakMapMemoize(latestDays);
const current = weakMapMemoize(currentStreak);
const best = weakMapMemoize(bestStreak);
const sorted = weakMapMemoize(newestFirst);

// With check-ins missing, no streak is better than a wrong one.
const isWhole = (state) => !state.records.damaged.includes("checkIns");

export const selectCheckedDays = (state, goalId) =>
  daysOf(selectPast(state, goalId));

const selectLatestDays = (state, goalId) =>
  latestOf(checkInsOf(state.records, goalId), state.today);

export const selectHistory = (state, goalId) =>
  sorted(selectPast(state, goalId));

export const selectCurrentStreak = (state, goalId) =>
  isWhole(state) ? current(selectLatestDays(state, goalId), state.today) : null;

export const selectBestStreak = (state, goalId) =>
  isWhole(state) ? best(selectCheckedDays(state, goalId)) : null;

/** For a day in the window. */
export const selectIsChecked = (state, goalId, date = state.today) =>
  selectLatestDays(state, goalId).has(dayNumber(date));

export const selectCheckedTodayCount = (state) =>
  selectActiveGoals(state).filter(({ id }) => selectIsChecked(state, id))
    .length;

export const selectCheckInRows = createSelector(
  [selectGoalRecords, selectArgument, selectToday, selectHeld],
  checkInRows,
);
