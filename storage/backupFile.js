import { checkedDrafts } from "../rules/backupDrafts";
import { isDateTime } from "../rules/days";
import { checkedRecords } from "../rules/integrity";
import { Refusal, refusalOf } from "../rules/refusal";
import { knownFields, RECORD_LISTS } from "../rules/shapes";
import { objectAt, opensMoreThan } from "./brackets";
import { latestVersion, migrate, MIGRATIONS } from "./migrations";

const FORMAT = "resolution-backup";

// Parsing takes up to 80 bytes for each array or object, so a file of nothing but brackets would
// use up the memory. A full Android store has fewer than two million records.
const MAX_ARRAYS_AND_OBJECTS = 3_000_000;

/** The name has the time, so that one backup never takes the place of another from the same day. */
export const backupName = (today, time) =>
  `${FORMAT}-${today}-${time.replace(/\D/g, "")}.json`;

/** Damaged text goes under `unreadable`, for a person to read. Restore ignores it. */
export const writeBackup = (records, exportedAt, migrations = MIGRATIONS) => {
  const schemaVersion = latestVersion(migrations);
  const file = { format: FORMAT, schemaVersion, exportedAt };
  for (const list of RECORD_LISTS) file[list] = records[list];
  file.drafts = records.drafts ?? [];
  file.settings = knownFields("settings", records.settings);
  if (records.unreadable?.length)
    file.unreadable = records.unreadable.map(({ part, text }) => ({
      part,
      text,
    }));
  return JSON.stringify(file);
};

const decode = (bytes) => {
  try {
    // With `stream`, a file that ends within a character is cut short, and not wrongly encoded.
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes, {
      stream: true,
    });
  } catch (error) {
    throw refusalOf(error, "backupNotText");
  }
};

const isCutShort = (text) => /^\s*\{/.test(text) && objectAt(text, 0) === "";

const parse = (text) => {
  if (text.trim() === "") throw new Refusal("backupEmpty");
  if (opensMoreThan(MAX_ARRAYS_AND_OBJECTS, text))
    throw new Refusal("backupTooMany", { max: MAX_ARRAYS_AND_OBJECTS });
  try {
    return JSON.parse(text);
  } catch (error) {
    throw refusalOf(
      error,
      isCutShort(text) ? "backupCutShort" : "backupNotJson",
    );
  }
};

/**
 * Returns a file's { records, drafts, exportedAt }, or throws a Refusal that names the cause. It
 * takes bytes, because on Android the file library's own text reading silently turns invalid bytes
 * into "�".
 */
export const readBackup = (bytes, newId, migrations = MIGRATIONS) => {
  const file = parse(decode(bytes));
  if (file?.format !== FORMAT) throw new Refusal("backupFormat");
  const version = file.schemaVersion;
  if (!Number.isInteger(version) || version < 1)
    throw new Refusal("backupPart", { where: "schemaVersion" });
  if (version > latestVersion(migrations)) throw new Refusal("backupNewer");

  const [settings] = migrate("settings", [file.settings], migrations, version);
  const data = { settings };
  for (const list of RECORD_LISTS) {
    if (!Array.isArray(file[list]))
      throw new Refusal("backupPart", { where: list });
    data[list] = migrate(list, file[list], migrations, version);
  }
  const records = checkedRecords(data, newId);
  const drafts = file.drafts ?? [];
  if (!Array.isArray(drafts))
    throw new Refusal("backupPart", { where: "drafts" });
  return {
    records,
    drafts: checkedDrafts(drafts, records.goals),
    exportedAt: isDateTime(file.exportedAt) ? file.exportedAt : null,
  };
};
