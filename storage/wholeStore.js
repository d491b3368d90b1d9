// The repository's work on every collection at once: Backup's reading, Unlock and Restore.
// Each function takes a session that has read all the collections.
import { invalidRecords, missingRecords } from "../rules/integrity";
import { Refusal } from "../rules/refusal";
import { COLLECTIONS, DEFAULT_SETTINGS, RECORD_LISTS } from "../rules/shapes";
import { editPages, recordsOf, sizeOf } from "./pages";
import { isDamaged, keepValid } from "./parsePage";

const byName = (names, valueOf) =>
  Object.fromEntries(names.map((name) => [name, valueOf(name)]));

const listsOf = (session) =>
  byName(COLLECTIONS, (name) => recordsOf(session.pagesOf(name)));

/** The raw text on the damaged pages, as records for the `unreadable` collection. */
const damagedTextsOf = (session) => {
  const records = [];
  for (const part of COLLECTIONS) {
    for (const page of session.pagesOf(part).filter(isDamaged)) {
      for (const [index, text] of page.damagedTexts.entries())
        records.push({ id: `${page.id}/${index}`, part, text });
    }
  }
  return records;
};

/**
 * Every record that Restore would take, the `unreadable` text of the rest, and the names of the
 * `damaged` collections. A page with a record that Restore would refuse is damaged from now on.
 */
export const listAll = (session) => {
  const invalid = invalidRecords(listsOf(session));
  if (invalid.size > 0) {
    const isValid = (record) => !invalid.has(record);
    for (const name of COLLECTIONS) {
      const pages = session.pagesOf(name).map((it) => keepValid(it, isValid));
      session.setPages(name, pages);
    }
  }
  const lists = listsOf(session);
  const { settings, damaged } = session.snapshot();
  const unreadable = [...lists.unreadable, ...damagedTextsOf(session)];
  return { ...lists, settings, unreadable, damaged };
};

/**
 * Unlock and Restore give up what cannot be read, so only they may write once a read has failed
 * again after a restart.
 */
const listAllForRewriting = (session, stillHolds) => {
  const records = session.snapshot();
  if (records.fault && records.fault !== "storeStillUnreadable")
    throw new Refusal(records.fault);
  if (stillHolds && !stillHolds(records)) throw new Refusal("changedSince");
  return listAll(session);
};

/** A collection's pages with `added` records, and with each damaged page replaced by a new one of its valid records. */
const repairedPages = (session, name, added) => {
  const pages = session
    .pagesOf(name)
    .map((page) => (isDamaged(page) ? { records: page.records } : page));
  return editPages(name, pages, added);
};

/** Moves all damaged text to `unreadable`, so that every collection takes changes again. */
export const unlock = (session, context) => {
  const stored = listAllForRewriting(session);
  const added = {
    ...missingRecords(stored, context),
    unreadable: damagedTextsOf(session),
  };
  return session.commit(
    byName(COLLECTIONS, (name) => repairedPages(session, name, added[name])),
    { maySpendReserve: true },
  );
};

/** New pages for the collections that a backup holds. */
const backedUpPages = (data) => ({
  ...byName(RECORD_LISTS, (name) => editPages(name, [], data[name])),
  settings: [{ records: [{ ...DEFAULT_SETTINGS, ...data.settings }] }],
});

/** The pages of the two collections that belong to the device. Restore keeps all their records. */
const devicePages = (session) => ({
  local: repairedPages(session, "local"),
  unreadable: repairedPages(session, "unreadable", damagedTextsOf(session)),
});

/**
 * Replaces the backed-up collections with `data` in one commit, and resolves with what they held.
 * `isUndo` says that `data` was in this store before, so there must be room for it.
 */
export const replaceAll = async (session, data, { stillHolds, isUndo }) => {
  const stored = listAllForRewriting(session, stillHolds);
  const edited = { ...backedUpPages(data), ...devicePages(session) };
  try {
    await session.commit(edited, { maySpendReserve: isUndo });
  } catch (error) {
    if (error.reason !== "storeFull") throw error;
    const fitsAlone = isUndo || (await session.wouldFit(edited));
    const reason = fitsAlone ? "restoreNeedsErase" : "restoreTooLarge";
    throw new Refusal(reason, {}, error.cause);
  }
  return stored;
};

const totalSize = (collections) => sizeOf(Object.values(collections).flat());

const putBack = async (session, oldPages) => {
  try {
    await session.commit(oldPages, { maySpendReserve: true });
  } catch (error) {
    throw new Refusal("restoreErased", {}, error.cause);
  }
};

/** Does what `replaceAll` does in two commits, for a store with no room for the old and the new data at once. */
export const eraseAndReplace = async (
  session,
  data,
  { stillHolds, isUndo },
) => {
  const stored = listAllForRewriting(session, stillHolds);
  const oldPages = backedUpPages(stored);
  const newPages = backedUpPages(data);
  const maySpendReserve = isUndo || totalSize(newPages) <= totalSize(oldPages);
  await session.commit(
    { ...backedUpPages({}), ...devicePages(session) },
    { maySpendReserve: true },
  );
  try {
    await session.commit(newPages, { maySpendReserve });
  } catch (error) {
    await putBack(session, oldPages);
    throw error;
  }
  return stored;
};
