// Turns a page's stored text into records. A page that is missing, cut short or holds an invalid
// record is damaged. Such a page keeps its valid records, and has the raw text of the rest in
// `damagedTexts`.
import { isDay } from "../rules/days";
import { COLLECTIONS, faultyField } from "../rules/shapes";
import { objectAt } from "./brackets";
import { migrate } from "./migrations";

export const isDamaged = (page) => page.damagedTexts !== undefined;

export const parseOrNull = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

/** Finds the whole records in text that is not valid JSON. An object with no id, such as a goal's pause, is not a record. */
const salvage = (text) => {
  const records = [];
  const gaps = [];
  let position = 0;
  // A quote inside a JSON string is escaped, so this never matches what a user typed.
  for (const { index } of text.matchAll(/\{"\w+":/g)) {
    if (index < position) continue;
    const objectText = objectAt(text, index);
    const record = parseOrNull(objectText);
    if (!record?.id) continue;
    gaps.push(text.slice(position, index));
    records.push(record);
    position = index + objectText.length;
  }
  gaps.push(text.slice(position));

  const damagedTexts = gaps
    .map((gap) => gap.replace(/^[[,]|[\],]$/g, ""))
    .filter((gap) => gap !== "");
  return { records, damagedTexts };
};

/** The app never stores an empty page, so an empty one is damaged too. */
const parseText = (text) => {
  const records = parseOrNull(text);
  if (Array.isArray(records) && records.length > 0) return { records };
  return salvage(text ?? "");
};

/** The goal that a page of check-ins belongs to. If the first two check-ins disagree, the third decides. */
const goalIdOf = ([first, second, third]) => {
  const agreed = first?.goalId === second?.goalId ? first : third;
  return agreed?.goalId ?? first?.goalId ?? second?.goalId ?? null;
};

/** There are too many check-ins to test every field at each start. Backup tests the other fields. */
const validityTest = (name, records) => {
  if (name !== "checkIns") return (record) => !faultyField(name, record);
  const goalId = goalIdOf(records);
  return (checkIn) => checkIn?.goalId === goalId && isDay(checkIn.date);
};

/** The page with only the records that pass `isValid`. If any fails, the page becomes a damaged one. */
export const keepValid = (page, isValid) => {
  if (page.records.every(isValid)) return page;
  const invalidTexts = page.records
    .filter((record) => !isValid(record))
    .map((record) => JSON.stringify(record));
  return {
    id: page.id,
    records: page.records.filter(isValid),
    damagedTexts: [...(page.damagedTexts ?? []), ...invalidTexts],
  };
};

/** `text` is null for a page that is missing. */
export const parsePage = (name, id, text, migrations) => {
  const parsed = parseText(text);
  const records = migrate(name, parsed.records, migrations);
  return keepValid({ ...parsed, id, records }, validityTest(name, records));
};

/** The first collection that any of `records` is valid in, and the records that are valid in it. */
const findCollection = (records, migrations) => {
  for (const name of COLLECTIONS) {
    const valid = migrate(name, records, migrations).filter(
      (record) => !faultyField(name, record),
    );
    if (valid.length > 0) return { name, valid };
  }
  return { name: "unreadable", valid: [] };
};

/**
 * Works out a lost root's lists of page ids from `texts`, a Map of every stored page by id.
 * A page is listed under `unreadable` if it fits no collection, or if a newer page replaced it.
 */
export const sortIntoCollections = (texts, migrations) => {
  const pageIds = {};
  const seen = new Set();
  const newestFirst = [...texts.keys()].sort((a, b) => b - a);
  for (const id of newestFirst) {
    const { records } = parseText(texts.get(id));
    const { name, valid } = findCollection(records, migrations);
    const recordKeys = valid.map((record) => `${name} ${record.id}`);
    const wasReplaced = recordKeys.some((key) => seen.has(key));
    for (const key of recordKeys) seen.add(key);

    const listName = wasReplaced ? "unreadable" : name;
    pageIds[listName] ??= [];
    pageIds[listName].unshift(id);
  }
  return pageIds;
};
