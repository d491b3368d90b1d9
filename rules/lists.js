/** Hermes has neither `Map.groupBy` nor `toSorted`. */
export const groupBy = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
};

export const indexById = (records) =>
  new Map(records.map((record) => [record.id, record]));

/** The highest of `numbers`, or 0 if there are none. */
export const highest = (numbers) => numbers.reduce((a, b) => Math.max(a, b), 0);

export const sumOf = (items, numberOf) =>
  items.reduce((sum, item) => sum + numberOf(item), 0);

export const descending = (a, b) => {
  if (a < b) return 1;
  if (a > b) return -1;
  return 0;
};

export const newestFirst = (records) =>
  [...records].sort((a, b) => descending(a.date, b.date));

export const inOrder = (records) =>
  [...records].sort((a, b) => a.order - b.order || descending(b.id, a.id));

export const nextOrder = (records) =>
  records.reduce((next, record) => Math.max(next, record.order + 1), 0);

export const moved = (items, from, to) => {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
};

/** The records whose `order` changes when `id` takes the place of `targetId`. */
export const reordered = (records, id, targetId) => {
  const sorted = inOrder(records);
  const [from, to] = [id, targetId].map((wanted) =>
    sorted.findIndex((record) => record.id === wanted),
  );
  if (from < 0 || to < 0) return [];
  return moved(sorted, from, to).flatMap((record, order) =>
    record.order === order ? [] : [{ ...record, order }],
  );
};
