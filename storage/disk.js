// The keys in AsyncStorage: pages, which are never overwritten, one root that lists
// them, and a reserve of room. Writing the root is the commit. docs/storage.md gives the reasons.
import { Refusal, refusalOf } from "../rules/refusal";
import { latestVersion } from "./migrations";
import { sortPages } from "./parsePage";
import { listedIds, parseRoot, ROOT_KEY, rootText } from "./root";

const PAGE_PREFIX = "goal-diary:page:";

// Room to write four full pages again. The character takes three bytes, as a page's may.
const RESERVE_KEYS = ["goal-diary:reserve:1", "goal-diary:reserve:2"];
const RESERVE_CHARS = 64_000;

const pageKey = (id) => PAGE_PREFIX + id;
const textOf = (page) => JSON.stringify(page.records);

// A browser's, SQLite's and iOS's words. On a phone, a failed multi-set gives a list of errors.
const isFull = (error) =>
  /QuotaExceeded|disk is full|SQLITE_FULL|No space left|Code=640/i.test(
    String(error?.cause ?? error),
  );

/** `onFailedRead` hears the keys of each read that fails. */
export const createDisk = (store, { migrations, log, onFailedRead }) => {
  const version = latestVersion(migrations);
  // The latest root, while every stored page is known to be listed in it.
  let tidyRoot = null;
  let hasReserve = false;

  const storedIds = async () => {
    const keys = await store.getAllKeys();
    hasReserve = RESERVE_KEYS.every((key) => keys.includes(key));
    return keys
      .filter((key) => key.startsWith(PAGE_PREFIX))
      .map((key) => Number(key.slice(PAGE_PREFIX.length)))
      .filter(Number.isInteger);
  };

  /** Texts in the keys' order. One bad key fails a whole multi-get, so the rest are then read singly. */
  const read = async (keys) => {
    try {
      return (await store.multiGet(keys)).map(([, text]) => text);
    } catch (error) {
      onFailedRead(keys, error);
      return Promise.all(
        keys.map((key) => store.getItem(key).catch(() => null)),
      );
    }
  };

  const readPages = async (ids) => {
    const texts = ids.length ? await read(ids.map(pageKey)) : [];
    return new Map(ids.map((id, index) => [id, texts[index]]));
  };

  const succeeds = (work) =>
    work.then(
      () => true,
      (error) => (log(error), false),
    );
  const writeRoot = (root) => store.setItem(ROOT_KEY, rootText(root));

  // A page that fails to go stays unlisted, and a later commit removes it.
  const removePages = async (ids) =>
    !ids.length || succeeds(store.multiRemove(ids.map(pageKey)));

  const writePages = async (pages) => {
    try {
      if (pages.length)
        await store.multiSet(
          pages.map((page) => [pageKey(page.id), textOf(page)]),
        );
    } catch (error) {
      await removePages(pages.map(({ id }) => id));
      throw error;
    }
  };

  const unlisted = (ids, root) => {
    const listed = new Set(listedIds(root));
    return ids.filter((id) => !listed.has(id));
  };

  // After a rejected write, iOS serves the rejected root from its cache while the
  // file holds the old one. Only a root written again makes it safe to remove pages.
  const settleOn = async (root, strayIds) =>
    (await succeeds(writeRoot(root))) && (await removePages(strayIds), true);

  const holdReserve = async () => {
    if (hasReserve) return;
    const filler = "\u3000".repeat(RESERVE_CHARS);
    await store.multiSet(RESERVE_KEYS.map((key) => [key, filler]));
    hasReserve = true;
  };

  const write = async (old, next, fresh) => {
    // The pages of a change that was cut short must not be taken for a store that lost its root.
    if (old.isUnwritten) await writeRoot(old);
    await writePages(fresh);
    try {
      await writeRoot(next);
    } catch (error) {
      const ids = fresh.map(({ id }) => id);
      throw (await settleOn(old, ids))
        ? error
        : new Refusal("saveUnsure", {}, error);
    }
  };

  const writeWithReserve = async (...change) => {
    try {
      await write(...change);
    } catch (error) {
      if (!isFull(error)) throw error;
      hasReserve = false;
      await store.multiRemove(RESERVE_KEYS);
      await write(...change);
    }
  };

  return {
    readPages,

    /** A root that is lost or damaged is worked out again from the pages. With none, the store is new. */
    async readRoot() {
      const [text] = await read([ROOT_KEY]);
      const root = await parseRoot(text, version, storedIds);
      if (root) return root;
      const ids = await storedIds();
      return {
        version,
        revision: ids.reduce((highest, id) => Math.max(highest, id), 0),
        pages: sortPages(await readPages(ids), migrations),
        isUnwritten: true,
      };
    },

    holdReserve: () => succeeds(storedIds().then(holdReserve)),

    /**
     * Saves the given collections' pages ({ name: pages }), numbering the new ones, and
     * returns the new root. Only a change that `mayUseReserve` goes ahead without the reserve.
     */
    async commit(old, collections, { mayUseReserve }) {
      const isTidy = old === tidyRoot;
      tidyRoot = null;
      try {
        const before = isTidy ? listedIds(old) : await storedIds();
        const strayIds = unlisted(before, old);
        if (strayIds.length) await settleOn(old, strayIds);

        let revision =
          1 +
          before.reduce((highest, id) => Math.max(highest, id), old.revision);
        const fresh = Object.values(collections)
          .flat()
          .filter((page) => !page.id);
        for (const page of fresh) page.id = ++revision;
        const next = { version, revision, pages: { ...old.pages } };
        for (const [name, pages] of Object.entries(collections))
          next.pages[name] = pages.map(({ id }) => id);

        if (mayUseReserve) await writeWithReserve(old, next, fresh);
        else await holdReserve().then(() => write(old, next, fresh));
        if (await removePages(unlisted(before, next))) tidyRoot = next;
        return next;
      } catch (error) {
        throw refusalOf(error, isFull(error) ? "storeFull" : "saveFailed");
      } finally {
        if (mayUseReserve) await succeeds(holdReserve());
      }
    },

    /** Whether numbered `pages` would fit in place of `stored` ones. It writes as many as make the difference, and removes them. */
    async wouldFit(pages, stored) {
      let needed = hasReserve ? -RESERVE_CHARS * RESERVE_KEYS.length : 0;
      for (const page of pages) needed += textOf(page).length;
      for (const page of stored) needed -= textOf(page).length;
      const probe = pages.filter(
        (page) => needed > 0 && ((needed -= textOf(page).length), true),
      );
      const fits = await succeeds(writePages(probe));
      await removePages(probe.map(({ id }) => id));
      return fits;
    },
  };
};
