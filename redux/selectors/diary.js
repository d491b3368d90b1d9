import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { linkableGoals, searchForm } from "../../rules/diary";
import { newestFirst } from "../../rules/lists";
import { selectArgument } from "./basics";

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

export const selectLinkableGoals = (state, date, linkedIds) =>
  linkableGoals(state.records, date, linkedIds, state.today);
