// A `range` is the name of a year or a month: see rules/markers.js.
import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { monthOf, yearName, yearOf } from "../../rules/days";
import { checkInsOf } from "../../rules/goals";
import {
  achievementsIn,
  activityIn,
  calendarOf,
  countDots,
  monthLegend,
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
import { selectCompletedGoals, selectGoal, selectSubGoals } from "./goals";

export const selectMonth = (state) =>
  state.calendar.month ?? monthOf(state.today);

export const selectShowsYear = (state) => state.calendar.showsYear;

/** The goal that the calendar shows alone, for as long as that goal exists. */
export const selectChosenGoal = (state) =>
  selectGoal(state, state.calendar.chosenId);

export const selectChosenId = (state) => selectChosenGoal(state)?.id;

const selectActivity = createSelector(
  [
    selectGoals,
    selectCheckIns,
    selectAchievements,
    selectArgument,
    selectToday,
  ],
  (goals, checkIns, achievements, range, today) =>
    activityIn({ goals, checkIns, achievements }, range, today),
);

/** Takes a range, and gives its `markers` and `achievements`. */
export const selectCalendar = createSelector(
  [
    selectAchievements,
    selectDiary,
    selectActivity,
    selectArgument,
    selectChosenId,
  ],
  (achievements, diary, activity, range, chosenId) =>
    calendarOf({ achievements, diary }, activity, range, chosenId),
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
  [
    selectActivity,
    selectAllSubGoals,
    (_state, range) => yearOf(range),
    selectChosenId,
  ],
  yearLegend,
);

/** Takes a year. Its completed goals are those of that year's Completed list. */
export const selectYearTotals = createSelector(
  [
    (state, year) => selectCalendar(state, yearName(year)),
    selectCompletedGoals,
    (state) => selectIsDamaged(state, "checkIns"),
    (state) => selectIsDamaged(state, "achievements"),
    (state) => selectIsDamaged(state, "goals"),
  ],
  (calendar, completed, lacksCheckIns, lacksAchievements, lacksGoals) => ({
    checkIns: lacksCheckIns || lacksGoals ? null : countDots(calendar.markers),
    achievements: lacksAchievements ? null : calendar.achievements.length,
    completed: lacksGoals ? null : completed.length,
  }),
);

export const selectIsCompletedIn = (state, goalId, year) =>
  selectCompletedGoals(state, year).some(({ goal }) => goal.id === goalId);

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

export const selectAchievementsOn = createSelector(
  [selectAchievements, selectArgument],
  achievementsIn,
);

export const selectSubGoalsFinishedOn = createSelector(
  [selectAllSubGoals, selectArgument],
  (subGoals, day) =>
    finishedSubGoals(subGoals).filter(({ date }) => date === day),
);
