import { useDispatch } from "react-redux";
import { pickBackup, replaceAllData } from "../../redux/thunks/backup";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import { useAction } from "../hooks/useAction";
import { useDialog, useLocale } from "../providers/contexts";

const COUNTED = ["goals", "diary", "subGoals", "checkIns", "achievements"];

export const useRestore = () => {
  const dispatch = useDispatch();
  const ask = useDialog();
  const { t, listOf } = useLocale();
  const replace = useAction(replaceAllData);

  return async () => {
    const picked = await dispatch(pickBackup());
    if (!picked.records) return picked.problem;
    const counts = listOf(
      COUNTED.map((list) =>
        t(`counts.${list}`, { count: picked.records[list].length }),
      ),
    );
    const isConfirmed = await ask(ConfirmDialog, {
      testID: "replace-all",
      title: t("restore.confirmTitle"),
      body: `${counts}\n\n${t("restore.warning")}`,
      confirm: t("restore.replace"),
      isDestructive: true,
    });
    if (isConfirmed) replace(picked.records);
  };
};
