import { createSlice } from "@reduxjs/toolkit";

/** The repository's latest snapshot, or null until the store is open. Only saved data gets here. */
export const recordsSlice = createSlice({
  name: "records",
  initialState: null,
  reducers: { recordsReceived: (_, { payload }) => payload },
});

export const { recordsReceived } = recordsSlice.actions;
