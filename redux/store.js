import { combineSlices, configureStore, createSlice } from "@reduxjs/toolkit";
import { calendarSlice } from "./slices/calendar";
import { localeSlice } from "./slices/locale";
import { todaySlice } from "./slices/today";
import { viewSlice } from "./slices/view";

/** The repository's latest snapshot, or null until the store is open. Only saved data gets here. */
const recordsSlice = createSlice({
  name: "records",
  initialState: null,
  reducers: { recordsReceived: (_, { payload }) => payload },
});

const { recordsReceived } = recordsSlice.actions;

export const createStore = (services) => {
  const store = configureStore({
    reducer: combineSlices(
      recordsSlice,
      todaySlice,
      localeSlice,
      viewSlice,
      calendarSlice,
    ),
    preloadedState: { today: services.clock.today() },
    // Both checks walk every record on every action, and the check-ins are in a Map.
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
