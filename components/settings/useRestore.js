import { useDispatch } from "react-redux";
import {
  eraseAndRestore,
  pickBackup,
  replaceAllData,
} from "../../redux/thunks/backup";
import { localDayOf } from "../../rules/days";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import { useAction } from "../hooks/useAction";
import { useDialog, useLocale, useToasts } from "../providers/contexts";
import { useBackup, useBackupWords } from "./useBackup";

/** With no room for old and new at once: a backup of the old, then a question of its own. */
const useErase = () => {
  const ask = useDialog();
  const toasts = useToasts();
  const { t } = useLocale();
  const erase = useAction(eraseAndRestore);
  const backUpFirst = useBackup(async (backup) => {
    const isConfirmed = await ask(ConfirmDialog, {
      title: t("restore.eraseTitle"),
      body: t("restore.eraseBody"),
      confirm: t("restore.erase"),
      isDestructive: true,
    });
    if (isConfirmed) erase(backup);
  });
  return async (backup) => {
    toasts.clear();
    const isWanted = await ask(ConfirmDialog, {
      title: t("errors.restoreNeedsErase"),
      body: t("restore.noRoomBody"),
      confirm: t("restore.backUpFirst"),
    });
    if (isWanted) backUpFirst(backup);
  };
};

/** Resolves with why the picked file was refused, if it was. */
export const useRestore = () => {
  const dispatch = useDispatch();
  const ask = useDialog();
  const { t, say } = useLocale();
  const words = useBackupWords();
  const offerToErase = useErase();
  const replace = useAction((backup) => replaceAllData(backup, words), {
    onFailed: ({ reason }, backup) =>
      reason === "restoreNeedsErase" && offerToErase(backup),
  });

  return async () => {
    const { problem, stored, ...backup } = await dispatch(pickBackup());
    if (!backup.records) return problem;
    const day = backup.exportedAt && localDayOf(backup.exportedAt);
    const isConfirmed = await ask(ConfirmDialog, {
      testID: "replace-all",
      title: t("restore.confirmTitle"),
      subject: day && say("restore.made", { day }),
      body: [
        words.countsOf(backup.records),
        t("restore.replaces", { counts: words.countsOf(stored) }),
      ].join("\n\n"),
      confirm: t("restore.replace"),
      isDestructive: true,
    });
    if (isConfirmed) replace(backup);
    return undefined;
  };
};
