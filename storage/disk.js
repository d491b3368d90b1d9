// The keys in AsyncStorage: pages, which are never overwritten, and one root that
// lists them. Writing the root is the commit. docs/storage.md gives the reasons.
import { Refusal } from "../rules/refusal";

export const COLLECTIONS = [
  "goals",
  "subGoals",
  "checkIns",
  "achievements",
  "diary",
  "settings",
  "local",
];

export const ROOT_KEY = "goal-diary:root";
const PAGE_PREFIX = "goal-diary:page:";

// iOS moves a value of up to 1,024 characters into its manifest, and a crash
// during that move loses the key.
const MIN_ROOT_CHARS = 1100;

const pageKey = (id) => PAGE_PREFIX + id;
const listedIds = (root) => Object.values(root.pages).flat();
const ignore = () => {};

/** `revision` counts commits and pages together. It only grows, so no page id returns. */
const emptyRoot = (version) => ({
  version,
  revision: 0,
  pages: Object.fromEntries(COLLECTIONS.map((name) => [name, []])),
});

const isRoot = (root) =>
  root?.version >= 1 &&
  Number.isInteger(root.revision) &&
  COLLECTIONS.every((name) => Array.isArray(root.pages?.[name]));

const asRefusal = (error) =>
  new Refusal(
    /quota|full|space/i.test(`${error?.name} ${error?.message}`)
      ? "storeFull"
      : "saveFailed",
  );

export const createDisk = (store, version) => {
  // The latest root, while every stored page is known to be listed in it.
  let tidyRoot = null;

  const storedIds = async () =>
    (await store.getAllKeys())
      .filter((key) => key.startsWith(PAGE_PREFIX))
      .map((key) => Number(key.slice(PAGE_PREFIX.length)))
      .filter(Number.isInteger);

  const writeRoot = (root) =>
    store.setItem(ROOT_KEY, JSON.stringify(root).padEnd(MIN_ROOT_CHARS));

  // A page that fails to go stays unlisted, and a later commit removes it.
  const removePages = async (ids) =>
    !ids.length || store.multiRemove(ids.map(pageKey)).then(() => true, ignore);

  const unlisted = (ids, root) => {
    const listed = new Set(listedIds(root));
    return ids.filter((id) => !listed.has(id));
  };

  // After a rejected write, iOS serves the rejected root from its cache while the
  // file holds the old one. Only a root written again makes it safe to remove pages.
  const settleOn = (root, strayIds) =>
    writeRoot(root).then(() => removePages(strayIds), ignore);

  const writeChange = async (old, next, pages) => {
    const ids = pages.map(({ id }) => id);
    try {
      if (pages.length)
        await store.multiSet(
          pages.map(({ id, records }) => [
            pageKey(id),
            JSON.stringify(records),
          ]),
        );
    } catch (error) {
      await removePages(ids);
      throw error;
    }
    try {
      await writeRoot(next);
    } catch (error) {
      if (old) await settleOn(old, ids);
      throw error;
    }
  };

  return {
    /** Rejects unless the root is known: a failed read is never "no data". */
    async readRoot() {
      const text = await store.getItem(ROOT_KEY);
      if (text === null && !(await storedIds()).length)
        return emptyRoot(version);
      const root = JSON.parse(text);
      if (root?.version > version) throw new Refusal("storeNewer");
      if (!isRoot(root)) throw new Refusal("storeUnreadable");
      return root;
    },

    /** The pages' texts by id. One bad page fails a whole multi-get, so the rest are then read singly. */
    async readPages(ids, onFailure) {
      if (!ids.length) return new Map();
      const keys = ids.map(pageKey);
      const pairs = await store.multiGet(keys).catch(() => {
        onFailure();
        return Promise.all(
          keys.map(async (key) => [
            key,
            await store.getItem(key).catch(ignore),
          ]),
        );
      });
      return new Map(pairs.map(([, text], index) => [ids[index], text]));
    },

    /**
     * Saves the given collections' pages ({ name: pages }), numbering the new ones,
     * and returns the new root. `old` is null when the stored root is unreadable.
     */
    async commit(old, collections) {
      try {
        const isTidy = old !== null && old === tidyRoot;
        tidyRoot = null;
        const before = isTidy ? listedIds(old) : await storedIds();
        const strayIds = old && !isTidy ? unlisted(before, old) : [];
        // Pages with no root would read as a damaged store, so a new store's root goes first.
        if (old?.revision === 0) await writeRoot(old);
        if (strayIds.length) await settleOn(old, strayIds);

        let revision =
          before.reduce(
            (highest, id) => Math.max(highest, id),
            old?.revision ?? 0,
          ) + 1;
        const fresh = Object.values(collections)
          .flat()
          .filter((page) => !page.id);
        for (const page of fresh) page.id = ++revision;
        const next = { version, revision, pages: { ...old?.pages } };
        for (const [name, pages] of Object.entries(collections))
          next.pages[name] = pages.map(({ id }) => id);

        await writeChange(old, next, fresh);
        if (await removePages(unlisted(before, next))) tidyRoot = next;
        return next;
      } catch (error) {
        throw asRefusal(error);
      }
    },
  };
};
