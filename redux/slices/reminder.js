import { createSlice } from "@reduxjs/toolkit";

/**
 * `problem` is "blocked" while the system forbids the app's notifications, "failed" if
 * the reminders could not be handed to the system, and otherwise null.
 */
export const reminderSlice = createSlice({
  name: "reminder",
  initialState: { problem: null },
  reducers: {
    reminderProblemChanged(reminder, { payload }) {
      reminder.problem = payload;
    },
  },
});

export const { reminderProblemChanged } = reminderSlice.actions;
