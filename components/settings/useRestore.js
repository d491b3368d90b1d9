import { useState } from "react";
import { useDispatch } from "react-redux";
import { pickBackup, replaceAllData } from "../../redux/thunks/backup";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import { useDialog, useLocale } from "../providers/contexts";

const COUNTED = ["goals", "diary", "subGoals", "checkIns", "achievements"];

/** `refusal` says why the last picked file was not restored. */
export const useRestore = () => {
  const dispatch = useDispatch();
  const ask = useDialog();
  const { t, explain, listOf } = useLocale();
  const [problem, setProblem] = useState(null);

  const restore = async () => {
    setProblem(null);
    const picked = await dispatch(pickBackup());
    setProblem(picked.problem);
    if (!picked.records) return;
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
    if (isConfirmed) dispatch(replaceAllData(picked.records));
  };

  return {
    restore,
    refusal: problem && `${t("restore.invalid")}\n${explain(problem)}`,
  };
};
