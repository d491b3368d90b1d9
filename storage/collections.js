// What has been read is a Map of collections by name. One is { ids, shelves, damaged }:
// its page ids in the root, its readable records, and its pages that are not whole.
import { COLLECTIONS, DEFAULT_SETTINGS } from "../rules/shapes";
import { recordsOf, shelve } from "./pages";

export const collectionOf = (name, ids, pages) => ({
  ids,
  shelves: shelve(
    name,
    pages.filter(({ records }) => records.length),
  ),
  damaged: pages.filter(({ scraps }) => scraps),
});

/** Every collection's records, as plain lists. */
export const listsOf = (loaded) =>
  Object.fromEntries(
    [...loaded].map(([name, { shelves }]) => [name, recordsOf(shelves)]),
  );

/** What is left of the damaged pages, as records for `unreadable`. */
export const scrapsOf = (loaded) =>
  [...loaded].flatMap(([part, { damaged }]) =>
    damaged.flatMap(({ id, scraps }) =>
      scraps.map((text, index) => ({ id: `${id}/${index}`, part, text })),
    ),
  );

const VIEWS = {
  checkIns: (shelves) =>
    new Map([...shelves].map(([goalId, { records }]) => [goalId, records])),
  settings: (shelves) => recordsOf(shelves)[0] ?? DEFAULT_SETTINGS,
};

const views = new WeakMap();

const viewOf = (name, shelves) => {
  if (!views.has(shelves))
    views.set(shelves, (VIEWS[name] ?? recordsOf)(shelves));
  return views.get(shelves);
};

/**
 * What rules and screens read. A collection not read yet is null, and whatever a change left
 * alone keeps its identity. It is frozen at the top so that Redux Toolkit does not walk every record.
 */
export const snapshotOf = (loaded, fault) => {
  const snapshot = { damaged: [], fault };
  for (const name of COLLECTIONS) {
    const collection = loaded.get(name);
    snapshot[name] = collection ? viewOf(name, collection.shelves) : null;
    if (collection?.damaged.length) snapshot.damaged.push(name);
  }
  return Object.freeze(snapshot);
};
