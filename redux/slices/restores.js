import { createSlice } from "@reduxjs/toolkit";

/**
 * The restores that can still be undone, oldest first. They are kept until the app closes. Each
 * has the records that it `replaced`, and the snapshot of those that it `restored`.
 */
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
