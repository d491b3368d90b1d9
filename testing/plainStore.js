// The device store as docs/storage.md describes it, written and read with none of the app's code.
import { createStoreStandIn } from "./storeStandIn";

const ROOT = "goal-diary:root";
const LISTS = ["goals", "subGoals", "checkIns", "achievements", "diary"];

/** Records in a form that can be compared: in order, with no null field and no link to a deleted goal. */
export const plainForm = (data) => {
  const tidy = (record) =>
    Object.entries(record)
      .filter(([, value]) => value != null)
      .sort();
  const isAlive = (id) => data.goals.some((goal) => goal.id === id);
  const diary = data.diary.map((entry) => ({
    ...entry,
    goalIds: entry.goalIds.filter(isAlive),
  }));
  const { id, ...settings } = data.settings;
  return JSON.stringify([
    LISTS.map((name) =>
      ({ ...data, diary })[name].map((it) => JSON.stringify(tidy(it))).sort(),
    ),
    tidy(settings),
  ]);
};

/** What a restart would find, in `plainForm`. */
export const plainRead = (store) => {
  const keys = new Map(store.copy().entries());
  const { pages } = JSON.parse(keys.get(ROOT) ?? '{"pages":{}}');
  const listOf = (name) =>
    (pages[name] ?? []).flatMap((id) =>
      JSON.parse(keys.get(`goal-diary:page:${id}`)),
    );
  return plainForm({
    ...Object.fromEntries(LISTS.map((name) => [name, listOf(name)])),
    settings: listOf("settings")[0] ?? { theme: "system" },
  });
};

/** A store as version 1 wrote it: no check in its root, and no reserve. */
export const version1Store = async (data, platform) => {
  const store = createStoreStandIn(platform);
  const root = { version: 1, revision: 0, pages: { local: [] } };
  const lists = {
    ...data,
    goals: data.goals.map(({ daysPerWeek, setAsideOn, ...goal }) => goal),
    settings: [{ id: "settings", ...data.settings }],
  };
  for (const name of [...LISTS, "settings"]) {
    const groups = new Map();
    for (const record of lists[name]) {
      const group = name === "checkIns" ? record.goalId : "";
      groups.set(group, [...(groups.get(group) ?? []), record]);
    }
    root.pages[name] = [];
    for (const records of groups.values()) {
      root.revision += 1;
      root.pages[name].push(root.revision);
      await store.setItem(
        `goal-diary:page:${root.revision}`,
        JSON.stringify(records),
      );
    }
  }
  await store.setItem(ROOT, JSON.stringify(root).padEnd(1100));
  return store.copy();
};
