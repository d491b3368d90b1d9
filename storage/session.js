// What one run of the app has read from the store, and the queue in which its calls wait.
import { indexById } from "../rules/lists";
import { COLLECTIONS } from "../rules/shapes";
import { collectionOf, snapshotOf } from "./collections";
import { createDisk } from "./disk";
import { createFailedReads } from "./failedReads";
import { isNewPage } from "./pages";
import { parsePage } from "./parsePage";

const READ_AT_START = COLLECTIONS.filter((name) => name !== "diary");

export const createSession = (store, { tabs, notes, migrations, log }) => {
  const failedReads = createFailedReads(notes);
  const onFailedRead = failedReads.add;
  const disk = createDisk(store, { migrations, log, onFailedRead });
  const collections = new Map();
  let root = null;
  let rootFault = null;
  let latestSnapshot = null;
  let listener = null;
  let queue = Promise.resolve();

  /** The same object comes back until a collection or the fault changes. */
  const snapshot = () => {
    const fault = rootFault ?? failedReads.fault();
    if (!latestSnapshot || latestSnapshot.fault !== fault)
      latestSnapshot = snapshotOf(collections, fault);
    return latestSnapshot;
  };

  const pagesOf = (name) => collections.get(name)?.pages ?? [];

  /** Changes a collection in memory only. */
  const setPages = (name, pages) => {
    const previous = collections.get(name);
    collections.set(name, collectionOf(name, pages, previous));
    if (collections.get(name) !== previous) latestSnapshot = null;
  };

  /** Reads those of a collection's pages that are not in memory yet. */
  const readCollection = async (name) => {
    const ids = root?.pages[name] ?? [];
    const known = indexById(pagesOf(name));
    const texts = await disk.readPages(ids.filter((id) => !known.has(id)));
    const pages = ids.map(
      (id) => known.get(id) ?? parsePage(name, id, texts.get(id), migrations),
    );
    setPages(name, pages);
  };

  /** Reads those of the named collections that have not been read yet. */
  const load = (names) => {
    const unread = [...new Set(names)].filter((name) => !collections.has(name));
    return Promise.all(unread.map(readCollection));
  };

  const readRoot = async () => {
    try {
      root = await (tabs ? tabs.readLatest(disk.readRoot) : disk.readRoot());
    } catch (error) {
      if (!error.reason) log(error);
      rootFault = error.reason ?? "storeUnreadable";
    }
  };

  /** A phone reads the root once. A browser reads it for every call, since another tab may have saved. */
  const catchUp = async () => {
    if (!tabs && (root || rootFault)) return;
    await readRoot();
    await Promise.all([...collections.keys()].map(readCollection));
  };

  /** Runs `work` once every earlier call has ended and the collections that it `needs` are read. */
  const enqueue = (needs, work) => {
    const run = async () => {
      try {
        await catchUp();
        await load([...READ_AT_START, ...needs]);
        return await work();
      } finally {
        listener?.(snapshot());
      }
    };
    const result = queue.then(() => (tabs ? tabs.exclusively(run) : run()));
    queue = result.catch(() => {});
    return result;
  };

  const editOf = (edited) => {
    const kept = new Set(Object.values(edited).flat());
    const before = Object.keys(edited).flatMap(pagesOf);
    const droppedPages = before.filter((page) => !kept.has(page));
    return { collections: edited, droppedPages };
  };

  /** Saves `edited` ({ name: pages }). The caller has made sure that no fault forbids it. */
  const commit = async (edited, options) => {
    root = await disk.commit(root, editOf(edited), options);
    for (const [name, pages] of Object.entries(edited)) {
      const ids = root.pages[name];
      const saved = pages.map((page, index) =>
        isNewPage(page) ? { id: ids[index], records: page.records } : page,
      );
      setPages(name, saved);
    }
    failedReads.clear();
    tabs?.announce(root.revision);
  };

  return {
    enqueue,
    snapshot,
    load,
    pagesOf,
    setPages,
    commit,
    wouldFit: (edited) => disk.wouldFit(root, editOf(edited)),
    onRecords(nextListener) {
      listener = nextListener;
    },
    async tidyUp() {
      failedReads.takeNote();
      if (!snapshot().fault) await disk.tidyUp(root);
    },
  };
};
