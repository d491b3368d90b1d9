import { createSlice } from "@reduxjs/toolkit";
import { viewReset } from "./view";

const initialState = {
  /** The month on show, or null to follow today. */
  month: null,
  /** Whether the calendar shows that month's whole year. */
  showsYear: false,
  /** The goal that the calendar shows alone, if any. */
  chosenId: null,
};

/** What the Calendar tab shows. None of it is stored. */
export const calendarSlice = createSlice({
  name: "calendar",
  initialState,
  reducers: {
    monthChosen(calendar, { payload }) {
      calendar.month = payload;
    },
    yearViewChosen(calendar, { payload }) {
      calendar.showsYear = payload;
    },
    goalChosen(calendar, { payload }) {
      calendar.chosenId = payload;
    },
    monthOpened(calendar, { payload }) {
      calendar.month = payload;
      calendar.showsYear = false;
    },
    yearOpened: (_, { payload: year }) => ({
      month: `${year}-12`,
      showsYear: true,
      chosenId: null,
    }),
  },
  extraReducers: (builder) => builder.addCase(viewReset, () => initialState),
});

export const {
  monthChosen,
  yearViewChosen,
  goalChosen,
  monthOpened,
  yearOpened,
} = calendarSlice.actions;
