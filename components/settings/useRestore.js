import { useDispatch, useStore } from "react-redux";
import { selectLastRestore } from "../../redux/slices/restores";
import {
  pickBackup,
  replaceAllData,
  undoRestore,
  whileAllUnchanged,
} from "../../redux/thunks/backup";
import { localDayOf } from "../../rules/days";
import { hasRecords } from "../../rules/integrity";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import { useAction } from "../hooks/useAction";
import { useRecoveryWords } from "../hooks/useRecoveryWords";
import { useDialog, useLocale, useToasts } from "../providers/contexts";
import { useBackup, useEraseQuestion, useRecordCounts } from "./useBackup";

/**
 * Returns a function that replaces all data with the thunk `thunkOf(options)`. If the store has no
 * room for the old and the new data at once, it offers a backup and then asks to erase first.
 */
const useReplace = (thunkOf, onDone) => {
  const ask = useDialog();
  const toasts = useToasts();
  const { t } = useLocale();
  const eraseAndReplace = useAction(
    (options) => thunkOf({ ...options, erasesFirst: true }),
    { onDone },
  );

  const backUpThenErase = useBackup(async (options) => {
    const isConfirmed = await ask(ConfirmDialog, {
      title: t("restore.eraseTitle"),
      body: t("restore.eraseBody"),
      confirm: t("restore.erase"),
      isDestructive: true,
      stillHolds: options.stillHolds,
    });
    if (isConfirmed) eraseAndReplace(options);
  });

  const onFailed = async ({ reason }, options) => {
    if (reason !== "restoreNeedsErase") return;
    toasts.clear();
    const isWanted = await ask(ConfirmDialog, {
      title: t("errors.restoreNeedsErase"),
      body: t("restore.noRoomBody"),
      confirm: t("restore.backUpFirst"),
      stillHolds: options.stillHolds,
    });
    if (isWanted) backUpThenErase(options);
  };

  return useAction(thunkOf, { onDone, onFailed });
};

/** Returns the function that undoes the last restore. It always asks, with the counts on both sides. */
export const useUndoRestore = () => {
  const store = useStore();
  const { t } = useLocale();
  const words = useRecoveryWords();
  const countsOf = useRecordCounts();
  const askToErase = useEraseQuestion();
  const undo = useReplace((options) => undoRestore(words, options));

  return async () => {
    const replaced = selectLastRestore(store.getState());
    if (!replaced) return;
    const { records } = store.getState();
    const stored = {
      ...records,
      checkIns: [...records.checkIns.values()].flat(),
    };
    const stillHolds = whileAllUnchanged(records);
    const isConfirmed = await askToErase({
      title: t("restore.undoTitle"),
      body: [
        t("restore.undoBody", { counts: countsOf(replaced) }),
        t("restore.replaces", { counts: countsOf(stored) }),
      ].join("\n\n"),
      confirm: t("restore.undo"),
      offersBackup: hasRecords(stored),
      stillHolds,
    });
    if (isConfirmed) undo({ stillHolds });
  };
};

/**
 * Returns the function that picks a file and restores it. `onRefused` is called with the reason if
 * the file is not a valid backup.
 */
export const useRestore = (onRefused) => {
  const dispatch = useDispatch();
  const store = useStore();
  const toasts = useToasts();
  const { t, say } = useLocale();
  const words = useRecoveryWords();
  const countsOf = useRecordCounts();
  const askToErase = useEraseQuestion();
  const askToUndo = useUndoRestore();

  const onRestored = ({ areDraftsStored }) => {
    const stillHolds = whileAllUnchanged(store.getState().records);
    toasts.show({ message: "restore.done", undo: askToUndo, stillHolds });
    if (!areDraftsStored) toasts.fail({ reason: "draftUnstored" });
  };
  const replace = useReplace(
    ({ backup, ...options }) => replaceAllData(backup, words, options),
    onRestored,
  );

  return async () => {
    const { problem, stored, ...backup } = await dispatch(pickBackup());
    if (problem) onRefused(problem);
    if (!backup.records) return;

    const stillHolds = whileAllUnchanged(store.getState().records);
    const day = backup.exportedAt && localDayOf(backup.exportedAt);
    const isConfirmed = await askToErase({
      testID: "replace-all",
      title: t("restore.confirmTitle"),
      subject: day && say("restore.made", { day }),
      body: [
        countsOf({ ...backup.records, drafts: backup.drafts }),
        t("restore.replaces", { counts: countsOf(stored) }),
      ].join("\n\n"),
      confirm: t("restore.replace"),
      offersBackup: hasRecords(stored),
      stillHolds,
    });
    if (isConfirmed) replace({ backup, stillHolds });
  };
};
