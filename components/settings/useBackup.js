import { backUp } from "../../redux/thunks/backup";
import { RECORD_LISTS } from "../../rules/shapes";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import { useAction } from "../hooks/useAction";
import { useDialog, useLocale } from "../providers/contexts";

/** What the thunks of Backup, Restore and Unlock need from the screens, and `countsOf`, which words a set of records. */
export const useBackupWords = () => {
  const { t, listOf } = useLocale();
  const lists = [...new Set(["goals", "diary", ...RECORD_LISTS])];
  return {
    recoveredTitle: t("backup.recoveredGoal"),
    countsOf: (records) =>
      listOf(
        lists.map((list) =>
          t(`counts.${list}`, { count: records[list].length }),
        ),
      ),
  };
};

/** `onMade` hears the arguments of a call that made a file. */
export const useBackup = (onMade) => {
  const ask = useDialog();
  const { t, say } = useLocale();
  const words = useBackupWords();
  const confirmPartial = (stored) =>
    ask(ConfirmDialog, {
      title: t("backup.partialTitle"),
      body: [
        say("backup.partialBody", { parts: stored.damaged }),
        t("backup.holds", { counts: words.countsOf(stored) }),
        t("backup.raw", { total: stored.unreadable.length }),
      ].join("\n\n"),
      confirm: t("backup.partialConfirm"),
    });
  return useAction(() => backUp(words, confirmPartial), {
    onDone: (outcome, ...args) => outcome && onMade?.(...args),
  });
};
