import { isDateTime } from "../rules/days";
import { checkedRecords } from "../rules/integrity";
import { Refusal, refusalOf } from "../rules/refusal";
import { knownFields, RECORD_LISTS } from "../rules/shapes";
import { latestVersion, migrate, MIGRATIONS } from "./migrations";

const FORMAT = "resolution-backup";

export const backupName = (today) => `${FORMAT}-${today}.json`;

/** Text that could not be read goes under `unreadable`, which Restore passes over. */
export const writeBackup = (records, exportedAt, table = MIGRATIONS) =>
  JSON.stringify({
    format: FORMAT,
    schemaVersion: latestVersion(table),
    exportedAt,
    ...Object.fromEntries(RECORD_LISTS.map((list) => [list, records[list]])),
    settings: knownFields("settings", records.settings),
    unreadable: records.unreadable?.length
      ? records.unreadable.map(({ part, text }) => ({ part, text }))
      : undefined,
  });

const orRefuse = (reason, attempt) => {
  try {
    return attempt();
  } catch (error) {
    throw refusalOf(error, reason);
  }
};

/**
 * A file's { records, exportedAt }, or a Refusal that names the cause. It takes bytes,
 * since the file library's own text reading lets Android turn bad ones into "�" unseen.
 */
export const readBackup = (bytes, newId, table = MIGRATIONS) => {
  const text = orRefuse("backupNotText", () =>
    new TextDecoder("utf-8", { fatal: true }).decode(bytes),
  );
  const file = orRefuse("backupNotJson", () => JSON.parse(text));
  if (file?.format !== FORMAT) throw new Refusal("backupFormat");
  const version = file.schemaVersion;
  if (!Number.isInteger(version) || version < 1)
    throw new Refusal("backupRecord", { where: "schemaVersion" });
  if (version > latestVersion(table)) throw new Refusal("backupNewer");

  const data = {
    settings: migrate("settings", [file.settings], table, version)[0],
  };
  for (const list of RECORD_LISTS)
    if (Array.isArray(file[list]))
      data[list] = migrate(list, file[list], table, version);
  return {
    records: checkedRecords(data, newId),
    exportedAt: isDateTime(file.exportedAt) ? file.exportedAt : null,
  };
};
