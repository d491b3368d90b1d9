// A random life of changes, with Undos and offers tapped in any order and long after their time.
import * as fc from "fast-check";
import { addDays } from "../rules/days";
import {
  checkInRun,
  goal,
  readBack,
  storeWith,
  subGoal,
  TODAY,
} from "../testing/records";
import { openApp } from "../testing/storeHarness";
import {
  completeGoal,
  reopenGoal,
  saveAchievement,
} from "./thunks/achievements";
import { saveCheckIn, toggleCheckIn } from "./thunks/checkIns";
import { saveGoal, startAgain } from "./thunks/goals";
import { addTimeOff, resumeGoal, setAside } from "./thunks/pauses";
import {
  addSubGoals,
  deleteSubGoal,
  renameSubGoal,
  toggleSubGoal,
} from "./thunks/subGoals";

const CHANGES = {
  check: ({ id, date }) =>
    toggleCheckIn({ goalId: id, date, isOnGoalPage: true }),
  rescue: ({ id, date }) => toggleCheckIn({ goalId: id, date, isRescue: true }),
  note: ({ id, date, text }) =>
    saveCheckIn({ goalId: id, date, fields: { note: text } }),
  describe: ({ id, text }) => saveGoal({ id, fields: { description: text } }),
  milestone: ({ id, date, text }) =>
    saveAchievement({ fields: { goalId: id, date, note: text } }),
  addSeveral: ({ id, text }) =>
    addSubGoals({ goalId: id, planned: [{ title: text }, { title: text }] }),
  tick: ({ subGoalId }) => toggleSubGoal({ id: subGoalId }),
  rename: ({ subGoalId, text }) =>
    renameSubGoal({ id: subGoalId, title: text }),
  drop: ({ subGoalId }) => deleteSubGoal({ id: subGoalId }),
  timeOff: ({ id, date }) =>
    addTimeOff({ goalIds: [id], from: date, to: date }),
  completeGoal,
  reopenGoal,
  setAside,
  resumeGoal,
  startAgain,
};

const anyStep = fc.noBias(
  fc.record({
    kind: fc.oneof(
      fc.constantFrom(...Object.keys(CHANGES)),
      fc.constantFrom(
        "check",
        "check",
        "reopenGoal",
        "toastEnds",
        "tapToast",
        "tapToast",
      ),
    ),
    pick: fc.nat(59),
    daysAgo: fc.nat(1),
  }),
);

/** Every record's text, by its place. A check-in's place is its goal and day. */
const placesOf = ({ goals, subGoals, achievements, checkIns }) =>
  new Map(
    [...goals, ...subGoals, ...achievements]
      .map((record) => [record.id, record])
      .concat(checkIns.map((record) => [record.goalId + record.date, record]))
      .map(([place, record]) => [place, JSON.stringify(record)]),
  );

const differences = (before, after) =>
  [...new Set([...before.keys(), ...after.keys()])]
    .filter((place) => before.get(place) !== after.get(place))
    .sort()
    .map((place) => ({ place, was: before.get(place), is: after.get(place) }));

const notesOf = ({ checkIns }) => checkIns.map(({ note }) => note).sort();

/** Checks what a tapped toast did, and gives the kind of its button. */
const judgeTap = ({ toast, reversal }, before, after) => {
  const done = differences(placesOf(before), placesOf(after));
  if (toast.undo) {
    expect(done).toEqual(reversal);
    return "undo";
  }
  expect(notesOf(after)).toEqual(notesOf(before));
  return "move";
};

test("an Undo takes back its own change and nothing else, and a move loses no note", async () => {
  const seen = new Set();
  const live = async (steps) => {
    const disk = await storeWith({
      goals: [goal("a", { year: 2026 })],
      subGoals: [subGoal("a", "one")],
      checkIns: checkInRun("a", addDays(TODAY, -1), 6),
    });
    const app = await openApp(disk);
    app.world.isSmallHours = true;
    const waiting = [];
    let after = await readBack(disk);

    for (const [index, { kind, pick, daysAgo }] of steps.entries()) {
      const before = after;
      const picked = (list) => list[pick % list.length];
      if (CHANGES[kind]) {
        const input = {
          id: picked(before.goals).id,
          subGoalId: picked(before.subGoals)?.id,
          date: addDays(TODAY, -daysAgo),
          text: `Text ${index}`,
        };
        const { toast } = await app.run(CHANGES[kind](input));
        after = await readBack(disk);
        const reversal = differences(placesOf(after), placesOf(before));
        if (toast?.undo || toast?.offer) waiting.push({ toast, reversal });
      } else if (waiting.length) {
        const [shown] = waiting.splice(pick % waiting.length, 1);
        if (kind === "toastEnds") continue;
        const { undo, offer, stillHolds } = shown.toast;
        const isStale = !stillHolds(app.getState().records);
        const { error } = await app.run(undo ?? offer.thunk);
        after = await readBack(disk);
        expect(error?.reason).toBe(isStale ? "changedSince" : undefined);
        if (isStale) expect(after).toEqual(before);
        seen.add(isStale ? "stale" : judgeTap(shown, before, after));
      }

      const goalIds = after.goals.map(({ id }) => id);
      const owned = [
        ...after.subGoals,
        ...after.checkIns,
        ...after.achievements,
      ];
      expect(owned.filter(({ goalId }) => !goalIds.includes(goalId))).toEqual(
        [],
      );
      expect(after.damaged).toEqual([]);
    }
  };

  const steps = fc.array(anyStep, { minLength: 40, maxLength: 50 });
  await fc.assert(fc.asyncProperty(steps, live), { seed: 2027, numRuns: 150 });
  expect([...seen].sort()).toEqual(["move", "stale", "undo"]);
});
