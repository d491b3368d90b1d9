import { useAction } from "../hooks/useAction";
import { useDialog, useLocale } from "../providers/contexts";
import ConfirmDialog from "./ConfirmDialog";

export const KEEP_FOR_LATER = "keepForLater";

/**
 * Asks "Discard changes?". The answer is true for Discard, and false or undefined to go on editing.
 * With `canKeep`, the user may also answer KEEP_FOR_LATER.
 */
export const useDiscardQuestion = () => {
  const ask = useDialog();
  const { t } = useLocale();
  const keepForLater = {
    testID: "keep-for-later",
    label: t("discard.later"),
    answer: KEEP_FOR_LATER,
  };
  return ({ canKeep } = {}) =>
    ask(ConfirmDialog, {
      title: t("discard.title"),
      body: t("discard.body"),
      cancel: t("discard.keep"),
      confirm: t("discard.confirm"),
      isDestructive: true,
      thirdChoice: canKeep ? keepForLater : undefined,
    });
};

/** Asks `question` ({ title, subject, body }), whose subject names a record, and deletes the record if the user agrees. */
export const useDelete = (thunkOf, outcomes) => {
  const ask = useDialog();
  const { t } = useLocale();
  const remove = useAction(thunkOf, outcomes);
  return async (question) => {
    const confirm = t("common.delete");
    if (await ask(ConfirmDialog, { ...question, confirm, isDestructive: true }))
      remove();
  };
};
