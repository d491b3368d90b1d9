import { combineSlices, configureStore, createSlice } from "@reduxjs/toolkit";
import { calendarSlice } from "./slices/calendar";
import { localeSlice } from "./slices/locale";
import { reminderSlice } from "./slices/reminder";
import { restoresSlice } from "./slices/restores";
import { todaySlice } from "./slices/today";
import { unstoredDraftsSlice } from "./slices/unstoredDrafts";
import { viewSlice } from "./slices/view";

/** The repository's latest snapshot, or null until the store is open. Only saved data gets here. */
const recordsSlice = createSlice({
  name: "records",
  initialState: null,
  reducers: { recordsReceived: (_records, { payload }) => payload },
});

const { recordsReceived } = recordsSlice.actions;

export const createStore = (services) => {
  const store = configureStore({
    reducer: combineSlices(
      recordsSlice,
      todaySlice,
      localeSlice,
      unstoredDraftsSlice,
      viewSlice,
      calendarSlice,
      reminderSlice,
      restoresSlice,
    ),
    preloadedState: { today: services.clock.today() },
    // Redux Toolkit's two development checks are off. They would walk every record on
    // every action, and complain of the Map that holds the check-ins.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  services.repository.onRecords((records) =>
    store.dispatch(recordsReceived(records)),
  );
  return store;
};
