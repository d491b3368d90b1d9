import { useAction } from "../hooks/useAction";
import { useDialog, useLocale } from "../providers/contexts";
import ConfirmDialog from "./ConfirmDialog";

/** Asks "Discard changes?", and resolves with whether to. */
export const useDiscardQuestion = () => {
  const ask = useDialog();
  const { t } = useLocale();
  return () =>
    ask(ConfirmDialog, {
      title: t("discard.title"),
      body: t("discard.body"),
      cancel: t("discard.keep"),
      confirm: t("discard.confirm"),
      isDestructive: true,
    });
};

/** Asks `question` ({ title, subject, body }), whose subject names the record, and then deletes it. */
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
