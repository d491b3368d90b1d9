import { combineSlices, configureStore } from "@reduxjs/toolkit";
import { recordsReceived, recordsSlice } from "./slices/records";
import { todaySlice } from "./slices/today";
import { viewSlice } from "./slices/view";

export const createStore = (services) => {
  const store = configureStore({
    reducer: combineSlices(recordsSlice, todaySlice, viewSlice),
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
