import { createSlice } from "@reduxjs/toolkit";
import { yearOf } from "../../rules/days";
import { NOTHING_TAKEN_BACK } from "../../rules/years";
import { dayTurned } from "./today";

const initialState = {
  /** The Goals list's filter. A null year follows today. */
  year: null,
  status: "active",
  /** The id of the goal that the list has yet to scroll to. */
  revealedId: null,
  /**
   * The check-ins that were unchecked today and the sub-goals that were unticked, as they were
   * before, newest first. They keep their rows on screen, and a second tap brings them back.
   */
  takenBack: NOTHING_TAKEN_BACK,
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
      view.revealedId = id;
    },
    diarySearched(view, { payload }) {
      view.query = payload;
    },
    busyChanged(view, { payload }) {
      view.isBusy = payload;
    },
    viewReset: () => initialState,
    checkInTakenBack(view, { payload: checkIn }) {
      view.takenBack.checkIns.unshift(checkIn);
    },
    tickTakenBack(view, { payload: subGoal }) {
      view.takenBack.subGoals.unshift(subGoal);
    },
    checkInMoved({ takenBack }, { payload: moved }) {
      takenBack.checkIns = takenBack.checkIns.filter(
        ({ id }) => id !== moved.id,
      );
    },
    subGoalTyped: (view, { payload: { goalId, text } }) => {
      view.typed = { ...view.typed, [`goal ${goalId}`]: text };
    },
  },
  extraReducers: (builder) =>
    builder.addCase(dayTurned, (view, { payload: today }) => {
      view.takenBack = NOTHING_TAKEN_BACK;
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
  checkInTakenBack,
  tickTakenBack,
  checkInMoved,
  subGoalTyped,
} = viewSlice.actions;

export const selectTypedSubGoal = (state, goalId) =>
  state.view.typed[`goal ${goalId}`] ?? "";
