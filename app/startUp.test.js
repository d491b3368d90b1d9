// This test has a Jest project of its own, which compiles imports lazily as the app's builds do.
import { act, render, screen } from "@testing-library/react-native";
import path from "node:path";
import { device } from "../testing/device";
import { checkIn, goal, NOW, storeWith, TODAY } from "../testing/records";

const LATE_LIBRARIES = [
  "moment",
  "react-native-calendars",
  "react-native-confetti-cannon",
  "react-native-dropdown-picker",
  "react-native-gesture-handler",
  "react-native-paper",
  "react-native-reanimated",
  "react-native-reorderable-list",
  "react-native-worklets",
];

// gesture-handler's Jest set-up loads some of that library's files, to mock them.
const loadedBySetup = new Set(
  Object.keys(require.cache).filter((file) => !file.includes("moment")),
);

// The app is compiled while the test runs, which takes minutes with a cold cache.
jest.setTimeout(15 * 60_000);

test("the first list is drawn before any other screen, moment or the gesture libraries run", async () => {
  device.firstWeekday = 2;
  device.store = await storeWith(
    { goals: [goal("Run")], checkIns: [checkIn("Run", TODAY)] },
    "android",
  );
  // Timers stand still, so whatever waits for the first list does not run.
  jest.useFakeTimers({
    now: new Date(NOW),
    doNotFake: ["nextTick", "setImmediate"],
  });

  const App = require("../App").default;
  render(<App />);
  for (
    let turn = 0;
    turn < 100 && !screen.queryByTestId("goal-card");
    turn += 1
  )
    await act(() => new Promise((resolve) => setImmediate(resolve)));
  expect(screen.getByTestId("goal-card")).toBeTruthy();

  const files = Object.keys(require.cache)
    .filter((file) => !loadedBySetup.has(file))
    .map((file) => path.relative(".", file).replaceAll(path.sep, "/"));
  expect(files.filter((file) => file.startsWith("app/")).sort()).toEqual([
    "app/Navigator.jsx",
    "app/Root.jsx",
    "app/tabs/Goals.jsx",
    "app/tabs/TabNavigator.jsx",
  ]);
  const hasRun = (library) =>
    files.some((file) => file.includes(`node_modules/${library}/`));
  expect(LATE_LIBRARIES.filter(hasRun)).toEqual([]);
});
