import { useDispatch } from "react-redux";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import { useDialog, useLocale } from "../providers/contexts";

/** Asks first, and resolves with whether `thunk` then deleted. */
export const useConfirmDelete = () => {
  const dispatch = useDispatch();
  const ask = useDialog();
  const { t } = useLocale();
  return async (thunk, question) =>
    (await ask(ConfirmDialog, {
      ...question,
      confirm: t("common.delete"),
      isDestructive: true,
    })) && dispatch(thunk);
};
