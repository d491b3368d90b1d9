import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import { useDialog, useLocale } from "../providers/contexts";

/** While `isDirty`, every way out of the screen asks "Discard changes?". Call the result to stop asking. */
export const useDiscardGuard = (isDirty, onDiscard) => {
  const navigation = useNavigation();
  const ask = useDialog();
  const { t } = useLocale();
  const isReleased = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isReleased.current) {
      const question = {
        title: t("discard.title"),
        body: t("discard.body"),
        cancel: t("discard.keep"),
      };
      if (
        !(await ask(ConfirmDialog, {
          ...question,
          confirm: t("discard.confirm"),
          isDestructive: true,
        }))
      )
        return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => (isReleased.current = true);
};
