import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { linkableGoals, searchForm } from "../../rules/diary";
import { newestFirst } from "../../rules/lists";
import {
  selectArgument,
  selectCheckIns,
  selectGoals,
  selectToday,
} from "./basics";

const sorted = weakMapMemoize(newestFirst);
const searchTextOf = weakMapMemoize((entry) => searchForm(entry.text));

/** Null until the diary has been read. */
export const selectDiary = (state) => state.records.diary;

export const selectMatchingEntries = createSelector(
  [selectDiary, selectArgument],
  (diary, query) => {
    const wanted = searchForm(query.trim());
    if (!diary) return null;
    return wanted
      ? sorted(diary).filter((entry) => searchTextOf(entry).includes(wanted))
      : sorted(diary);
  },
);

/** Takes a day, then the ids linked when the editor opened and those linked now. */
export const selectLinkableGoals = createSelector(
  [
    selectGoals,
    selectCheckIns,
    selectToday,
    selectArgument,
    (_state, _date, storedIds) => storedIds,
    (_state, _date, _storedIds, chosenIds) => chosenIds,
  ],
  (goals, checkIns, today, date, storedIds = [], chosenIds) =>
    linkableGoals(
      { goals, checkIns },
      date,
      [...storedIds, ...chosenIds],
      today,
    ),
);
