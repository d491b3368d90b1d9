/** Version 3 keeps a goal's rhythms and pauses in lists, where version 2 had one of each. */
const withRhythmsAndPauses = ({
  daysPerWeek = null,
  setAsideOn = null,
  ...goal
}) => {
  if (daysPerWeek !== null)
    goal.rhythms = [{ from: null, per: "week", times: daysPerWeek }];
  if (setAsideOn !== null) goal.pauses = [{ from: setAsideOn, to: null }];
  return goal;
};

/**
 * The one table of format changes, for the device store and backup files alike. The step under N
 * takes records from version N to N + 1, and has a function for each collection that it changes.
 *
 * The store is never rewritten for an upgrade: every step runs on each record as it is
 * read. So a step must leave a record of a later version as it is.
 */
export const MIGRATIONS = {
  // Version 2 only added optional fields.
  1: {},
  2: { goals: withRhythmsAndPauses },
  // Version 4 only added optional fields, and let pauses of different kinds overlap.
  3: {},
};

export const latestVersion = (table = MIGRATIONS) =>
  1 + Object.keys(table).length;

/**
 * Brings a collection's records from `version` to the latest. An item that is not a record is left
 * for the caller to refuse.
 */
export const migrate = (name, records, table = MIGRATIONS, version = 1) => {
  let migrated = records;
  for (const step of Object.values(table).slice(version - 1)) {
    const upgrade = step[name];
    if (!upgrade) continue;
    migrated = migrated.map((record) =>
      record?.constructor === Object ? upgrade(record) : record,
    );
  }
  return migrated;
};
