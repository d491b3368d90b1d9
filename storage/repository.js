import { DEFAULT_SETTINGS } from "../constants/choices";
import { indexById } from "../rules/lists";
import { Refusal } from "../rules/refusal";
import { COLLECTIONS, createDisk } from "./disk";
import { latestVersion, migrate, MIGRATIONS } from "./migrations";
import { editShelves, pagesOf, parsePage, recordsOf, shelve } from "./pages";
import { snapshotOf } from "./snapshot";

const FIRST_LIST = [
  "goals",
  "subGoals",
  "checkIns",
  "achievements",
  "settings",
  "local",
];

/**
 * The app's records over `store` (AsyncStorage or a stand-in). Calls run one at a
 * time, and each change is saved whole or not at all. `tabs` is given where
 * several copies of the app share the store.
 */
export const createRepository = (
  store,
  { tabs, migrations = MIGRATIONS } = {},
) => {
  const version = latestVersion(migrations);
  const disk = createDisk(store, version);
  let root = null;
  let loaded = new Map();
  let queue = Promise.resolve();
  let listener = null;
  let published = null;
  // Once a read has failed, only Restore may write: iOS forgets a key whose read
  // failed, and the next write of any key makes that permanent.
  let fault = null;

  const snapshot = () => {
    if (published?.loaded !== loaded || published.fault !== fault) {
      published = { loaded, fault, records: snapshotOf(loaded, fault) };
    }
    return published.records;
  };

  const readCollection = async (name) => {
    const ids = root?.pages[name] ?? [];
    const known = loaded.get(name);
    if (known && root && String(known.ids) === String(ids)) return known;
    const cached = indexById(known ? pagesOf(known.shelves) : []);
    const texts = await disk.readPages(
      ids.filter((id) => !cached.has(id)),
      () => (fault ??= "storeUnreadable"),
    );
    const pages = ids
      .map((id) => cached.get(id) ?? { id, records: parsePage(texts.get(id)) })
      .filter(({ records }) => records);
    return {
      ids,
      shelves: shelve(name, pages),
      isDamaged: !root || pages.length < ids.length,
    };
  };

  const load = async (names) => {
    const read = await Promise.all(
      names.map(async (name) => [name, await readCollection(name)]),
    );
    if (read.some(([name, collection]) => collection !== loaded.get(name)))
      loaded = new Map([...loaded, ...read]);
  };

  const commit = async (edited) => {
    root = await disk.commit(
      root,
      Object.fromEntries(
        edited.map(([name, shelves]) => [name, pagesOf(shelves)]),
      ),
    );
    loaded = new Map([
      ...loaded,
      ...edited.map(([name, shelves]) => [
        name,
        { ids: root.pages[name], shelves },
      ]),
    ]);
    tabs?.announce(root.revision);
  };

  const everything = () => ({
    ...Object.fromEntries(
      COLLECTIONS.map((name) => [name, recordsOf(loaded.get(name).shelves)]),
    ),
    settings: snapshot().settings,
  });

  const writeEverything = (data) => {
    const lists = {
      ...data,
      settings: [{ ...DEFAULT_SETTINGS, ...data.settings }],
    };
    return commit(
      COLLECTIONS.map((name) => [
        name,
        editShelves(name, new Map(), lists[name]),
      ]),
    );
  };

  const upgrade = async () => {
    await load(COLLECTIONS);
    if (fault || snapshot().damaged.length)
      throw new Refusal("storeUnreadable");
    const data = everything();
    await writeEverything({
      ...data,
      ...migrate(data, root.version, migrations),
    });
  };

  const catchUp = async () => {
    if (fault || (root && !tabs)) return;
    try {
      root = await (tabs ? tabs.readLatest(disk.readRoot) : disk.readRoot());
      if (root.version < version) await upgrade();
    } catch (error) {
      fault = error.reason === "storeNewer" ? error.reason : "storeUnreadable";
    }
  };

  const turn = (needs, work) => {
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
  };

  const apply = async (change) => {
    const { put = {}, remove = {} } = change;
    const names = COLLECTIONS.filter(
      (name) => put[name]?.length || remove[name]?.length,
    );
    if (!names.length) return change;
    await load(names);
    if (fault) throw new Refusal(fault);
    const locked = names.find((name) => loaded.get(name).isDamaged);
    if (locked) throw new Refusal("partDamaged", { parts: [locked] });
    await commit(
      names.map((name) => [
        name,
        editShelves(name, loaded.get(name).shelves, put[name], remove[name]),
      ]),
    );
    return change;
  };

  /** `decide` gets the records as they are at its turn, and returns { put, remove }. */
  const batch = (decide, needs = []) =>
    turn(needs, () => apply(decide(snapshot())));
  const list = (name) =>
    turn([name], () => recordsOf(loaded.get(name).shelves));

  return {
    /** `next` hears the records at the end of every call. */
    onRecords: (next) => (listener = next),
    open: (needs = []) => turn(needs, snapshot),
    batch,
    list,
    get: async (name, id) =>
      (await list(name)).find((record) => record.id === id),
    put: (name, record) => batch(() => ({ put: { [name]: [record] } })),
    remove: (name, id) =>
      batch(
        () => ({
          remove: {
            [name]: recordsOf(loaded.get(name).shelves).filter(
              (record) => record.id === id,
            ),
          },
        }),
        [name],
      ),
    /** Every readable record at one instant, and the collections that are not whole. */
    listAll: () =>
      turn(COLLECTIONS, () => ({
        ...everything(),
        damaged: snapshot().damaged,
      })),
    replaceAll: (data) =>
      turn([], async () => {
        await writeEverything(data);
        fault = null;
      }),
  };
};
