import { useSelector } from "react-redux";
import { selectSettings } from "../../redux/selectors/basics";
import { selectLastRestore } from "../../redux/slices/restores";
import { discardDamagedText } from "../../redux/thunks/backup";
import { localDayOf } from "../../rules/days";
import { useAction } from "../hooks/useAction";
import { useLocale } from "../providers/contexts";
import Label from "../ui/Label";
import { useBackup, useEraseQuestion } from "./useBackup";
import { useRestore, useUndoRestore } from "./useRestore";

/**
 * The Settings rows for Backup and Restore. `onRefusal` is called with the reason when a picked
 * file is refused, and with null when the user tries again.
 */
export const useBackupRows = (onRefusal) => {
  const { t, say } = useLocale();
  const { lastBackupAt } = useSelector(selectSettings);
  const lastRestore = useSelector(selectLastRestore);
  const unreadable = useSelector((state) => state.records.unreadable);
  const backUp = useBackup();
  const restore = useRestore(onRefusal);
  const undoRestore = useUndoRestore();
  const askToErase = useEraseQuestion();
  const discard = useAction(discardDamagedText);

  const askToDiscard = async () => {
    const isConfirmed = await askToErase({
      title: t("damagedText.confirmTitle"),
      body: t("damagedText.confirmBody"),
      confirm: t("discard.confirm"),
    });
    if (isConfirmed) discard(unreadable);
  };

  const rows = [
    {
      testID: "backup",
      icon: "share-outline",
      title: t("backup.title"),
      detail: lastBackupAt
        ? say("backup.last", { day: localDayOf(lastBackupAt) })
        : t("backup.never"),
      children: (
        <Label kind="detail" tone="muted">
          {t("backup.deviceOnly")}
        </Label>
      ),
      onPress: backUp,
    },
    {
      testID: "restore",
      icon: "download-outline",
      title: t("restore.title"),
      onPress: () => {
        onRefusal(null);
        restore();
      },
    },
  ];
  if (lastRestore)
    rows.push({
      testID: "undo-restore",
      icon: "arrow-undo-outline",
      title: t("restore.undo"),
      detail: t("restore.undoHint"),
      onPress: undoRestore,
    });
  if (unreadable.length > 0)
    rows.push({
      testID: "discard-damaged",
      icon: "trash-outline",
      title: t("damagedText.discard"),
      detail: t("damagedText.hint"),
      onPress: askToDiscard,
    });
  return rows;
};
