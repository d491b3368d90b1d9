import { createSelector } from "@reduxjs/toolkit";
import { linkableGoals } from "../../rules/diary";
import { draftsOf } from "../../rules/drafts";
import { newestFirst } from "../../rules/lists";
import { selectArgument, selectGoalRecords, selectToday } from "./basics";

/** Null until the diary has been read, and so are the two lists below. */
export const selectDiary = (state) => state.records.diary;

export const selectEntries = createSelector(
  [selectDiary],
  (diary) => diary && newestFirst(diary),
);

export const selectDrafts = createSelector(
  [(state) => state.records.local, selectDiary, selectToday],
  (local, diary, today) =>
    diary && newestFirst(draftsOf({ local, diary }, today)),
);

/** Takes a day, then the ids linked when the editor opened and those linked now. */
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
