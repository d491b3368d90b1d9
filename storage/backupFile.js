import { checkedRecords, RECORD_LISTS } from "../rules/integrity";
import { Refusal } from "../rules/refusal";
import { latestVersion, migrate } from "./migrations";

const FORMAT = "resolution-backup";

export const backupName = (today) => `${FORMAT}-${today}.json`;

export const writeBackup = (records, exportedAt) => {
  const { theme, language, weekStart, lastBackupAt } = records.settings;
  return JSON.stringify({
    format: FORMAT,
    schemaVersion: latestVersion(),
    exportedAt,
    ...Object.fromEntries(RECORD_LISTS.map((list) => [list, records[list]])),
    settings: { theme, language, weekStart, lastBackupAt },
  });
};

const orRefuse = (reason, attempt) => {
  try {
    return attempt();
  } catch {
    throw new Refusal(reason);
  }
};

/** The records in a file's bytes, or a Refusal that names the cause. */
export const readBackup = (bytes, newId) => {
  const text = orRefuse("backupNotText", () =>
    new TextDecoder("utf-8", { fatal: true }).decode(bytes),
  );
  const file = orRefuse("backupNotJson", () => JSON.parse(text));
  if (file?.format !== FORMAT) throw new Refusal("backupFormat");
  const version = file.schemaVersion;
  if (!Number.isInteger(version) || version < 1)
    throw new Refusal("backupRecord", { where: "schemaVersion" });
  if (version > latestVersion()) throw new Refusal("backupNewer");
  return checkedRecords(migrate(file, version), newId);
};
