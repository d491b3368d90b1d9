// A goal's check-ins keep their identity until that goal changes, so everything
// derived from them is computed once per change, for that goal alone.
import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { checkInRows } from "../../rules/checkIns";
import { dueToday, effortOf } from "../../rules/effort";
import { checkInsOf } from "../../rules/goals";
import { newestFirst } from "../../rules/lists";
import { storyOf } from "../../rules/story";
import {
  selectAchievements,
  selectArgument,
  selectGoalRecords,
  selectHeld,
  selectToday,
  selectWeekStart,
} from "./basics";
import { selectDiary } from "./diary";
import {
  selectCompletionDay,
  selectRunningGoals,
  selectSubGoals,
} from "./goals";

const efforts = weakMapMemoize(effortOf);

// With check-ins missing, no figure is better than a wrong one.
const UNKNOWN = { current: null, best: null };
const withoutFigures = weakMapMemoize((effort) => ({
  ...effort,
  total: null,
  keptPercent: null,
  rescue: 0,
  dayStreak: UNKNOWN,
  week: effort.week && { ...effort.week, streak: UNKNOWN },
}));

export const selectEffort = (state, goal) => {
  const effort = efforts(
    checkInsOf(state.records, goal.id),
    state.today,
    selectWeekStart(state),
    goal.daysPerWeek,
    selectCompletionDay(state, goal.id) ?? goal.setAsideOn,
  );
  return state.records.damaged.includes("checkIns")
    ? withoutFigures(effort)
    : effort;
};

export const selectDueToday = (state) =>
  dueToday(selectRunningGoals(state).map((goal) => selectEffort(state, goal)));

const histories = weakMapMemoize((checkIns, today) =>
  newestFirst(checkIns.filter(({ date }) => date <= today)),
);

export const selectHistory = (state, goalId) =>
  histories(checkInsOf(state.records, goalId), state.today);

/** Its diary entries join it once the diary has been read. */
export const selectStory = createSelector(
  [
    selectArgument,
    selectAchievements,
    selectSubGoals,
    (state, goalId) => checkInsOf(state.records, goalId),
    selectDiary,
    selectToday,
  ],
  (goalId, achievements, subGoals, all, diary, today) => {
    const checkIns = all.filter(({ date, note }) => note && date <= today);
    return storyOf(goalId, {
      achievements,
      subGoals,
      checkIns,
      diary: diary ?? [],
    });
  },
);

export const selectCheckInRows = createSelector(
  [selectGoalRecords, selectArgument, selectToday, selectHeld],
  checkInRows,
);
