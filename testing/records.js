// Builders of valid records, for tests and the benchmark.
import { addDays } from "../rules/days";
import { createRepository } from "../storage/repository";
import { createStoreStandIn } from "./storeStandIn";

export const TODAY = "2027-06-10";
export const NOW = `${TODAY}T12:00:00.000Z`;

export const goal = (id, fields) => ({
  id,
  year: 2027,
  title: id,
  category: "other",
  color: "#1BA26E",
  status: "active",
  order: 0,
  createdAt: NOW,
  updatedAt: NOW,
  ...fields,
});

/** The fields of a goal that has always been weekly, or monthly, or that is set aside since a day. */
export const weekly = (times, weekdays) => ({
  rhythms: [{ from: null, per: "week", times, ...(weekdays && { weekdays }) }],
});
export const monthly = (times) => ({
  rhythms: [{ from: null, per: "month", times }],
});
export const asideSince = (from) => ({ pauses: [{ from, to: null }] });

export const subGoal = (goalId, title, fields) => ({
  id: `${goalId}/${title}`,
  goalId,
  title,
  done: false,
  order: 0,
  ...fields,
});

export const checkIn = (goalId, date, fields) => ({
  id: `${goalId}/${date}`,
  goalId,
  date,
  createdAt: NOW,
  ...fields,
});

export const checkInRun = (goalId, lastDay, length) =>
  Array.from({ length }, (_, index) =>
    checkIn(goalId, addDays(lastDay, index + 1 - length)),
  );

export const star = (goalId, date, fields) => ({
  id: `star/${goalId}/${date}`,
  goalId,
  type: "milestone",
  date,
  ...fields,
});

export const entry = (date, text, fields) => ({
  id: `entry/${date}`,
  date,
  text,
  goalIds: [],
  createdAt: NOW,
  updatedAt: NOW,
  ...fields,
});

export const records = ({ settings, ...lists } = {}) => ({
  goals: [],
  subGoals: [],
  checkIns: [],
  achievements: [],
  diary: [],
  ...lists,
  settings: {
    theme: "system",
    language: null,
    weekStart: 0,
    lastBackupAt: null,
    ...settings,
  },
});

export const backupOf = (data) => ({
  format: "resolution-backup",
  schemaVersion: 3,
  exportedAt: NOW,
  ...records(data),
});

export const storeWith = async (data, platform) => {
  const store = createStoreStandIn(platform);
  if (!data) return store;
  const repository = createRepository(store);
  await repository.replaceAll(records(data));
  await repository.batch(() => ({ put: { local: data.local } }));
  return store;
};

/** What a fresh start would read from `store`, in an order that can be compared. */
export const readBack = async (store) => {
  const {
    settings: { id, ...settings },
    ...lists
  } = await createRepository(store.copy()).listAll();
  return { ...sorted(lists), settings };
};

export const sorted = (data) =>
  Object.fromEntries(
    Object.entries(data).map(([name, list]) => [
      name,
      Array.isArray(list)
        ? [...list].sort((a, b) => (a.id > b.id) - (a.id < b.id))
        : list,
    ]),
  );
