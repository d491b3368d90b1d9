// Every kind of change, each with what it must do to DATA, written without the app's rules.
import {
  completeGoal,
  deleteAchievement,
  reopenGoal,
  saveAchievement,
} from "../redux/thunks/achievements";
import { replaceAllData } from "../redux/thunks/backup";
import { saveCheckIn, toggleCheckIn } from "../redux/thunks/checkIns";
import { deleteEntry, moveEntry, saveEntry } from "../redux/thunks/diary";
import { deleteGoal, moveGoal, saveGoal } from "../redux/thunks/goals";
import { addTimeOff, setAside } from "../redux/thunks/pauses";
import { changeSettings } from "../redux/thunks/settings";
import {
  addSubGoals,
  deleteSubGoal,
  moveSubGoal,
  renameSubGoal,
  toggleSubGoal,
} from "../redux/thunks/subGoals";
import {
  checkIn,
  checkInRun,
  entry,
  goal,
  NOW,
  records,
  star,
  subGoal,
  TODAY,
} from "./records";

export const DATA = records({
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
  diary: [
    entry("2027-06-01", "long ".repeat(300).trim(), { goalIds: ["a", "b"] }),
  ],
});

export const OTHER = records({
  goals: [goal("z")],
  checkIns: checkInRun("z", TODAY, 20),
});

const id = "id-1";
const fields = { title: "New", year: 2027, color: "#123456" };
const day = { goalId: "a", date: "2027-06-09" };
const opened = { date: "2027-06-01", text: DATA.diary[0].text };
const set = Object.assign;
const swap = ([first, second]) => {
  first.order = 1;
  second.order = 0;
};

/**
 * Each change has two functions. The first gives its thunk, and the second makes the same change to
 * a copy of DATA.
 */
export const CHANGES = {
  "add goal": [
    () => saveGoal({ fields }),
    (it) => it.goals.push(goal(id, { ...fields, order: 2, pauses: [] })),
  ],
  "edit goal": [
    () => saveGoal({ id: "a", fields }),
    (it) => set(it.goals[0], fields),
  ],
  "move goal": [
    () => moveGoal({ id: "a", targetId: "b" }),
    (it) => swap(it.goals),
  ],
  "set aside": [
    () => setAside({ id: "a" }),
    (it) =>
      set(it.goals[0], {
        pauses: [{ from: TODAY, to: null, kind: "set_aside" }],
      }),
  ],
  "time off": [
    () => addTimeOff({ goalIds: ["a"], from: day.date, to: TODAY }),
    (it) =>
      set(it.goals[0], {
        pauses: [{ from: day.date, to: TODAY, kind: "time_off" }],
      }),
  ],
  "move completion": [
    () =>
      saveAchievement({
        id: DATA.achievements[1].id,
        fields: { date: day.date },
      }),
    (it) => {
      set(it.goals[1], { completedAt: "2027-06-09T12:00:00.000Z" });
      set(it.achievements[1], { date: day.date });
    },
  ],
  "delete goal": [
    () => deleteGoal({ id: "a" }),
    (it) =>
      set(it, {
        goals: [it.goals[1]],
        subGoals: [],
        checkIns: [it.checkIns[14]],
        achievements: [it.achievements[1]],
      }),
  ],
  "check in": [
    () => toggleCheckIn({ ...day, date: TODAY }),
    (it) => it.checkIns.push(checkIn("a", TODAY, { id })),
  ],
  "delete check-in": [
    () => toggleCheckIn(day),
    (it) => it.checkIns.splice(13, 1),
  ],
  note: [
    () => saveCheckIn({ ...day, fields: { note: "Hi", amount: 2.5 } }),
    (it) => set(it.checkIns[13], { note: "Hi", amount: 2.5 }),
  ],
  "add sub-goal": [
    () => addSubGoals({ goalId: "a", planned: [{ title: "three" }] }),
    (it) => it.subGoals.push(subGoal("a", "three", { id, order: 2 })),
  ],
  "rename sub-goal": [
    () => renameSubGoal({ id: "a/one", title: "first" }),
    (it) => set(it.subGoals[0], { title: "first" }),
  ],
  tick: [
    () => toggleSubGoal({ id: "a/one" }),
    (it) => set(it.subGoals[0], { done: true, doneAt: NOW, doneOn: TODAY }),
  ],
  "move sub-goal": [
    () => moveSubGoal({ id: "a/one", targetId: "a/two" }),
    (it) => swap(it.subGoals),
  ],
  "delete sub-goal": [
    () => deleteSubGoal({ id: "a/one" }),
    (it) => it.subGoals.shift(),
  ],
  complete: [
    () => completeGoal({ id: "a" }),
    (it) => {
      set(it.goals[0], { status: "completed", completedAt: NOW, pauses: [] });
      it.achievements.push(star("a", TODAY, { id, type: "goal_completed" }));
    },
  ],
  reopen: [
    () => reopenGoal({ id: "b" }),
    (it) => {
      set(it.goals[1], { status: "active", completedAt: null, pauses: [] });
      it.achievements.pop();
    },
  ],
  milestone: [
    () => saveAchievement({ fields: day }),
    (it) => it.achievements.push(star("a", day.date, { id })),
  ],
  "delete milestone": [
    () => deleteAchievement({ id: "star/a/2027-06-01" }),
    (it) => it.achievements.shift(),
  ],
  entry: [
    () =>
      saveEntry({
        opened: { text: "" },
        fields: { date: TODAY, text: "Hi", goalIds: [] },
      }),
    (it) => it.diary.push(entry(TODAY, "Hi", { id })),
  ],
  "move entry": [
    () => moveEntry({ opened, fields: opened }, TODAY),
    (it) => set(it.diary[0], { date: TODAY }),
  ],
  "delete entry": [() => deleteEntry(opened), (it) => it.diary.pop()],
  settings: [
    () => changeSettings({ theme: "dark" }),
    (it) => set(it.settings, { theme: "dark" }),
  ],
  restore: [
    () => replaceAllData({ records: OTHER }, {}),
    (it) => set(it, OTHER),
  ],
};

export const dataAfter = (name) => {
  const data = JSON.parse(JSON.stringify(DATA));
  CHANGES[name][1](data);
  return data;
};

/** Calls `attempt(n)` for n = 0, 1, … for as long as it returns that its fault was reached. */
export const atEveryStep = async (attempt) => {
  let step = 0;
  while (await attempt(step)) step += 1;
  return step;
};

/**
 * Backup and Restore wait for their indicator to be drawn. In tests those waits would add up to
 * minutes.
 */
export const skipWaits = () =>
  beforeAll(() => {
    jest.spyOn(globalThis, "setTimeout").mockImplementation((work) => work());
  });
