import { createSlice } from "@reduxjs/toolkit";
import { yearOf } from "../../rules/days";
import { dayTurned } from "./today";

const initialState = {
  /** The Goals list's filter. A null year follows today. */
  year: null,
  status: "active",
  /** The goal that the list should scroll to. */
  revealed: null,
  /** Check-ins and ticks ({ goalId, date }) taken back today. They keep their rows on screen. */
  held: [],
  /** What is in each goal's "Add sub-goal" box. Keys have a prefix, since an id may be "constructor". */
  typed: {},
  query: "",
  isBusy: false,
};

/** What the screens remember, and never store. */
export const viewSlice = createSlice({
  name: "view",
  initialState,
  reducers: {
    yearFiltered(view, { payload }) {
      view.year = payload;
    },
    statusFiltered(view, { payload }) {
      view.status = payload;
    },
    goalRevealed(view, { payload: id }) {
      view.revealed = { id };
    },
    diarySearched(view, { payload }) {
      view.query = payload;
    },
    busyChanged(view, { payload }) {
      view.isBusy = payload;
    },
    viewReset: () => initialState,
    rowHeld: (view, { payload }) => void view.held.push(payload),
    subGoalTyped: (view, { payload: { goalId, text } }) => {
      view.typed = { ...view.typed, [`goal ${goalId}`]: text };
    },
  },
  extraReducers: (builder) =>
    builder.addCase(dayTurned, (view, { payload: today }) => {
      view.held = [];
      if (view.year === yearOf(today)) view.year = null;
    }),
});

export const {
  yearFiltered,
  statusFiltered,
  goalRevealed,
  diarySearched,
  busyChanged,
  viewReset,
  rowHeld,
  subGoalTyped,
} = viewSlice.actions;

export const selectTypedSubGoal = (state, goalId) =>
  state.view.typed[`goal ${goalId}`] ?? "";
