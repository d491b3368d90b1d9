// The one way in to the stored records. docs/storage.md defines the words that this folder uses
// (collection, page, root, commit, reserve, damaged and fault) and gives the reasons for them.
import { unlinkedEntries } from "../rules/diary";
import { Refusal } from "../rules/refusal";
import { COLLECTIONS } from "../rules/shapes";
import { refuseUnknownFields, requireValid } from "../rules/validation";
import { refuseClashes } from "./clashes";
import { MIGRATIONS } from "./migrations";
import { editPages, recordsOf } from "./pages";
import { createSession } from "./session";
import { eraseAndReplace, listAll, replaceAll, unlock } from "./wholeStore";

const NO_NOTES = { take: () => "", leave() {} };

/**
 * The app's records in `store`, which is AsyncStorage or a stand-in. Calls run one at a time, and
 * each change is saved whole or not at all. A browser passes `tabs` (see browserTabs.web.js).
 * `notes` is for failedReads.js, and `log` gets the errors that are caught and not thrown again.
 */
export const createRepository = (
  store,
  { tabs, notes = NO_NOTES, migrations = MIGRATIONS, log = () => {} } = {},
) => {
  const session = createSession(store, { tabs, notes, migrations, log });
  const { enqueue, snapshot, pagesOf } = session;
  const recordsIn = (name) => recordsOf(pagesOf(name));

  const refuseAfterFault = () => {
    const { fault } = snapshot();
    if (fault) throw new Refusal(fault);
  };

  const save = async ({ put = {}, remove = {} }) => {
    const names = COLLECTIONS.filter(
      (name) => put[name]?.length || remove[name]?.length,
    );
    if (names.length === 0) return;
    await session.load(names);
    refuseAfterFault();
    const parts = names.filter((name) => snapshot().damaged.includes(name));
    if (parts.length > 0) throw new Refusal("partDamaged", { parts });

    const edited = {};
    for (const name of names) {
      const records = put[name] ?? [];
      requireValid({ put: { [name]: records } });
      refuseUnknownFields(name, records, () => recordsIn(name));
      edited[name] = editPages(name, pagesOf(name), records, remove[name]);
    }
    refuseClashes(put, pagesOf, (name) => edited[name] ?? pagesOf(name));
    await session.commit(edited);
  };

  /** `decide` gets the records once earlier calls have ended, and returns the change to save: { put, remove }. */
  const batch = (decide, needs = []) =>
    enqueue(needs, async () => {
      refuseAfterFault();
      const change = decide(snapshot());
      await save(change);
      return change;
    });

  /**
   * Removes the diary's links to deleted goals. Each time the store is too full, this tries again
   * with half as many entries at once. A failure is only logged, since the screens ignore such links.
   */
  const clearDeadLinks = async () => {
    let size = Infinity;
    let entries = [];
    const unlinkSome = ({ diary, goals }) => {
      entries = unlinkedEntries(diary, goals);
      size = Math.min(size, entries.length);
      return { put: { diary: entries.slice(0, size) } };
    };
    for (;;) {
      try {
        await batch(unlinkSome, ["diary"]);
        if (size === entries.length) return;
      } catch (error) {
        if (error.reason !== "storeFull" || size === 1) return log(error);
        size = Math.ceil(size / 2);
      }
    }
  };

  const withId = (name, id) =>
    recordsIn(name).filter((record) => record.id === id);

  return {
    /** Sets the listener that gets the records at the end of every call. */
    onRecords: session.onRecords,
    open: (needs = []) => enqueue(needs, snapshot),
    /** Does the part of a start that the first screen need not wait for. */
    tidyUp: () => enqueue([], session.tidyUp),

    batch,
    list: (name) => enqueue([name], () => recordsIn(name)),
    get: (name, id) => enqueue([name], () => withId(name, id)[0]),
    put: (name, record) => batch(() => ({ put: { [name]: [record] } })),
    remove: (name, id) =>
      batch(() => ({ remove: { [name]: withId(name, id) } }), [name]),
    clearDeadLinks,

    listAll: () => enqueue(COLLECTIONS, () => listAll(session)),
    unlock: (context) => enqueue(COLLECTIONS, () => unlock(session, context)),
    replaceAll: (data, options = {}) =>
      enqueue(COLLECTIONS, () => replaceAll(session, data, options)),
    eraseAndReplace: (data, options = {}) =>
      enqueue(COLLECTIONS, () => eraseAndReplace(session, data, options)),
  };
};
