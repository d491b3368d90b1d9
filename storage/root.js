// The root lists each collection's pages: { version, revision, pages }. `revision`
// counts commits and pages together. It only grows, so no page id returns.
import { Refusal } from "../rules/refusal";
import { COLLECTIONS } from "../rules/shapes";

export const ROOT_KEY = "goal-diary:root";

// iOS moves a value of up to 1,024 characters into its manifest, and a crash during
// that move loses the key. Whole steps also keep a delete's root from needing more room.
const ROOT_STEP = 1100;

export const listedIds = (root) => Object.values(root.pages).flat();

/** Every later version must compute this the same way, to be told from a damaged root. */
const checkOf = ({ version, revision, pages }) =>
  [...JSON.stringify([version, revision, pages])].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 1_000_000_007,
    0,
  );

export const rootText = ({ version, revision, pages }) => {
  const root = { version, revision, pages };
  const text = JSON.stringify({ ...root, check: checkOf(root) });
  return text.padEnd(Math.ceil(text.length / ROOT_STEP) * ROOT_STEP);
};

/** The first release wrote no check. Its root is believed unless it seems to miss a stored page by a wrong name or number. */
const isPlausible = (root, storedIds) => {
  const [ids, stored] = [listedIds(root), new Set(storedIds)];
  const found = new Set(ids.filter((id) => stored.has(id)));
  return (
    root.version === 1 &&
    Number.isInteger(root.revision) &&
    Object.entries(root.pages).every(
      ([name, list]) => COLLECTIONS.includes(name) && Array.isArray(list),
    ) &&
    (found.size === ids.length || found.size === stored.size)
  );
};

/** The root in `text`, or null if that is missing or damaged. */
export const parseRoot = async (text, version, listStoredIds) => {
  let root;
  try {
    root = JSON.parse(text);
  } catch {
    return null;
  }
  if (!root?.pages) return null;
  if (root.check === undefined)
    return isPlausible(root, await listStoredIds()) ? root : null;
  if (root.check !== checkOf(root)) return null;
  if (root.version > version) throw new Refusal("storeNewer");
  return root;
};
