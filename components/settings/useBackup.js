import { backUp } from "../../redux/thunks/backup";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import { useAction } from "../hooks/useAction";
import { useWeekStart } from "../hooks/useWeekStart";
import { useDialog, useLocale } from "../providers/contexts";

export const useBackup = () => {
  const ask = useDialog();
  const { t, say } = useLocale();
  const weekStart = useWeekStart();
  const confirmPartial = (parts) =>
    ask(ConfirmDialog, {
      title: t("backup.partialTitle"),
      body: say("backup.partialBody", { parts }),
      confirm: t("backup.partialConfirm"),
    });
  return useAction(() =>
    backUp({
      confirmPartial,
      weekStart,
      recoveredTitle: t("backup.recoveredGoal"),
    }),
  );
};
