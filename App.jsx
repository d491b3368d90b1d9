import { useEffect, useState } from "react";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { Provider } from "react-redux";
import Root from "./app/Root";
import { createStore } from "./redux/store";
import { start } from "./redux/thunks/lifecycle";
import { createServices } from "./services";

const App = () => {
  const [store] = useState(() => createStore(createServices()));
  useEffect(() => store.dispatch(start()), [store]);

  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Root />
      </SafeAreaProvider>
    </Provider>
  );
};

export default App;
