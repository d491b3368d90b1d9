// A collection in memory is { pages, value }. `value` is what rules and screens read: a Map of
// lists by goal for the check-ins, one record for the settings, and a list for the others.
import { COLLECTIONS, DEFAULT_SETTINGS } from "../rules/shapes";
import { checkInPagesByGoal, recordsOf } from "./pages";
import { isDamaged } from "./parsePage";

const areSamePages = (a, b) =>
  a.length === b.length && a.every((page, index) => page === b[index]);

/** A goal whose pages have not changed keeps its previous list, so its streaks are not worked out again. */
const checkInsByGoal = (pages, previous) => {
  const previousPages = checkInPagesByGoal(previous?.pages ?? []);
  const lists = new Map();
  for (const [goalId, ownPages] of checkInPagesByGoal(pages)) {
    const isSame = areSamePages(ownPages, previousPages.get(goalId) ?? []);
    const list = isSame ? previous.value.get(goalId) : recordsOf(ownPages);
    lists.set(goalId, list);
  }
  return lists;
};

const valueOf = (name, pages, previous) => {
  if (name === "checkIns") return checkInsByGoal(pages, previous);
  if (name === "settings") return recordsOf(pages)[0] ?? DEFAULT_SETTINGS;
  return recordsOf(pages);
};

/** The collection that `pages` make up. It is `previous` itself if no page has changed. */
export const collectionOf = (name, pages, previous) => {
  if (previous && areSamePages(pages, previous.pages)) return previous;
  return { pages, value: valueOf(name, pages, previous) };
};

/**
 * What Redux holds as `records`: each collection's value, or null if it has not been read yet.
 * The snapshot is frozen so that Redux Toolkit does not walk through every record to freeze it.
 */
export const snapshotOf = (collections, fault) => {
  const snapshot = { damaged: [], fault };
  for (const name of COLLECTIONS) {
    const collection = collections.get(name);
    snapshot[name] = collection ? collection.value : null;
    if (collection?.pages.some(isDamaged)) snapshot.damaged.push(name);
  }
  return Object.freeze(snapshot);
};
