// The root is { version, revision, pages }, where `pages` has each collection's list of page ids.
// `revision` goes up by one for each commit, and by one more for each new page. That number becomes
// the page's id.
import { Refusal } from "../rules/refusal";
import { COLLECTIONS } from "../rules/shapes";
import { parseOrNull } from "./parsePage";

export const ROOT_KEY = "goal-diary:root";

// The root is padded to a multiple of this length. iOS moves a value of up to 1,024 characters
// from its own file into a manifest, and a crash during that move loses the key.
const PADDED_CHARS = 1100;

export const listedIds = (root) => Object.values(root.pages).flat();

/**
 * This formula must never change. An older release would take a newer root with another checksum
 * for a damaged one.
 */
const checksumOf = ({ version, revision, pages }) => {
  let sum = 0;
  for (const character of JSON.stringify([version, revision, pages]))
    sum = (sum * 31 + character.charCodeAt(0)) % 1_000_000_007;
  return sum;
};

export const rootText = ({ version, revision, pages }) => {
  const root = { version, revision, pages };
  const text = JSON.stringify({ ...root, check: checksumOf(root) });
  return text.padEnd(Math.ceil(text.length / PADDED_CHARS) * PADDED_CHARS);
};

/**
 * Version 1 wrote no checksum. Its root counts as damaged if it lists a page that is missing
 * while it also leaves out a stored one, since one of its ids has then probably changed.
 */
const isValidVersion1 = (root, storedIds) => {
  const hasKnownLists = Object.entries(root.pages).every(
    ([name, ids]) => COLLECTIONS.includes(name) && Array.isArray(ids),
  );
  if (root.version !== 1 || !Number.isInteger(root.revision) || !hasKnownLists)
    return false;
  const listed = listedIds(root);
  const found = storedIds.filter((id) => listed.includes(id));
  return found.length === listed.length || found.length === storedIds.length;
};

/** The root in `text`, or null if that is missing or damaged. */
export const parseRoot = async (text, appVersion, listStoredIds) => {
  const root = parseOrNull(text);
  if (!root?.pages) return null;
  if (root.check === undefined)
    return isValidVersion1(root, await listStoredIds()) ? root : null;
  if (root.check !== checksumOf(root)) return null;
  if (root.version > appVersion) throw new Refusal("storeNewer");
  return root;
};
