import { DEFAULT_SETTINGS } from "../constants/choices";
import { recordsOf } from "./pages";

const SHAPE = {
  checkIns: (shelves) =>
    new Map([...shelves].map(([goalId, { records }]) => [goalId, records])),
  settings: (shelves) => recordsOf(shelves)[0] ?? DEFAULT_SETTINGS,
};

const views = new WeakMap();

const viewOf = (name, shelves) => {
  if (!views.has(shelves))
    views.set(shelves, (SHAPE[name] ?? recordsOf)(shelves));
  return views.get(shelves);
};

/** The records before anything is read. The diary stays null until it is first needed. */
const NO_RECORDS = {
  goals: [],
  subGoals: [],
  checkIns: new Map(),
  achievements: [],
  diary: null,
  settings: DEFAULT_SETTINGS,
};

/**
 * What rules and screens read. Whatever a change left alone keeps its identity.
 * It is frozen at the top so that Redux Toolkit does not walk every record.
 */
export const snapshotOf = (loaded, fault) => {
  const snapshot = { ...NO_RECORDS, damaged: [], fault };
  for (const [name, { shelves, isDamaged }] of loaded) {
    snapshot[name] = viewOf(name, shelves);
    if (isDamaged) snapshot.damaged.push(name);
  }
  return Object.freeze(snapshot);
};
