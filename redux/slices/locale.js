import { createSlice } from "@reduxjs/toolkit";

/**
 * What the device and the language decide. `tag` is the language in force, or null until it
 * has loaded. `usualWeekStart` is the first weekday for a user who has not chosen one.
 */
export const localeSlice = createSlice({
  name: "locale",
  initialState: { tag: null, usualWeekStart: 0 },
  reducers: { localeLoaded: (_, { payload }) => payload },
});

export const { localeLoaded } = localeSlice.actions;
