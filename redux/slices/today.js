import { createSlice } from "@reduxjs/toolkit";

export const todaySlice = createSlice({
  name: "today",
  initialState: null,
  reducers: { dayTurned: (_, { payload }) => payload },
});

export const { dayTurned } = todaySlice.actions;
