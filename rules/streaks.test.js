import { highest } from "./lists";
import { currentRun, runLengths } from "./streaks";

test.each([
  ["nothing kept", [], 0, 0],
  ["ending today", [8, 9, 10], 3, 3],
  ["ending yesterday", [8, 9], 2, 2],
  ["ending earlier", [7, 8], 0, 2],
  ["shorter than an old one", [1, 2, 3, 9, 10], 2, 3],
])("the streak on day 10: %s", (_name, kept, current, best) => {
  const days = new Set(kept);
  expect([currentRun(days, 10), highest(runLengths(days))]).toEqual([
    current,
    best,
  ]);
});
