// Reads and writes the keys in AsyncStorage. A commit writes its new pages, then the root, and then
// removes the pages that the root no longer lists. The commit takes effect when the root is
// written.
import { highest } from "../rules/lists";
import { Refusal, refusalOf } from "../rules/refusal";
import { latestVersion } from "./migrations";
import { isNewPage, sizeOf, textOf } from "./pages";
import { sortIntoCollections } from "./parsePage";
import { createReserve } from "./reserve";
import { listedIds, parseRoot, ROOT_KEY, rootText } from "./root";

const PAGE_PREFIX = "goal-diary:page:";

const pageKey = (id) => PAGE_PREFIX + id;

// The pattern has the "storage is full" messages of browsers, SQLite and iOS. A phone's multiSet
// rejects with a list of errors.
const isFullError = (error) =>
  /QuotaExceeded|disk is full|SQLITE_FULL|No space left|Code=640/i.test(
    String(error?.cause ?? error),
  );

const unlistedIds = (root, storedIds) => {
  const listed = new Set(listedIds(root));
  return storedIds.filter((id) => !listed.has(id));
};

/**
 * `onFailedRead(keys, lostKeys)` is called for each read that fails. `lostKeys` are the keys that
 * gave no text.
 */
export const createDisk = (store, { migrations, log, onFailedRead }) => {
  const version = latestVersion(migrations);
  const reserve = createReserve(store);
  // The root of the last commit, if that commit left no unlisted page. The next commit then need
  // not ask the store for all its keys.
  let cleanRoot = null;

  const succeeds = async (promise) => {
    try {
      await promise;
      return true;
    } catch (error) {
      log(error);
      return false;
    }
  };

  const listStoredIds = async () => {
    const keys = await store.getAllKeys();
    reserve.findAmong(keys);
    return keys
      .filter((key) => key.startsWith(PAGE_PREFIX))
      .map((key) => Number(key.slice(PAGE_PREFIX.length)))
      .filter(Number.isInteger);
  };

  /** The keys' texts, in order. One bad key fails a whole multiGet, so each is then read alone. */
  const read = async (keys) => {
    try {
      const pairs = await store.multiGet(keys);
      return pairs.map(([, text]) => text);
    } catch (error) {
      log(error);
      const texts = await Promise.all(
        keys.map((key) => store.getItem(key).catch(() => null)),
      );
      const lostKeys = keys.filter((_key, index) => texts[index] === null);
      onFailedRead(keys, lostKeys);
      return texts;
    }
  };

  const readPages = async (ids) => {
    const texts = ids.length > 0 ? await read(ids.map(pageKey)) : [];
    return new Map(ids.map((id, index) => [id, texts[index]]));
  };

  /**
   * A root that is lost or damaged is worked out again from the pages. A new store has no root and
   * no pages.
   */
  const readRoot = async () => {
    const [text] = await read([ROOT_KEY]);
    const root = await parseRoot(text, version, listStoredIds);
    if (root) return root;
    const ids = await listStoredIds();
    const pages = sortIntoCollections(await readPages(ids), migrations);
    return { version, revision: highest(ids), pages, isUnwritten: true };
  };

  const writeRoot = (root) => store.setItem(ROOT_KEY, rootText(root));

  /**
   * Resolves with whether the pages were removed. Any that stay are unlisted, and are removed
   * later.
   */
  const removePages = async (ids) =>
    ids.length === 0 || succeeds(store.multiRemove(ids.map(pageKey)));

  /**
   * Removes the pages of a change that failed or was killed. `root` is written again first: after
   * a rejected write, iOS has one root in its cache and may have another in its file.
   */
  const rollBackTo = async (root, ids) => {
    const isWritten = await succeeds(writeRoot(root));
    if (isWritten) await removePages(ids);
    return isWritten;
  };

  /** Removes the pages that `root` does not list. Resolves with the ids that were stored before. */
  const removeUnlisted = async (root) => {
    if (root === cleanRoot) return listedIds(root);
    const storedIds = await listStoredIds();
    const unlisted = unlistedIds(root, storedIds);
    if (unlisted.length > 0) await rollBackTo(root, unlisted);
    return storedIds;
  };

  /**
   * Gives an edit's new pages their ids. In the result, `texts` has those pages' text by id, and
   * `growth` is how many characters the store gains.
   */
  const planCommit = async (root, { collections, droppedPages }) => {
    const storedIds = await removeUnlisted(root);
    cleanRoot = null;
    let revision = highest([root.revision, ...storedIds]) + 1;
    let growth = -sizeOf(droppedPages);
    const texts = new Map();
    const pages = { ...root.pages };
    for (const name of Object.keys(collections)) {
      pages[name] = collections[name].map((page) => {
        if (!isNewPage(page)) return page.id;
        revision += 1;
        texts.set(revision, textOf(page));
        growth += texts.get(revision).length;
        return revision;
      });
    }
    const nextRoot = { version, revision, pages };
    return { root, nextRoot, texts, growth, storedIds };
  };

  const writePages = async (root, texts) => {
    // Without a root, the pages of a killed write would be taken for a store that has lost its root.
    if (root.isUnwritten) await writeRoot(root);
    if (texts.size === 0) return;
    try {
      await store.multiSet([...texts].map(([id, text]) => [pageKey(id), text]));
    } catch (error) {
      await removePages([...texts.keys()]);
      throw error;
    }
  };

  const write = async ({ root, nextRoot, texts }) => {
    await writePages(root, texts);
    try {
      await writeRoot(nextRoot);
    } catch (error) {
      if (await rollBackTo(root, [...texts.keys()])) throw error;
      throw new Refusal("saveUnsure", {}, error);
    }
  };

  const writeUsingReserve = async (plan) => {
    try {
      await write(plan);
    } catch (error) {
      if (!isFullError(error)) throw error;
      await reserve.release();
      await write(plan);
    }
  };

  /**
   * Saves an edit and resolves with the new root. The edit has the changed `collections`
   * ({ name: pages }) and the `droppedPages` that are no longer in them. With `maySpendReserve`,
   * the edit may use the reserve even if that leaves no room to write the whole reserve again.
   */
  const commit = async (root, edit, { maySpendReserve = false } = {}) => {
    let mayUseReserve = false;
    try {
      const plan = await planCommit(root, edit);
      mayUseReserve = maySpendReserve || reserve.canLendFor(plan.growth);
      if (mayUseReserve) {
        await writeUsingReserve(plan);
      } else {
        await reserve.hold();
        await write(plan);
      }
      reserve.recordGrowth(plan.growth);
      if (await removePages(unlistedIds(plan.nextRoot, plan.storedIds)))
        cleanRoot = plan.nextRoot;
      return plan.nextRoot;
    } catch (error) {
      throw refusalOf(error, isFullError(error) ? "storeFull" : "saveFailed");
    } finally {
      if (mayUseReserve) await succeeds(reserve.hold());
    }
  };

  /**
   * Whether an edit would fit beside the reserve if its dropped pages were removed first. No
   * platform reports its free room, so this writes as much text as the edit adds, and removes it
   * again.
   */
  const wouldFit = async (root, edit) => {
    const { texts, growth } = await planCommit(root, edit);
    if (growth <= 0) return true;
    if (!(await succeeds(reserve.hold()))) return false;
    const trial = new Map();
    let missing = growth;
    for (const [id, text] of texts) {
      if (missing > 0) trial.set(id, text.slice(0, missing));
      missing -= text.length;
    }
    const fits = await succeeds(writePages(root, trial));
    await removePages([...trial.keys()]);
    return fits;
  };

  /** Removes what a killed write left behind, and writes the reserve if it is missing. */
  const tidyUp = async (root) => {
    if (await succeeds(removeUnlisted(root))) await succeeds(reserve.hold());
  };

  return { readRoot, readPages, commit, wouldFit, tidyUp };
};
