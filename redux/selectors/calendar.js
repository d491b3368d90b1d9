// A `range` is the name of a year or a month: see rules/markers.js.
import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { isCompletion } from "../../rules/achievements";
import { monthOf, yearName, yearOf } from "../../rules/days";
import { checkInsOf } from "../../rules/goals";
import {
  activityIn,
  calendarOf,
  countDots,
  monthLegend,
  recordsIn,
} from "../../rules/markers";
import { finishedSubGoals } from "../../rules/progress";
import { yearLegend, yearResult } from "../../rules/yearResults";
import {
  selectAchievements,
  selectAllSubGoals,
  selectArgument,
  selectCheckIns,
  selectGoals,
  selectIsDamaged,
  selectToday,
} from "./basics";
import { selectEffort } from "./checkIns";
import { selectDiary } from "./diary";
import { selectCompletionDay, selectGoal, selectSubGoals } from "./goals";
import { selectLandmarks } from "./story";

export const selectMonth = (state) =>
  state.calendar.month ?? monthOf(state.today);

export const selectShowsYear = (state) => state.calendar.showsYear;

/** The goal that the calendar shows alone, for as long as that goal exists. */
export const selectChosenGoal = (state) =>
  selectGoal(state, state.calendar.chosenId);

export const selectChosenId = (state) => selectChosenGoal(state)?.id;

const selectTicks = createSelector([selectAllSubGoals], finishedSubGoals);

const selectActivity = createSelector(
  [
    selectGoals,
    selectCheckIns,
    selectAchievements,
    selectTicks,
    selectArgument,
    selectToday,
  ],
  (goals, checkIns, achievements, ticks, range, today) =>
    activityIn({ goals, checkIns, achievements, ticks }, range, today),
);

const joined = weakMapMemoize((...lists) => lists.flat());

/** A landmark falls on the day of a check-in or a tick, so the goals that have neither in the range are left out. */
const selectLandmarksNear = (state, range) => {
  const lists = selectActivity(state, range)
    .filter(({ checkIns, hasTicks }) => checkIns.length > 0 || hasTicks)
    .map(({ goal }) => selectLandmarks(state, goal));
  return joined(...lists);
};

/** Takes a range, and gives its stars, newest first. Achievements come before all landmarks, which would bury them. */
export const selectStars = createSelector(
  [selectAchievements, selectLandmarksNear, selectArgument],
  (achievements, landmarks, range) => [
    ...recordsIn(achievements, range),
    ...recordsIn(landmarks, range),
  ],
);

/** Takes a range, and gives its `markers` and `stars`. */
export const selectCalendar = createSelector(
  [selectStars, selectDiary, selectActivity, selectArgument, selectChosenId],
  (stars, diary, activity, range, chosenId) =>
    calendarOf({ stars, diary }, activity, range, chosenId),
);

/** Takes a month. */
export const selectMonthLegend = createSelector(
  [
    selectActivity,
    selectChosenId,
    (state) => selectIsDamaged(state, "checkIns"),
  ],
  (activity, chosenId, lacksCheckIns) =>
    monthLegend(activity, chosenId).map((row) => ({
      ...row,
      days: lacksCheckIns ? null : row.checkIns.length,
    })),
);

/** Takes a year's name. */
export const selectYearLegend = createSelector(
  [selectActivity, (_state, range) => yearOf(range), selectChosenId],
  yearLegend,
);

/** Takes a year. A completion counts in the year of its star. */
export const selectYearTotals = createSelector(
  [
    (state, year) => selectCalendar(state, yearName(year)),
    (state) => selectIsDamaged(state, "checkIns"),
    (state) => selectIsDamaged(state, "achievements"),
    (state) => selectIsDamaged(state, "goals"),
  ],
  ({ markers, stars }, lacksCheckIns, lacksAchievements, lacksGoals) => ({
    checkIns: lacksCheckIns || lacksGoals ? null : countDots(markers),
    stars:
      lacksAchievements || lacksCheckIns || lacksGoals ? null : stars.length,
    completed: lacksAchievements ? null : stars.filter(isCompletion).length,
  }),
);

export const selectIsCompletedIn = (state, goalId, year) => {
  const day = selectCompletionDay(state, goalId);
  return day !== undefined && yearOf(day) === year;
};

const yearResults = weakMapMemoize(yearResult);

/** A goal's year in its own terms (see rules/yearResults.js), or null if it depends on damaged records. */
export const selectYearResult = (state, goal, year) => {
  const result = yearResults(
    goal,
    checkInsOf(state.records, goal.id),
    selectSubGoals(state, goal.id),
    selectEffort(state, goal),
    year,
    state.today,
  );
  const source = result.kind === "subGoals" ? "subGoals" : "checkIns";
  return selectIsDamaged(state, source) ? null : result;
};

export const selectSubGoalsFinishedOn = createSelector(
  [selectTicks, selectArgument],
  recordsIn,
);
