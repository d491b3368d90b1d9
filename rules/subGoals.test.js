import { subGoal } from "../testing/records";
import { idsToFold, unfoldedIds } from "./subGoals";

const withDone = (count) =>
  [..."abcdef"].map((id, index) =>
    subGoal("g", id, { id, done: index < count }),
  );

test("finished sub-goals fold once there are five", () => {
  expect([4, 5].map((count) => idsToFold(withDone(count)).size)).toEqual([
    0, 5,
  ]);
});

test("one ticked since the fold stays on show, and a folded one that is unticked comes back", () => {
  const folded = idsToFold(withDone(5));
  expect([6, 4].map((count) => unfoldedIds(withDone(count), folded))).toEqual([
    ["f"],
    ["e", "f"],
  ]);
});
