import { createSelector } from "@reduxjs/toolkit";

export const selectToday = (state) => state.today;
export const selectGoals = (state) => state.records.goals;
export const selectAllSubGoals = (state) => state.records.subGoals;
export const selectCheckIns = (state) => state.records.checkIns;
export const selectAchievements = (state) => state.records.achievements;
export const selectSettings = (state) => state.records.settings;

/** The first weekday in force, where 0 is Sunday. */
export const selectWeekStart = (state) =>
  selectSettings(state).weekStart ?? state.locale.usualWeekStart;

export const selectTakenBack = (state) => state.view.takenBack;

/**
 * Whether part of a collection cannot be read. A missing figure is better than a wrong one, so
 * selectors give null for each figure that depends on such a collection, and the formats show null
 * as a dash.
 */
export const selectIsDamaged = (state, collection) =>
  state.records.damaged.includes(collection);

/**
 * The records that decide which goals a list has. The object keeps its identity while only the
 * diary or a setting changes.
 */
export const selectGoalRecords = createSelector(
  [selectGoals, selectAllSubGoals, selectCheckIns],
  (goals, subGoals, checkIns) => ({ goals, subGoals, checkIns }),
);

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
