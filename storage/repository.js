import { standIns, unsoundRecords } from "../rules/integrity";
import { Refusal } from "../rules/refusal";
import { COLLECTIONS, DEFAULT_SETTINGS } from "../rules/shapes";
import { collectionOf, listsOf, scrapsOf } from "./collections";
import { MIGRATIONS } from "./migrations";
import { editShelves, pagesOf, recordsOf, shelve, shelvesOf } from "./pages";
import { sifted } from "./parsePage";
import { createSession } from "./session";

const NO_NOTES = { take: () => "", leave() {} };
const FREEING = { mayUseReserve: true };

const everyCollection = (shelvesFor) =>
  Object.fromEntries(COLLECTIONS.map((name) => [name, shelvesFor(name)]));

const asPages = (data) => {
  const settings = [{ ...DEFAULT_SETTINGS, ...data.settings }];
  return everyCollection((name) =>
    shelvesOf(name, { ...data, settings }[name]),
  );
};

/**
 * The app's records over `store` (AsyncStorage or a stand-in). Calls run one at a
 * time, and each change is saved whole or not at all. `tabs` is given where
 * several copies of the app share the store, and `log` hears errors that stop nothing.
 */
export const createRepository = (
  store,
  { tabs, notes = NO_NOTES, migrations = MIGRATIONS, log = () => {} } = {},
) => {
  const session = createSession(store, { tabs, notes, migrations, log });
  const { turn, snapshot, loaded, commit } = session;
  const shelvesNow = (name) => loaded().get(name).shelves;

  const writable = () => {
    if (snapshot().fault) throw new Refusal(snapshot().fault);
    return snapshot();
  };

  const apply = async (change) => {
    const { put = {}, remove = {} } = change;
    const names = COLLECTIONS.filter(
      (name) => put[name]?.length || remove[name]?.length,
    );
    if (!names.length) return change;
    await session.load(names);
    const { damaged } = writable();
    const parts = names.filter((name) => damaged.includes(name));
    if (parts.length) throw new Refusal("partDamaged", { parts });
    const edited = names.map((name) => [
      name,
      editShelves(name, shelvesNow(name), put[name], remove[name]),
    ]);
    const mayUseReserve = names.every((name) => !put[name]?.length);
    await commit(Object.fromEntries(edited), { mayUseReserve });
    return change;
  };

  /** Judges every record by Restore's rules. One that fails makes its page a damaged one. */
  const audit = () => {
    const unsound = unsoundRecords(listsOf(loaded()));
    if (unsound.size)
      session.adopt(
        [...loaded()].map(([name, { ids, shelves, damaged }]) => {
          const pages = [...new Set([...pagesOf(shelves), ...damaged])];
          const isSound = (record) => !unsound.has(record);
          return [
            name,
            collectionOf(
              name,
              ids,
              pages.map((page) => sifted(page, isSound)),
            ),
          ];
        }),
      );
    const lists = listsOf(loaded());
    const { settings, damaged } = snapshot();
    const unreadable = [...lists.unreadable, ...scrapsOf(loaded())];
    return { ...lists, settings, unreadable, damaged };
  };

  /** The turn of a change that gives up what cannot be read. `work` gets what can. */
  const remedy = (work) =>
    turn(COLLECTIONS, () => {
      const { fault } = snapshot();
      if (fault && fault !== "storeStillUnreadable") throw new Refusal(fault);
      return work(audit());
    });

  /** `decide` gets the records as they are at its turn, and returns { put, remove }. */
  const batch = (decide, needs = []) =>
    turn(needs, () => apply(decide(writable())));
  const list = (name) => turn([name], () => recordsOf(shelvesNow(name)));

  return {
    /** `next` hears the records at the end of every call. */
    onRecords: session.onRecords,
    open: (needs = []) => turn(needs, snapshot),
    /** What can wait for the first list: an older store gets its reserve, and the last run's note is taken. */
    settle: () =>
      turn([], () => {
        session.recall();
        return snapshot().fault ?? session.disk.holdReserve();
      }),
    batch,
    list,
    get: async (name, id) =>
      (await list(name)).find((record) => record.id === id),
    put: (name, record) => batch(() => ({ put: { [name]: [record] } })),
    remove(name, id) {
      const found = () =>
        recordsOf(shelvesNow(name)).filter((record) => record.id === id);
      return batch(() => ({ remove: { [name]: found() } }), [name]);
    },

    /** Every record that Restore would take, the `unreadable` text of the rest, and the `damaged` collections. */
    listAll: () => turn(COLLECTIONS, audit),

    /** Writes the damaged pages again without their scraps, which go to `unreadable`. `context` is for `standIns`. */
    unlock: (context) =>
      remedy((stored) => {
        const added = {
          ...standIns(stored, context),
          unreadable: scrapsOf(loaded()),
        };
        const mended = (name) => {
          const pages = pagesOf(shelvesNow(name)).map((page) =>
            page.scraps ? { records: page.records } : page,
          );
          return editShelves(name, shelve(name, pages), added[name]);
        };
        return commit(everyCollection(mended), FREEING);
      }),

    /** Resolves with what it replaced. Unreadable text stays, for the next backup. */
    replaceAll: (data) =>
      remedy(async (stored) => {
        const next = asPages({ ...data, unreadable: stored.unreadable });
        try {
          await commit(next, FREEING);
          return stored;
        } catch (error) {
          if (error.reason !== "storeFull") throw error;
          const fits = await session.disk.wouldFit(
            Object.values(next).flatMap(pagesOf),
            COLLECTIONS.map(shelvesNow).flatMap(pagesOf),
          );
          throw new Refusal(
            fits ? "restoreNeedsErase" : "restoreTooLarge",
            {},
            error.cause,
          );
        }
      }),

    /** For a store with no room for both: two changes, with nothing stored between them. */
    eraseAndReplace: (data) =>
      remedy(async (stored) => {
        const next = asPages(data);
        await commit(asPages({}), FREEING);
        try {
          await commit(next, FREEING);
        } catch (error) {
          await commit(asPages(stored), FREEING).catch(({ cause }) => {
            throw new Refusal("restoreErased", {}, cause);
          });
          throw error;
        }
      }),
  };
};
