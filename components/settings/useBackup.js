import { backUp } from "../../redux/thunks/backup";
import { RECORD_LISTS } from "../../rules/shapes";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import { useAction } from "../hooks/useAction";
import { useRecoveryWords } from "../hooks/useRecoveryWords";
import { useDialog, useLocale } from "../providers/contexts";

// Goals and entries come first, as in "12 goals, 40 entries…".
const COUNTED_LISTS = [...new Set(["goals", "diary", ...RECORD_LISTS])];

/** Returns a function that says how many records of each kind a set of records has. */
export const useRecordCounts = () => {
  const { t, listOf } = useLocale();
  return (records) => {
    const lists = [...COUNTED_LISTS];
    if (records.drafts?.length) lists.push("drafts");
    return listOf(
      lists.map((list) => t(`counts.${list}`, { count: records[list].length })),
    );
  };
};

/**
 * Returns the function that makes a backup. Once the file is made, `onMade` is called with the same
 * arguments as that function.
 */
export const useBackup = (onMade) => {
  const ask = useDialog();
  const { t, say } = useLocale();
  const words = useRecoveryWords();
  const countsOf = useRecordCounts();

  const confirmPartial = (stored) =>
    ask(ConfirmDialog, {
      title: t("backup.partialTitle"),
      body: [
        say("backup.partialBody", { parts: stored.damaged }),
        t("backup.holds", { counts: countsOf(stored) }),
        t("backup.raw", { total: stored.unreadable.length }),
      ].join("\n\n"),
      confirm: t("backup.partialConfirm"),
    });

  return useAction(() => backUp(words, confirmPartial), {
    onDone: (outcome, ...args) => {
      if (outcome) onMade?.(...args);
    },
  });
};

/**
 * Returns a function that asks before erasing data, and resolves with whether the user
 * confirmed. A question that `offersBackup` is asked again after "Back up first".
 */
export const useEraseQuestion = () => {
  const ask = useDialog();
  const { t } = useLocale();
  const makeBackup = useBackup();
  const thirdChoice = {
    testID: "back-up-first",
    label: t("restore.backUpFirst"),
    answer: "backUp",
  };
  return async ({ offersBackup = true, ...question }) => {
    const dialog = { ...question, isDestructive: true };
    if (offersBackup) dialog.thirdChoice = thirdChoice;
    let answer = await ask(ConfirmDialog, dialog);
    while (answer === "backUp") {
      await makeBackup();
      answer = await ask(ConfirmDialog, dialog);
    }
    return answer === true;
  };
};
