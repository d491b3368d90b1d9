// Every kind of change, with a fault at every write, on every platform's AsyncStorage.
import { restorableRecords } from "../rules/integrity";
import {
  checkInRun,
  checkIn,
  entry,
  goal,
  NOW,
  readBack,
  records,
  sorted,
  star,
  storeWith,
  subGoal,
  TODAY,
} from "../testing/records";
import { openApp } from "../testing/storeHarness";
import { PLATFORMS } from "../testing/storeStandIn";
import {
  completeGoal,
  deleteMilestone,
  reopenGoal,
  saveAchievement,
} from "./thunks/achievements";
import { replaceAllData } from "./thunks/backup";
import { setCheckInNote, toggleCheckIn } from "./thunks/checkIns";
import { deleteEntry, saveEntry } from "./thunks/diary";
import { deleteGoal, moveGoal, saveGoal } from "./thunks/goals";
import { openRecords } from "./thunks/lifecycle";
import { changeSettings } from "./thunks/settings";
import {
  addSubGoal,
  deleteSubGoal,
  moveSubGoal,
  renameSubGoal,
  toggleSubGoal,
} from "./thunks/subGoals";

// Restore's pause to draw its indicator would add up to minutes here.
beforeAll(() =>
  jest
    .spyOn(globalThis, "setTimeout")
    .mockImplementation((callback) => callback()),
);

const DATA = {
  goals: [
    goal("a"),
    goal("b", { order: 1, status: "completed", completedAt: NOW }),
  ],
  subGoals: [subGoal("a", "one"), subGoal("a", "two", { order: 1 })],
  checkIns: [...checkInRun("a", "2027-06-09", 14), checkIn("b", TODAY)],
  achievements: [
    star("a", "2027-06-01"),
    star("b", TODAY, { type: "goal_completed" }),
  ],
  diary: [entry("2027-06-01", "long ".repeat(300), { goalIds: ["a", "b"] })],
};
const goalFields = { title: "New", year: 2027, color: "#123456" };

const CHANGES = {
  "first goal": () => saveGoal({ fields: goalFields }),
  "edit goal": () => saveGoal({ id: "a", fields: goalFields }),
  "move goal": () => moveGoal({ id: "a", targetId: "b" }),
  "delete goal": () => deleteGoal({ id: "a" }),
  "check in": () => toggleCheckIn({ goalId: "a", date: TODAY }),
  "undo check-in": () => toggleCheckIn({ goalId: "a", date: "2027-06-09" }),
  note: () => setCheckInNote({ goalId: "a", date: "2027-06-09", note: "Hi" }),
  "add sub-goal": () => addSubGoal({ goalId: "a", title: "three" }),
  "rename sub-goal": () => renameSubGoal({ id: "a/one", title: "first" }),
  tick: () => toggleSubGoal({ id: "a/one" }),
  "move sub-goal": () => moveSubGoal({ id: "a/one", targetId: "a/two" }),
  "delete sub-goal": () => deleteSubGoal({ id: "a/one" }),
  complete: () => completeGoal({ id: "a" }),
  reopen: () => reopenGoal({ id: "b" }),
  milestone: () =>
    saveAchievement({ fields: { goalId: "a", date: TODAY, note: "" } }),
  "delete milestone": () => deleteMilestone({ id: "star/a/2027-06-01" }),
  entry: () =>
    saveEntry({ fields: { date: TODAY, text: "Hi", goalIds: ["a"] } }),
  "delete entry": () => deleteEntry({ date: "2027-06-01" }),
  settings: () => changeSettings({ theme: "dark" }),
  restore: () =>
    replaceAllData(
      records({ goals: [goal("z")], checkIns: checkInRun("z", TODAY, 20) }),
    ),
};
const KINDS = ["crash", "reject", "lostReply", "full"];
const next = () => changeSettings({ weekStart: 3 });

/** The data as any reader gets it: a link to a deleted goal counts for nothing. */
const stateOf = async (disk) => {
  const stored = await readBack(disk);
  const { diary } = restorableRecords(stored, { today: TODAY });
  return JSON.stringify(sorted({ ...stored, diary }));
};
const withNext = (state) =>
  state.replace(/"weekStart":(0|null)/, '"weekStart":3');

/** Calls `attempt(n)` for n = 0, 1, … for as long as it returns that the fault was reached. */
const atEveryStep = async (attempt) => {
  let step = 0;
  while (await attempt(step)) step += 1;
  return step;
};

const tried = { writes: 0, reads: 0 };
afterAll(() =>
  process.stdout.write(
    `Faults tried: ${tried.writes} runs with write faults, ${tried.reads} with a failed read.\n`,
  ),
);

describe.each(Object.keys(PLATFORMS))("on %s", (platform) => {
  test.each(Object.keys(CHANGES))(
    "%s is whole or absent after any fault, and after a second in the next change",
    async (name) => {
      const base = await storeWith(
        name === "first goal" ? null : DATA,
        platform,
      );
      const clean = base.copy();
      await (await openApp(clean)).run(CHANGES[name]());
      const [before, after] = [await stateOf(base), await stateOf(clean)];
      expect(after).not.toBe(before);

      const attempt = async (kind, step, secondKind, secondStep) => {
        const disk = base.copy();
        let app = await openApp(disk);
        disk.failAt(step, kind);
        const isSaved = !(await app.run(CHANGES[name]())).error;
        if (!disk.hasFired()) return false;
        const first = await stateOf(disk);
        expect(isSaved ? [after] : [before, after]).toContain(first);

        if (disk.hasCrashed()) {
          disk.restart();
          app = await openApp(disk);
        }
        disk.heal();
        disk.failAt(secondStep, secondKind);
        const isNextSaved = !(await app.run(next())).error;
        const whole = isSaved ? [after] : [before, first];
        expect([
          ...whole.map(withNext),
          ...(isNextSaved ? [] : whole),
        ]).toContain(await stateOf(disk));
        tried.writes += 1;
        return disk.hasFired() ? "both" : "first";
      };

      for (const kind of KINDS) {
        const steps = await atEveryStep(async (step) => {
          if (!(await attempt(kind, step, "crash", Infinity))) return false;
          for (const secondKind of ["crash", "reject", "full"]) {
            await atEveryStep(
              async (secondStep) =>
                (await attempt(kind, step, secondKind, secondStep)) === "both",
            );
          }
          return true;
        });
        expect(steps).toBeGreaterThan(0);
      }
    },
  );

  test.each(Object.keys(CHANGES).filter((name) => name !== "restore"))(
    "a failure at any read loses nothing to %s",
    async (name) => {
      const base = await storeWith(DATA, platform);
      const clean = base.copy();
      await (await openApp(clean)).run(CHANGES[name]());
      const whole = [await stateOf(base), await stateOf(clean)];

      const reads = await atEveryStep(async (step) => {
        const disk = base.copy();
        disk.failAt(step, "read");
        const app = await openApp(disk);
        await app.run(openRecords(["diary"]));
        await app.run(CHANGES[name]());
        expect(whole).toContain(await stateOf(disk));
        if (app.getState().records.fault) expect(disk.written).toBe(0);
        tried.reads += disk.hasFired();
        return disk.hasFired();
      });
      expect(reads).toBeGreaterThanOrEqual(3);
    },
  );
});
