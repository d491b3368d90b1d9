import { chooseWeekStart, giveWeekStart } from "../../redux/thunks/settings";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import { useGoalNames } from "../goals/useGoalName";
import { useAction } from "../hooks/useAction";
import { useDialog, useLocale } from "../providers/contexts";

/** Gives the function that saves a first weekday, and then asks about the goals whose figures it would lower. */
export const useChooseWeekStart = () => {
  const ask = useDialog();
  const { t, listOf } = useLocale();
  const nameOf = useGoalNames();
  const giveToGoals = useAction(giveWeekStart);

  const askAboutGoals = async ({ weekStart, goals }) => {
    if (goals.length === 0) return;
    const isWanted = await ask(ConfirmDialog, {
      title: t("weeks.title"),
      subject: listOf(goals.map(nameOf)),
      body: t("weeks.body"),
      cancel: t("weeks.keep"),
      confirm: t("weeks.change"),
      isDestructive: true,
    });
    if (isWanted)
      giveToGoals({ goalIds: goals.map(({ id }) => id), weekStart });
  };
  return useAction(chooseWeekStart, { onDone: askAboutGoals });
};
