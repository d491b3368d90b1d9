import { createSelector } from "@reduxjs/toolkit";
import { achievementsIn, periodOf, yearTotals } from "../../rules/markers";
import { finishedSteps } from "../../rules/progress";
import {
  selectAchievements,
  selectAllSubGoals,
  selectArgument,
  selectCheckIns,
  selectGoals,
  selectToday,
} from "./basics";
import { selectDiary } from "./diary";
import { selectGoal } from "./goals";

/** The goal that the calendar shows alone, for as long as it exists. */
export const selectChosenGoal = (state) =>
  selectGoal(state, state.calendar.chosenId);

const selectChosenId = (state) => selectChosenGoal(state)?.id;

/** Takes a year's or a month's name. */
export const selectPeriod = createSelector(
  [
    selectGoals,
    selectCheckIns,
    selectAchievements,
    selectDiary,
    selectArgument,
    selectToday,
    selectChosenId,
  ],
  (goals, checkIns, achievements, diary, ...rest) =>
    periodOf({ goals, checkIns, achievements, diary }, ...rest),
);

export const selectYearTotals = createSelector(
  [
    selectPeriod,
    selectGoals,
    (_state, period) => Number(period),
    selectChosenId,
  ],
  yearTotals,
);

export const selectAchievementsOn = createSelector(
  [selectAchievements, selectArgument],
  achievementsIn,
);

export const selectStepsOn = createSelector(
  [selectAllSubGoals, selectArgument],
  (subGoals, day) => finishedSteps(subGoals).filter(({ date }) => date === day),
);
