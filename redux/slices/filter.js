import { createSlice } from "@reduxjs/toolkit";

/** The Goals list's filter. A null year follows today. */
export const filterSlice = createSlice({
  name: "filter",
  initialState: { year: null, status: "active" },
  reducers: {
    filterChanged: (filter, { payload }) => ({ ...filter, ...payload }),
  },
});

export const { filterChanged } = filterSlice.actions;
