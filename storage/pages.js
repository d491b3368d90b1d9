// A page is { id, records }: as many of a collection's records as go under one key. A stored
// page never changes. An edit makes a new page, which has no id until it is saved.
import { groupBy, indexById } from "../rules/lists";
import { Refusal } from "../rules/refusal";

export const PAGE_CHARS = 32_000;

// Android stores a value over 2 MiB and then cannot read it. A character takes up to 3 bytes.
const MAX_RECORD_CHARS = 600_000;

export const isNewPage = (page) => page.id === undefined;

export const textOf = (page) => JSON.stringify(page.records);

/** How many characters the pages take in the store. */
export const sizeOf = (pages) =>
  pages.reduce((sum, page) => sum + textOf(page).length, 0);

export const recordsOf = (pages) =>
  [].concat(...pages.map((page) => page.records));

/** Each goal's check-ins have pages of their own, so deleting the goal rewrites none of them. */
export const checkInPagesByGoal = (pages) =>
  groupBy(
    pages.filter((page) => page.records.length > 0),
    (page) => page.records[0].goalId,
  );

const cutIntoPages = (records) => {
  const pages = [];
  let room = 0;
  for (const record of records) {
    const size = JSON.stringify(record).length + 1;
    if (size > MAX_RECORD_CHARS) throw new Refusal("recordTooLarge");
    if (size > room) {
      pages.push({ records: [] });
      room = PAGE_CHARS;
    }
    pages[pages.length - 1].records.push(record);
    room -= size;
  }
  return pages;
};

/** A record that is already stored changes on its own page. New records join the last page. */
const withChanges = (pages, put = [], remove = []) => {
  const unplaced = indexById(put);
  const removed = indexById(remove);
  const isChanged = ({ id }) => unplaced.has(id) || removed.has(id);

  const edited = pages.map((page) => {
    if (!page.records.some(isChanged)) return page;
    const records = [];
    for (const record of page.records) {
      if (removed.has(record.id)) continue;
      records.push(unplaced.get(record.id) ?? record);
      unplaced.delete(record.id);
    }
    return { records };
  });

  if (unplaced.size > 0) {
    const lastPage = edited.pop() ?? { records: [] };
    edited.push({ records: [...lastPage.records, ...unplaced.values()] });
  }
  return edited.flatMap((page) =>
    isNewPage(page) ? cutIntoPages(page.records) : [page],
  );
};

/** A collection's pages after a change. Pages that the change does not touch stay the same objects. */
export const editPages = (name, pages, put = [], remove = []) => {
  if (name !== "checkIns") return withChanges(pages, put, remove);

  const byGoal = checkInPagesByGoal(pages);
  const puts = groupBy(put, (checkIn) => checkIn.goalId);
  const removals = groupBy(remove, (checkIn) => checkIn.goalId);
  for (const id of new Set([...puts.keys(), ...removals.keys()])) {
    const ownPages = byGoal.get(id) ?? [];
    byGoal.set(id, withChanges(ownPages, puts.get(id), removals.get(id)));
  }
  return [...byGoal.values()].flat();
};
