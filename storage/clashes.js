// Records that are each valid can still clash, as two check-ins of one goal on one day do. Backup
// would find their collection damaged, so the repository refuses the change that would store them.
import { invalidRecords } from "../rules/integrity";
import { Refusal } from "../rules/refusal";

const valuesOf = (field, records = []) =>
  new Set(records.map((record) => record[field]));

/**
 * The records that those in `put` could clash with. Testing every record would be too slow for a
 * tap. `recordsIn(name)` gives a collection's records.
 */
const recordsNear = (put, recordsIn) => {
  const withSameIdOrDay = (name) => {
    if (!put[name]) return [];
    const ids = valuesOf("id", put[name]);
    const days = valuesOf("date", put[name]);
    return recordsIn(name).filter(
      ({ id, date }) => ids.has(id) || days.has(date),
    );
  };
  const goalIds = new Set([
    ...valuesOf("id", put.goals),
    ...valuesOf("goalId", put.achievements),
  ]);
  return {
    goals: recordsIn("goals").filter(({ id }) => goalIds.has(id)),
    subGoals: [],
    checkIns: withSameIdOrDay("checkIns"),
    achievements: recordsIn("achievements").filter(({ goalId }) =>
      goalIds.has(goalId),
    ),
    diary: withSameIdOrDay("diary"),
  };
};

/** Refuses a change that makes a record invalid. A record that was invalid before stops no change. */
export const refuseClashes = (put, recordsBefore, recordsAfter) => {
  const invalid = invalidRecords(recordsNear(put, recordsAfter));
  if (invalid.size === 0) return;
  const invalidBefore = invalidRecords(recordsNear(put, recordsBefore));
  const clashing = [...invalid].find((record) => !invalidBefore.has(record));
  if (!clashing) return;
  const cause = new Error(`The record ${clashing.id} clashes with another.`);
  throw new Refusal("changedSince", {}, cause);
};
