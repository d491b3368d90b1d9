import { createSelector } from "@reduxjs/toolkit";
import { isCompletion } from "../../rules/achievements";
import { ownedBy } from "../../rules/goals";
import { newestFirst } from "../../rules/lists";
import { monthMarkers } from "../../rules/markers";
import {
  selectAchievements,
  selectArgument,
  selectCheckIns,
  selectGoals,
} from "./basics";

export const selectMonthMarkers = createSelector(
  [
    selectGoals,
    selectCheckIns,
    selectAchievements,
    (state) => state.records.diary,
    selectArgument,
    (state) => state.today,
  ],
  (goals, checkIns, achievements, diary, month, today) =>
    monthMarkers({ goals, checkIns, achievements, diary }, month, today),
);

/** Takes a month or a day. */
export const selectAchievementsIn = createSelector(
  [selectAchievements, selectArgument],
  (achievements, period) =>
    newestFirst(achievements.filter(({ date }) => date.startsWith(period))),
);

export const selectMilestones = createSelector(
  [selectAchievements, selectArgument],
  (achievements, goalId) =>
    newestFirst(
      ownedBy(achievements, goalId).filter(
        (achievement) => !isCompletion(achievement),
      ),
    ),
);
