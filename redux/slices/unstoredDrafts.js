import { createSlice } from "@reduxjs/toolkit";

/**
 * Diary drafts that storage refused. They wait here until the app closes, so that the user of a
 * full phone can leave the editor, make room and come back to the text.
 */
export const unstoredDraftsSlice = createSlice({
  name: "unstoredDrafts",
  initialState: [],
  reducers: {
    unstoredDraftsReplaced(state, { payload: { dates, drafts = [] } }) {
      const others = state.filter(({ fields }) => !dates.includes(fields.date));
      return [...drafts, ...others];
    },
  },
});

export const { unstoredDraftsReplaced } = unstoredDraftsSlice.actions;
