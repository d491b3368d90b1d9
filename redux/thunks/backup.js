// Backup, Restore and Unlock. `words.recoveredTitle` is the translated title of a goal that takes
// the place of a lost one. `stillHolds` is the test of the question that led here (see rules/undo.js).
import { draftsToBackUp } from "../../rules/backupDrafts";
import { withUnstoredDrafts } from "../../rules/drafts";
import { hasRecords, restorableRecords } from "../../rules/integrity";
import { Refusal, refusalOf } from "../../rules/refusal";
import { RECORD_LISTS } from "../../rules/shapes";
import { whileUnchanged } from "../../rules/undo";
import { backupName, readBackup, writeBackup } from "../../storage/backupFile";
import { selectWeekStart } from "../selectors/basics";
import { selectUnstoredDrafts } from "../selectors/diary";
import {
  restoreMade,
  restoreUndone,
  selectLastRestore,
} from "../slices/restores";
import { busyChanged, viewReset } from "../slices/view";
import { restoreDrafts } from "./diary";
import { perform, readToday } from "./perform";
import { withSettings } from "./settings";

/** This wait lets the busy indicator be drawn before the work blocks the thread. */
const PAINT_MS = 40;

const MEGABYTE = 1024 * 1024;

const whileBusy = async (dispatch, work) => {
  dispatch(busyChanged(true));
  try {
    await new Promise((resolve) => setTimeout(resolve, PAINT_MS));
    return await work();
  } finally {
    dispatch(busyChanged(false));
  }
};

/** What `missingRecords` in rules/integrity.js needs in order to make new records. */
const recoveryContext =
  (words) =>
  (dispatch, _getState, { clock, newId }) => ({
    title: words.recoveredTitle,
    today: dispatch(readToday()),
    now: clock.now(),
    newId,
  });

const shareBackup =
  (stored, context) =>
  async (_dispatch, getState, { clock, files }) => {
    const settings = {
      ...stored.settings,
      lastBackupAt: context.now,
      weekStart: selectWeekStart(getState()),
    };
    const records = { ...restorableRecords(stored, context), settings };
    const text = writeBackup(records, context.now);
    const name = backupName(context.today, clock.timeOfDay());
    let size;
    try {
      size = await files.share(name, text);
    } catch (error) {
      throw refusalOf(error, "backupFailed");
    }
    if (size > files.maxMegabytes * MEGABYTE)
      throw new Refusal("backupOverLimit", { max: files.maxMegabytes });
  };

/** If a collection is damaged, `confirmPartial` gets what can be read and says whether to go on. */
export const backUp =
  (words, confirmPartial) =>
  async (dispatch, getState, { repository, log }) => {
    if (getState().view.isBusy) return undefined;
    const context = dispatch(recoveryContext(words));
    const lists = await whileBusy(dispatch, repository.listAll);
    const drafts = draftsToBackUp(
      withUnstoredDrafts(lists, selectUnstoredDrafts(getState())),
      lists.goals,
      context.today,
    );
    const stored = { ...lists, drafts };
    const { fault } = getState().records;
    if (fault && !hasRecords(stored) && drafts.length === 0)
      throw new Refusal(fault);
    if (stored.damaged.length > 0 && !(await confirmPartial(stored)))
      return undefined;

    await whileBusy(dispatch, () => dispatch(shareBackup(stored, context)));
    // The backup has succeeded even if the store cannot save its date. `perform` is not used, because
    // it may also change older weekly goals, and "Back up first" must leave Restore's question true.
    await repository
      .batch((records) => withSettings(records, { lastBackupAt: context.now }))
      .catch(log);
    return { toast: { message: "backup.done" } };
  };

/**
 * Lets the user pick a file. Resolves with what `readBackup` gives and the records now
 * `stored`, or with the `problem` for which the file is refused, or with {} if the user cancels.
 */
export const pickBackup =
  () =>
  async (dispatch, _getState, { files, repository, newId, log }) => {
    let file;
    try {
      file = await files.pick();
      if (!file) return {};
      if (file.size > files.maxMegabytes * MEGABYTE)
        throw new Refusal("backupTooLarge", { max: files.maxMegabytes });
      return await whileBusy(dispatch, async () => {
        const backup = readBackup(await file.bytes(), newId);
        return { ...backup, stored: await repository.listAll() };
      });
    } catch (error) {
      const problem = refusalOf(error, "backupUnreadable");
      if (problem.cause) log(problem.cause);
      return { problem };
    } finally {
      file?.release();
    }
  };

/** All that Restore replaces. The date of the last backup is left out, so that backing up first is not a change. */
const replaceableParts = (records) => [
  ...RECORD_LISTS.filter((list) => list !== "checkIns").map(
    (list) => records[list],
  ),
  ...records.checkIns.values(),
  { ...records.settings, lastBackupAt: null },
];

/**
 * A `stillHolds` test that passes while everything that Restore replaces is still as it was in
 * `seen`.
 */
export const whileAllUnchanged = (seen) =>
  whileUnchanged(replaceableParts, seen);

/** Resolves with the records that were replaced. `erasesFirst` is for a store with no room for both sets. */
const replaceStore =
  (data, { erasesFirst, ...options }) =>
  async (dispatch, _getState, { repository }) => {
    const replace = erasesFirst
      ? repository.eraseAndReplace
      : repository.replaceAll;
    const replaced = await whileBusy(dispatch, () => replace(data, options));
    dispatch(viewReset());
    return replaced;
  };

/** Brings back what the last restore replaced. */
export const undoRestore =
  (words, { stillHolds, erasesFirst } = {}) =>
  async (dispatch, getState) => {
    const replaced = selectLastRestore(getState());
    if (!replaced || getState().view.isBusy) return undefined;
    const context = dispatch(recoveryContext(words));
    await dispatch(
      replaceStore(restorableRecords(replaced, context), {
        stillHolds,
        erasesFirst,
        isUndo: true,
      }),
    );
    dispatch(restoreUndone());
    return { toast: { message: "restore.undone" } };
  };

/**
 * Restores a backup. Its drafts are a second change, because they may be drafts that a full store
 * refused, and that must not stop the records from being restored.
 */
export const replaceAllData =
  (
    { records, drafts = [], exportedAt },
    words,
    { stillHolds, erasesFirst } = {},
  ) =>
  async (dispatch) => {
    // The file is itself the latest backup of what it holds.
    const lastBackupAt = exportedAt ?? records.settings.lastBackupAt;
    const data = {
      ...records,
      settings: { ...records.settings, lastBackupAt },
    };
    const replaced = await dispatch(
      replaceStore(data, { stillHolds, erasesFirst }),
    );
    dispatch(restoreMade(replaced));
    return { areDraftsStored: await dispatch(restoreDrafts(drafts)) };
  };

export const unlock =
  (words) =>
  async (dispatch, _getState, { repository }) => {
    const context = dispatch(recoveryContext(words));
    await whileBusy(dispatch, () => repository.unlock(context));
    return { toast: { message: "unlock.done" } };
  };

/**
 * Removes the `unreadable` records that the user was asked about. Until they are removed, every
 * backup carries them.
 */
export const discardDamagedText = (unreadable) =>
  perform(() => ({ remove: { unreadable } }), null, {
    after: () => ({ toast: { message: "damagedText.discarded" } }),
  });
