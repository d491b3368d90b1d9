// A collection in memory is a Map of shelves. A shelf holds one group's pages
// and their records; a page is { id, records }, and gets its id when it is written.
import { groupBy, indexById } from "../rules/lists";
import { Refusal } from "../rules/refusal";

const PAGE_CHARS = 32_000;

// Android stores a value over 2 MiB and then cannot read it. A character takes up to 3 bytes.
const MAX_RECORD_CHARS = 600_000;

/** A goal's check-ins have pages of their own, so deleting the goal rewrites none of them. */
const groupOf = (name, record) => (name === "checkIns" ? record.goalId : "");

const shelfOf = (pages) => ({
  pages,
  records: [].concat(...pages.map(({ records }) => records)),
});

export const shelve = (name, pages) => {
  const groups = groupBy(pages, ({ records }) => groupOf(name, records[0]));
  return new Map(
    [...groups].map(([group, grouped]) => [group, shelfOf(grouped)]),
  );
};

export const pagesOf = (shelves) =>
  [...shelves.values()].flatMap(({ pages }) => pages);

export const recordsOf = (shelves) => shelfOf(pagesOf(shelves)).records;

const cut = (records) => {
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

const editPages = (pages, put, remove) => {
  const [unplaced, removed] = [indexById(put), indexById(remove)];
  const edited = pages.map((page, index) => {
    const isTouched = page.records.some(
      ({ id }) => unplaced.has(id) || removed.has(id),
    );
    if (!isTouched && (index < pages.length - 1 || !unplaced.size)) return page;
    const records = page.records
      .filter(({ id }) => !removed.has(id))
      .map((record) => {
        const replacement = unplaced.get(record.id);
        unplaced.delete(record.id);
        return replacement ?? record;
      });
    return { records };
  });
  if (unplaced.size)
    edited.push({
      records: [...(edited.pop()?.records ?? []), ...unplaced.values()],
    });
  return edited.flatMap((page) => (page.id ? page : cut(page.records)));
};

/** The collection after a change. Untouched shelves and pages stay the same objects. */
export const editShelves = (name, shelves, put = [], remove = []) => {
  const [puts, removals] = [put, remove].map((records) =>
    groupBy(records, (record) => groupOf(name, record)),
  );
  const edited = new Map(shelves);
  for (const group of new Set([...puts.keys(), ...removals.keys()])) {
    const pages = editPages(
      shelves.get(group)?.pages ?? [],
      puts.get(group) ?? [],
      removals.get(group) ?? [],
    );
    if (pages.length) edited.set(group, shelfOf(pages));
    else edited.delete(group);
  }
  return edited;
};

/** A whole collection as new pages. */
export const shelvesOf = (name, records) =>
  editShelves(name, new Map(), records);
