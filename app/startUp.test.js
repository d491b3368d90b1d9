import { act, render, screen } from "@testing-library/react-native";
import path from "node:path";
import { device } from "../testing/device";
import { checkIn, goal, NOW, storeWith, TODAY } from "../testing/records";

const LATE_LIBRARIES = [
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

/** Starts the app with `data`. Returns the files that have run by the time that `text` shows. */
const filesRunUntil = async (text, data) => {
  device.firstWeekday = 2;
  device.store = await storeWith(data, "android");
  const App = require("../App").default;
  render(<App />);
  for (let turn = 0; turn < 100 && !screen.queryByText(text); turn += 1)
    await act(() => new Promise((resolve) => setImmediate(resolve)));
  expect(screen.getByText(text)).toBeTruthy();
  screen.unmount();

  return Object.keys(require.cache)
    .filter((file) => !loadedBySetup.has(file))
    .map((file) => path.relative(".", file).replaceAll(path.sep, "/"));
};

const hasRun = (library, files) =>
  files.some((file) => file.includes(`node_modules/${library}/`));

test("the first list is drawn before any screen or library that it does not need", async () => {
  // Timers stand still, so whatever waits for the first list does not run.
  jest.useFakeTimers({
    now: new Date(NOW),
    doNotFake: ["nextTick", "setImmediate"],
  });

  // Only an empty list can do without moment, because the banner names the weekday.
  const withNoGoals = await filesRunUntil("Add your first resolution", {});
  expect(hasRun("moment", withNoGoals)).toBe(false);

  const files = await filesRunUntil("Run", {
    goals: [goal("Run")],
    checkIns: [checkIn("Run", TODAY)],
  });
  expect(files.filter((file) => file.startsWith("app/")).sort()).toEqual([
    "app/Navigator.jsx",
    "app/Root.jsx",
    "app/tabs/Goals.jsx",
    "app/tabs/TabNavigator.jsx",
  ]);
  expect(LATE_LIBRARIES.filter((name) => hasRun(name, files))).toEqual([]);
});
