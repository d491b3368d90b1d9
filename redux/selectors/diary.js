import { createSelector } from "@reduxjs/toolkit";
import { linkableGoals } from "../../rules/diary";
import { draftsOf, withUnstoredDrafts } from "../../rules/drafts";
import { newestFirst } from "../../rules/lists";
import { selectArgument, selectGoalRecords, selectToday } from "./basics";

/**
 * The diary is null until it has been read, and until then `selectEntries` and `selectDrafts` give
 * null too.
 */
export const selectDiary = (state) => state.records.diary;

export const selectEntries = createSelector(
  [selectDiary],
  (diary) => diary && newestFirst(diary),
);

export const selectUnstoredDrafts = (state) => state.unstoredDrafts;

export const selectIsDraftUnstored = (state, date) =>
  selectUnstoredDrafts(state).some(({ fields }) => fields.date === date);

/** The records that the editor opens from. */
export const selectEditorRecords = createSelector(
  [selectDiary, selectUnstoredDrafts, (state) => state.records.local],
  (diary, unstored, local) => withUnstoredDrafts({ diary, local }, unstored),
);

/** One draft for each day that has any, newest day first. */
export const selectDrafts = createSelector(
  [selectEditorRecords, selectToday],
  (records, today) => {
    if (!records.diary) return null;
    const drafts = draftsOf(records, today);
    const isFirstOfItsDay = (draft) =>
      drafts.find(({ date }) => date === draft.date) === draft;
    return newestFirst(drafts.filter(isFirstOfItsDay));
  },
);

/** Takes a day, the ids linked when the editor opened, and the ids linked now. */
export const selectLinkableGoals = createSelector(
  [
    selectGoalRecords,
    selectToday,
    selectArgument,
    (_state, _date, openedIds) => openedIds,
    (_state, _date, _openedIds, chosenIds) => chosenIds,
  ],
  (records, today, date, openedIds, chosenIds) =>
    linkableGoals(records, date, [...openedIds, ...chosenIds], today),
);
