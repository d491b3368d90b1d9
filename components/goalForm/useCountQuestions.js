import { changesKind, checkInsWithoutAmount } from "../../rules/goalForm";
import { measureKindOf } from "../../rules/measure";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import { useDialog, useLocale } from "../providers/contexts";

/**
 * Gives a function that asks how a goal's `checkIns` are to be read under its new `count`. It
 * resolves with { fillsAmounts }, or with null if the user would rather go on editing.
 */
export const useCountQuestions = () => {
  const ask = useDialog();
  const { t, format } = useLocale();

  return async (goal, count, checkIns) => {
    if (changesKind(goal, count, checkIns)) {
      const isWanted = await ask(ConfirmDialog, {
        title: t("count.kindTitle"),
        body: t(`countReadings.${measureKindOf(count)}`),
        cancel: t("discard.keep"),
        confirm: t("common.save"),
      });
      if (!isWanted) return null;
    }

    const lacking = checkInsWithoutAmount(goal, count, checkIns);
    if (lacking === 0) return { fillsAmounts: false };
    const answer = await ask(ConfirmDialog, {
      title: t("count.fillTitle"),
      body: t("count.fillBody", {
        total: lacking,
        amount: format.amount(lacking, count.unit),
      }),
      cancel: t("discard.keep"),
      confirm: t("count.fill"),
      thirdChoice: {
        testID: "leave-amounts",
        label: t("count.leave"),
        answer: "leave",
      },
    });
    return answer ? { fillsAmounts: answer === true } : null;
  };
};
