// An Undo, an offer or a question is about the records as they were when it appeared. It carries a
// `stillHolds(records)` test. Its toast or dialog closes as soon as that test fails, and `perform`
// refuses to act on it from then on.
import { findCheckIn } from "./checkIns";
import { checkInsOf, ownedBy } from "./goals";
import { indexById } from "./lists";
import { isCompleted } from "./progress";

// A record that another browser tab rewrote is read again as a new object with the same content.
const isSame = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);

/** A `stillHolds` test that passes while `select(records)` gives the same list as it does for `seen`. */
export const whileUnchanged = (select, seen) => {
  const expected = select(seen);
  return (records) => {
    const found = select(records);
    return (
      found.length === expected.length &&
      found.every((item, index) => isSame(item, expected[index]))
    );
  };
};

const findById = (list, id) => list.find((record) => record.id === id);

/** A goal, and every record that would be deleted with it. */
export const goalWithHistory = (records, goalId) => [
  findById(records.goals, goalId),
  ...ownedBy(records.subGoals, goalId),
  ...checkInsOf(records, goalId),
  ...ownedBy(records.achievements, goalId),
];

/** For each of `changed`, the stored record in its place, or undefined. A check-in's place is its goal and day. */
const storedVersions = (records, collection, changed) => {
  if (collection === "checkIns")
    return changed.map(({ goalId, date }) =>
      findCheckIn(records, goalId, date),
    );
  const stored = indexById(records[collection]);
  return changed.map(({ id }) => stored.get(id));
};

/**
 * The change that takes `change` back, given the records `before` it. It puts whole records back,
 * so it works for any field.
 */
export const inverseOf = ({ put = {}, remove = {} }, before) => {
  const inverse = { put: { ...remove }, remove: {} };
  for (const [collection, saved] of Object.entries(put)) {
    const earlier = storedVersions(before, collection, saved);
    inverse.put[collection] = [
      ...(remove[collection] ?? []),
      ...earlier.filter(Boolean),
    ];
    inverse.remove[collection] = saved.filter((_, index) => !earlier[index]);
  }
  return inverse;
};

/**
 * Everything that `change` would overwrite, orphan or rely on. That is the stored version of each
 * record in the change, and the status of that record's goal. For a goal that the change completes
 * or removes, it is also the goal's history, and for a removed goal the entries that link it.
 */
export const affectedBy = ({ put, remove }, records) => {
  const touched = [...Object.entries(put), ...Object.entries(remove)];
  const ownerIds = new Set(
    touched.flatMap(([, changed]) => changed.map(({ goalId }) => goalId)),
  );
  return [
    ...touched.flatMap(([collection, changed]) =>
      storedVersions(records, collection, changed),
    ),
    ...[...ownerIds].map((id) => findById(records.goals, id)?.status),
    ...(put.goals ?? [])
      .filter(isCompleted)
      .flatMap(({ id }) => goalWithHistory(records, id)),
    ...(remove.goals ?? []).flatMap(({ id }) => [
      ...goalWithHistory(records, id),
      ...(records.diary ?? []).filter(({ goalIds }) => goalIds.includes(id)),
    ]),
  ];
};
