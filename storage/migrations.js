/**
 * The one table of format changes, for the device store and backup files alike.
 * The step under N takes a version N set of records ({ goals, subGoals, checkIns,
 * achievements, diary, settings }) and returns it as version N + 1. 1 is the first.
 */
export const MIGRATIONS = {};

export const latestVersion = (table = MIGRATIONS) =>
  1 + Object.keys(table).length;

export const migrate = (data, version, table = MIGRATIONS) =>
  version < latestVersion(table)
    ? migrate(table[version](data), version + 1, table)
    : data;
