/**
 * The one table of format changes, for the device store and backup files alike. The step
 * under N is { collection: (record) => record }, from version N to N + 1. 1 is the first.
 *
 * The store is never rewritten for an upgrade: every step runs on each record as it is
 * read. So a step must leave a record of a later version as it is.
 */
export const MIGRATIONS = {
  1: { goals: (goal) => ({ daysPerWeek: null, setAsideOn: null, ...goal }) },
};

export const latestVersion = (table = MIGRATIONS) =>
  1 + Object.keys(table).length;

/** A collection's records as they are today. What is no record at all stays, to be refused. */
export const migrate = (name, records, table = MIGRATIONS, version = 1) =>
  Object.values(table)
    .slice(version - 1)
    .reduce(
      (older, { [name]: step }) =>
        step
          ? older.map((record) =>
              record?.constructor === Object ? step(record) : record,
            )
          : older,
      records,
    );
