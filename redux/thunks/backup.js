// `words.recoveredTitle` is the translated name of a goal that stands in for a lost one.
import { MAX_BACKUP_BYTES, MAX_BACKUP_MB } from "../../constants/limits";
import { restorableRecords } from "../../rules/integrity";
import { Refusal, refusalOf } from "../../rules/refusal";
import { RECORD_LISTS } from "../../rules/shapes";
import { backupName, readBackup, writeBackup } from "../../storage/backupFile";
import { selectWeekStart } from "../selectors/basics";
import { busyChanged, viewReset } from "../slices/view";
import { readToday } from "./perform";
import { changeSettings } from "./settings";

/** Long enough for the indicator to be drawn before the work holds the thread. */
const PAINT_MS = 40;

const whileBusy = async (dispatch, work) => {
  dispatch(busyChanged(true));
  try {
    await new Promise((resolve) => setTimeout(resolve, PAINT_MS));
    return await work();
  } finally {
    dispatch(busyChanged(false));
  }
};

const contextOf =
  ({ recoveredTitle }) =>
  (dispatch, _getState, { clock, newId }) => ({
    title: recoveredTitle,
    today: dispatch(readToday()),
    now: clock.now(),
    newId,
  });

/** `confirmPartial` is asked, with what can be read, if anything cannot. */
export const backUp =
  (words, confirmPartial) =>
  async (dispatch, getState, { repository, files, log }) => {
    if (getState().view.isBusy) return undefined;
    const context = dispatch(contextOf(words));
    const stored = await whileBusy(dispatch, repository.listAll);
    const { fault, unreadable } = getState().records;
    const isEmpty = [...RECORD_LISTS, "unreadable"].every(
      (list) => !stored[list].length,
    );
    if (fault && isEmpty) throw new Refusal(fault);
    if (stored.damaged.length && !(await confirmPartial(stored)))
      return undefined;

    const changed = { lastBackupAt: context.now };
    const size = await whileBusy(dispatch, () => {
      const settings = {
        ...stored.settings,
        ...changed,
        weekStart: selectWeekStart(getState()),
      };
      const records = { ...restorableRecords(stored, context), settings };
      return files
        .share(backupName(context.today), writeBackup(records, context.now))
        .catch((error) => Promise.reject(refusalOf(error, "backupFailed")));
    });
    if (size > MAX_BACKUP_BYTES)
      throw new Refusal("backupOverLimit", { max: MAX_BACKUP_MB });
    // The file matters more than these: a store that takes no writes still gets its backup.
    await repository.batch(() => ({ remove: { unreadable } })).catch(log);
    await dispatch(changeSettings(changed)).catch(log);
    return { toast: { message: "backup.done" } };
  };

/** Resolves with { records, exportedAt, stored } or { problem }, or with neither when the user cancels. */
export const pickBackup =
  () =>
  async (dispatch, _getState, { files, repository, newId, log }) => {
    let file;
    try {
      file = await files.pick();
      if (!file) return {};
      if (file.size > MAX_BACKUP_BYTES)
        throw new Refusal("backupTooLarge", { max: MAX_BACKUP_MB });
      return await whileBusy(dispatch, async () => ({
        ...readBackup(await file.bytes(), newId),
        stored: await repository.listAll(),
      }));
    } catch (error) {
      const problem = refusalOf(error, "backupUnreadable");
      if (problem.cause) log(problem.cause);
      return { problem };
    } finally {
      file?.release();
    }
  };

const replacing =
  (work) =>
  async (dispatch, _getState, { repository }) => {
    const replaced = await whileBusy(dispatch, () => work(repository));
    dispatch(viewReset());
    return replaced;
  };

/** The file is itself the latest backup of what it holds. */
const dataOf = ({ records, exportedAt }) => ({
  ...records,
  settings: {
    ...records.settings,
    lastBackupAt: exportedAt ?? records.settings.lastBackupAt,
  },
});

export const replaceAllData = (backup, words) => async (dispatch) => {
  const replaceWith = (data) => replacing((it) => it.replaceAll(data));
  const replaced = await dispatch(replaceWith(dataOf(backup)));
  const undo = async () => {
    const context = dispatch(contextOf(words));
    await dispatch(replaceWith(restorableRecords(replaced, context)));
  };
  return { toast: { message: "restore.done", undo } };
};

export const eraseAndRestore = (backup) => async (dispatch) => {
  await dispatch(replacing((it) => it.eraseAndReplace(dataOf(backup))));
  return { toast: { message: "restore.done" } };
};

export const unlock =
  (words) =>
  async (dispatch, _getState, { repository }) => {
    const context = dispatch(contextOf(words));
    await whileBusy(dispatch, () => repository.unlock(context));
    return { toast: { message: "unlock.done" } };
  };
