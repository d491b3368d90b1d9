// What has happened to one goal: its stars, and "Along the way".
import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { checkInsOf, ownedBy } from "../../rules/goals";
import { landmarksOf } from "../../rules/landmarks";
import { storyOf } from "../../rules/story";
import {
  selectAchievements,
  selectArgument,
  selectIsDamaged,
  selectToday,
} from "./basics";
import { selectEffort } from "./checkIns";
import { selectDiary } from "./diary";
import { selectSubGoals } from "./goals";
import { selectMeasure } from "./progress";

const NONE = [];

const landmarks = weakMapMemoize(landmarksOf);

export const selectLandmarks = (state, goal) =>
  selectIsDamaged(state, "checkIns")
    ? NONE
    : landmarks(
        goal.id,
        selectEffort(state, goal),
        selectMeasure(state, goal),
        selectAchievements(state),
      );

/** Takes a goal, and gives its achievements and landmarks. */
export const selectGoalStars = createSelector(
  [selectArgument, selectAchievements, selectLandmarks],
  (goal, achievements, own) => [...ownedBy(achievements, goal.id), ...own],
);

/** Takes a goal. Diary entries join its story once the diary has been read. */
export const selectStory = createSelector(
  [
    selectArgument,
    selectAchievements,
    selectLandmarks,
    (state, goal) => selectSubGoals(state, goal.id),
    (state, goal) => checkInsOf(state.records, goal.id),
    selectDiary,
    selectToday,
  ],
  (goal, achievements, own, subGoals, checkIns, diary, today) =>
    storyOf(goal, {
      achievements,
      landmarks: own,
      subGoals,
      checkIns: checkIns.filter(({ date, note }) => note && date <= today),
      diary: diary ?? [],
    }),
);
