import { createSlice } from "@reduxjs/toolkit";

/** The records that each Restore replaced, oldest first. They are kept until the app closes. */
export const restoresSlice = createSlice({
  name: "restores",
  initialState: [],
  reducers: {
    // Redux Toolkit would walk through every record to freeze it, unless the top is frozen already.
    restoreMade: (restores, { payload }) => [
      ...restores,
      Object.freeze(payload),
    ],
    restoreUndone: (restores) => restores.slice(0, -1),
  },
});

export const { restoreMade, restoreUndone } = restoresSlice.actions;

export const selectLastRestore = ({ restores }) =>
  restores[restores.length - 1];
