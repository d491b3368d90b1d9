// Records that are each valid can still clash, as two check-ins of one goal on one day do. Backup
// would find their collection damaged, so the repository refuses the change that would store them.
import { invalidRecords } from "../rules/integrity";
import { Refusal } from "../rules/refusal";
import { checkInPagesByGoal, recordsOf } from "./pages";

const valuesOf = (field, records = []) =>
  new Set(records.map((record) => record[field]));

/**
 * A check-in can take the id of another goal's only when a new goal is handed check-ins, as by
 * "Start again". Any other change needs only its own goals' pages, however many years are stored.
 */
const checkInPagesNear = (put, pages) => {
  if (put.goals?.length > 0) return pages;
  const byGoal = checkInPagesByGoal(pages);
  const goalIds = [...valuesOf("goalId", put.checkIns)];
  return goalIds.flatMap((goalId) => byGoal.get(goalId) ?? []);
};

/**
 * The records that those in `put` could clash with. Testing every record would be too slow for a
 * tap. `pagesOf(name)` gives a collection's pages.
 */
const recordsNear = (put, pagesOf) => {
  const recordsIn = (name) => recordsOf(pagesOf(name));
  const withSameIdOrDay = (changed, pages) => {
    const ids = valuesOf("id", changed);
    const days = valuesOf("date", changed);
    return recordsOf(pages).filter(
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
    checkIns: put.checkIns
      ? withSameIdOrDay(
          put.checkIns,
          checkInPagesNear(put, pagesOf("checkIns")),
        )
      : [],
    achievements: recordsIn("achievements").filter(({ goalId }) =>
      goalIds.has(goalId),
    ),
    diary: put.diary ? withSameIdOrDay(put.diary, pagesOf("diary")) : [],
  };
};

/** Refuses a change that makes a record invalid. A record that was invalid before stops no change. */
export const refuseClashes = (put, pagesBefore, pagesAfter) => {
  const invalid = invalidRecords(recordsNear(put, pagesAfter));
  if (invalid.size === 0) return;
  const invalidBefore = invalidRecords(recordsNear(put, pagesBefore));
  const clashing = [...invalid].find((record) => !invalidBefore.has(record));
  if (!clashing) return;
  const cause = new Error(`The record ${clashing.id} clashes with another.`);
  throw new Refusal("changedSince", {}, cause);
};
