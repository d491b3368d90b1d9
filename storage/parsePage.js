import { isDay } from "../rules/days";
import { COLLECTIONS, faultyField } from "../rules/shapes";
import { migrate } from "./migrations";

// Inside a JSON string a quote is escaped, so this is found between two records alone.
const BETWEEN_RECORDS = /,(?=\{"\w+":)/;

const parsed = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
};

/** A page's items. Where it does not parse whole, each record does alone, or stays text. */
const itemsOf = (text) => {
  if (!text) return [];
  const whole = parsed(text);
  return Array.isArray(whole)
    ? whole
    : text
        .replace(/^\[|\]$/g, "")
        .split(BETWEEN_RECORDS)
        .map(parsed);
};

// Check-ins are too many to judge in full at each start: Backup does that. One
// that differs from the rest of its page about the goal is the damaged one.
const checkInTest = (items) => {
  const [first, second, third] = items.slice(0, 3).map((item) => item?.goalId);
  const goalId = (first === second ? first : third) ?? first ?? second ?? null;
  return (item) => isDay(item?.date) && item.goalId === goalId;
};

/** The page with the records that fail `isSound` turned into `scraps`, their raw text. Only a damaged page has that field. */
export const sifted = (page, isSound) => {
  if (page.records.length && page.records.every(isSound)) return page;
  const scraps = page.records
    .filter((item) => !isSound(item))
    .map((item) => (typeof item === "string" ? item : JSON.stringify(item)));
  return {
    id: page.id,
    records: page.records.filter(isSound),
    scraps: [...(page.scraps ?? []), ...scraps],
  };
};

/** `text` is null for a page that is missing. */
export const parsePage = (name, id, text, migrations) => {
  const records = migrate(name, itemsOf(text), migrations);
  return sifted(
    { id, records },
    name === "checkIns"
      ? checkInTest(records)
      : (record) => !faultyField(name, record),
  );
};

/**
 * A root's `pages`, worked out from their texts by id: each goes to the collection whose
 * shape its records have. One that fits none, or that a later page replaced, is unreadable.
 */
export const sortPages = (texts, migrations) => {
  const pages = {};
  const seen = new Set();
  for (const [id, text] of [...texts].sort(([a], [b]) => b - a)) {
    const items = itemsOf(text);
    const soundAs = (name) =>
      migrate(name, items, migrations).filter(
        (item) => !faultyField(name, item),
      );
    const name = COLLECTIONS.find((it) => soundAs(it).length) ?? "unreadable";
    const keys = soundAs(name).map((record) => `${name} ${record.id}`);
    const isReplaced = keys.some((key) => seen.has(key));
    for (const key of keys) seen.add(key);
    (pages[isReplaced ? "unreadable" : name] ??= []).unshift(id);
  }
  return pages;
};
