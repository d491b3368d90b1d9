// One run's hold on the store: what it has read, whose turn it is, and whether a read has failed.
import { indexById } from "../rules/lists";
import { COLLECTIONS } from "../rules/shapes";
import { collectionOf, snapshotOf } from "./collections";
import { createDisk } from "./disk";
import { pagesOf } from "./pages";
import { parsePage } from "./parsePage";

const FIRST_LIST = COLLECTIONS.filter((name) => name !== "diary");

/** `notes` keeps a line outside the store, by which the next run knows that a read has failed before. */
export const createSession = (store, { tabs, notes, migrations, log }) => {
  let root = null;
  let loaded = new Map();
  let queue = Promise.resolve();
  let listener = null;
  let published = null;
  // Nothing is written after a failed read: iOS forgets that key, and the next write
  // of any key makes that permanent. Only if a restart fails alike may the user give it up.
  let fault = null;
  let lastRun = null;
  const failures = new Set();

  const recall = () => (lastRun ??= notes.take()).split("\n");

  const onFailedRead = (keys, error) => {
    log(error);
    const earlier = recall();
    failures.add(String(keys));
    notes.leave([...failures].join("\n"));
    const isRepeated = [...failures].every((it) => earlier.includes(it));
    fault = isRepeated ? "storeStillUnreadable" : "storeUnreadable";
  };

  const disk = createDisk(store, { migrations, log, onFailedRead });

  const snapshot = () => {
    if (published?.loaded !== loaded || published.fault !== fault)
      published = { loaded, fault, records: snapshotOf(loaded, fault) };
    return published.records;
  };

  const readCollection = async (name) => {
    const ids = root?.pages[name] ?? [];
    const known = loaded.get(name);
    if (known && String(known.ids) === String(ids)) return known;
    const cached = indexById(
      known ? [...pagesOf(known.shelves), ...known.damaged] : [],
    );
    const texts = await disk.readPages(ids.filter((id) => !cached.has(id)));
    const pages = ids.map(
      (id) => cached.get(id) ?? parsePage(name, id, texts.get(id), migrations),
    );
    return collectionOf(name, ids, pages);
  };

  const adopt = (collections) => {
    if (collections.some(([name, it]) => it !== loaded.get(name)))
      loaded = new Map([...loaded, ...collections]);
  };

  const load = async (names) =>
    adopt(
      await Promise.all(
        names.map(async (name) => [name, await readCollection(name)]),
      ),
    );

  // With other tabs about, the root is read at every turn.
  const catchUp = async () => {
    if (!tabs && (root || fault)) return;
    try {
      root = await (tabs ? tabs.readLatest(disk.readRoot) : disk.readRoot());
    } catch (error) {
      if (!error.reason) log(error);
      fault = error.reason ?? "storeUnreadable";
    }
  };

  return {
    disk,
    snapshot,
    load,
    adopt,
    recall,
    loaded: () => loaded,
    onRecords: (next) => (listener = next),

    /** Runs `work` once earlier calls have ended, with the collections that it `needs` read. */
    turn(needs, work) {
      const run = async () => {
        try {
          await catchUp();
          await load([...new Set([...FIRST_LIST, ...loaded.keys(), ...needs])]);
          return await work();
        } finally {
          listener?.(snapshot());
        }
      };
      const result = queue.then(tabs ? () => tabs.exclusively(run) : run);
      queue = result.catch(() => {});
      return result;
    },

    /** Saves `edited` ({ name: shelves }). The caller has made sure that no fault forbids it. */
    async commit(edited, options) {
      const entries = Object.entries(edited);
      const pages = entries.map(([name, shelves]) => [name, pagesOf(shelves)]);
      root = await disk.commit(root, Object.fromEntries(pages), options);
      adopt(
        entries.map(([name, shelves]) => [
          name,
          { ids: root.pages[name], shelves, damaged: [] },
        ]),
      );
      fault = null;
      failures.clear();
      tabs?.announce(root.revision);
    },
  };
};
