import { MAX_BACKUP_BYTES, MAX_BACKUP_MB } from "../../constants/limits";
import { RECORD_LISTS, restorableRecords } from "../../rules/integrity";
import { Refusal, refusalOf } from "../../rules/refusal";
import { backupName, readBackup, writeBackup } from "../../storage/backupFile";
import { viewChanged, viewReset } from "../slices/view";
import { readToday } from "./perform";
import { changeSettings } from "./settings";

/** Long enough for the indicator to be drawn before the work holds the thread. */
const PAINT_MS = 40;

const whileBusy = async (dispatch, work) => {
  dispatch(viewChanged({ isBusy: true }));
  try {
    await new Promise((resolve) => setTimeout(resolve, PAINT_MS));
    return await work();
  } finally {
    dispatch(viewChanged({ isBusy: false }));
  }
};

/**
 * `confirmPartial` is asked, with their names, before unreadable parts are left out.
 * `weekStart` is the one in force, and `recoveredTitle` names goals whose page is lost.
 */
export const backUp =
  (options) =>
  async (dispatch, getState, { repository, files, clock }) => {
    if (getState().view.isBusy) return;
    const { confirmPartial, recoveredTitle, weekStart } = options;
    const [today, now] = [dispatch(readToday()), clock.now()];
    try {
      const stored = await whileBusy(dispatch, repository.listAll);
      const missing = stored.damaged.filter((name) => name !== "local");
      if (missing.length && !RECORD_LISTS.some((list) => stored[list].length)) {
        throw new Refusal(getState().records.fault ?? "storeUnreadable");
      }
      if (missing.length && !(await confirmPartial(missing))) return;

      const size = await whileBusy(dispatch, () => {
        const records = restorableRecords(stored, {
          title: recoveredTitle,
          today,
          now,
        });
        const text = writeBackup(
          { ...records, settings: { ...stored.settings, weekStart } },
          now,
        );
        return files.share(backupName(today), text);
      });
      if (size > MAX_BACKUP_BYTES)
        throw new Refusal("backupOverLimit", { max: MAX_BACKUP_MB });
      // The file matters more than its date: a store that takes no writes still gets its backup.
      await dispatch(changeSettings({ lastBackupAt: now })).catch(() => {});
      return { toast: { message: "backup.done" } };
    } catch (error) {
      throw refusalOf(error, "backupFailed");
    }
  };

/** Resolves with { records } or { problem }, or with neither when the user cancels. */
export const pickBackup =
  () =>
  async (dispatch, _getState, { files, newId }) => {
    try {
      const file = await files.pick();
      if (!file) return {};
      try {
        if (file.size > MAX_BACKUP_BYTES)
          throw new Refusal("backupTooLarge", { max: MAX_BACKUP_MB });
        return {
          records: await whileBusy(dispatch, async () =>
            readBackup(await file.bytes(), newId),
          ),
        };
      } finally {
        file.release();
      }
    } catch (error) {
      return {
        problem: refusalOf(error, "backupUnreadable"),
      };
    }
  };

export const replaceAllData =
  (records) =>
  async (dispatch, _getState, { repository }) => {
    try {
      await whileBusy(dispatch, () => repository.replaceAll(records));
      dispatch(viewReset());
      return { toast: { message: "restore.done" } };
    } catch (error) {
      throw error.reason === "storeFull"
        ? new Refusal("restoreTooLarge")
        : error;
    }
  };
