import { useEffect, useState } from "react";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { Provider } from "react-redux";
import Root from "./app/Root";
import { keepRemindersScheduled } from "./redux/reminderListener";
import { createStore } from "./redux/store";
import { start } from "./redux/thunks/lifecycle";
import { createServices } from "./services";
import { reminders } from "./services/reminders";

const App = () => {
  const [services] = useState(createServices);
  const [store] = useState(() => createStore(services));

  useEffect(() => store.dispatch(start()), [store]);
  useEffect(() => {
    if (!reminders) return undefined;
    return keepRemindersScheduled(store, reminders, services);
  }, [store, services]);

  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Root />
      </SafeAreaProvider>
    </Provider>
  );
};

export default App;
