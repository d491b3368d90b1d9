import { configureStore } from "@reduxjs/toolkit";
import { feedbackSlice } from "./slices/feedback";
import { filterSlice } from "./slices/filter";
import { recordsSlice } from "./slices/records";
import { todaySlice } from "./slices/today";
import { followRecords } from "./thunks/lifecycle";

export const createStore = (services) => {
  const store = configureStore({
    reducer: {
      records: recordsSlice.reducer,
      today: todaySlice.reducer,
      filter: filterSlice.reducer,
      feedback: feedbackSlice.reducer,
    },
    preloadedState: { today: services.clock.today() },
    // Both checks walk every record on every action, and the state holds a Map and thunks.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  store.dispatch(followRecords());
  return store;
};
