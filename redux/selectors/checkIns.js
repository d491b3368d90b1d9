// A goal's check-ins keep their identity until that goal changes, so everything
// derived from them is computed once per change, for that goal alone.
import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { checkInRows, windowDays } from "../../rules/checkIns";
import { dayFromNumber } from "../../rules/days";
import { dueToday, effortOf, lifetimeOf } from "../../rules/effort";
import { checkInsOf } from "../../rules/goals";
import { newestFirst } from "../../rules/lists";
import {
  selectArgument,
  selectGoalRecords,
  selectIsDamaged,
  selectTakenBack,
  selectToday,
  selectWeekStart,
} from "./basics";
import { selectCompletionDay, selectTodaysGoals } from "./goals";

const efforts = weakMapMemoize(effortOf);
const lifetimes = weakMapMemoize(lifetimeOf);

const withoutFigures = weakMapMemoize((effort) => ({
  ...effort,
  checkIns: null,
  streak: null,
  rescue: 0,
  thisPeriod: effort.thisPeriod && { ...effort.thisPeriod, count: null },
}));

const UNKNOWN_LIFETIME = {
  bestStreak: null,
  isNewBest: false,
  keptPercent: null,
};

export const selectEffort = (state, goal) => {
  const effort = efforts(
    goal,
    checkInsOf(state.records, goal.id),
    state.today,
    selectWeekStart(state),
    selectCompletionDay(state, goal.id),
  );
  return selectIsDamaged(state, "checkIns") ? withoutFigures(effort) : effort;
};

export const selectFirstCheckInDay = (state, goal) => {
  const { days, first } = selectEffort(state, goal);
  return days.size ? dayFromNumber(first) : null;
};

export const selectLifetime = (state, goal) =>
  selectIsDamaged(state, "checkIns")
    ? UNKNOWN_LIFETIME
    : lifetimes(selectEffort(state, goal));

export const selectDueToday = (state) => {
  const due = dueToday(
    selectTodaysGoals(state).map((goal) => selectEffort(state, goal)),
  );
  return selectIsDamaged(state, "checkIns") ? { ...due, done: null } : due;
};

const histories = weakMapMemoize((checkIns, today) =>
  newestFirst(checkIns.filter(({ date }) => date <= today)),
);

export const selectHistory = (state, goalId) =>
  histories(checkInsOf(state.records, goalId), state.today);

const recentAmounts = weakMapMemoize((checkIns, today) => {
  const [firstDay] = windowDays(today);
  const recent = checkIns.filter(({ date }) => date >= firstDay);
  return new Map(recent.map(({ date, amount }) => [date, amount]));
});

/** The amounts of the days that are still open to check-ins, by day. */
export const selectRecentAmounts = (state, goalId) =>
  recentAmounts(checkInsOf(state.records, goalId), state.today);

export const selectCheckInRows = createSelector(
  [selectGoalRecords, selectArgument, selectToday, selectTakenBack],
  checkInRows,
);
