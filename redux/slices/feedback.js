import { createSlice } from "@reduxjs/toolkit";

/**
 * A toast is { message, values, isError, topic, undo, retry }: `message` is a key in
 * the locale files, `undo` and `retry` are thunks, and `topic` names what failed.
 */
export const feedbackSlice = createSlice({
  name: "feedback",
  initialState: { toast: null, celebrations: 0, isBusy: false },
  reducers: {
    toastShown: (state, { payload }) => {
      state.toast = payload;
    },
    toastDismissed: (state) => {
      state.toast = null;
    },
    failureCleared: (state, { payload: topic }) => {
      if (topic && state.toast?.topic === topic) state.toast = null;
    },
    retryReplaced: (state, { payload }) => {
      if (state.toast?.retry) Object.assign(state.toast, payload);
    },
    celebrated: (state) => {
      state.celebrations += 1;
    },
    busyChanged: (state, { payload }) => {
      state.isBusy = payload;
    },
  },
});

export const {
  toastShown,
  toastDismissed,
  failureCleared,
  retryReplaced,
  celebrated,
  busyChanged,
} = feedbackSlice.actions;
