import { createSelector } from "@reduxjs/toolkit";

export const selectToday = (state) => state.today;
export const selectGoals = (state) => state.records.goals;
export const selectCheckIns = (state) => state.records.checkIns;
export const selectAchievements = (state) => state.records.achievements;
export const selectSettings = (state) => state.records.settings;

/** For selectors that take a second argument. */
export const selectArgument = (_state, argument) => argument;

/** What could not be read, as a problem, or null. */
export const selectDamage = createSelector(
  [(state) => state.records?.fault, (state) => state.records?.damaged.join()],
  (fault, parts) => {
    if (fault) return { reason: fault };
    return parts
      ? { reason: "partDamaged", values: { parts: parts.split(",") } }
      : null;
  },
);
