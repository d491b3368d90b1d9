import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useDispatch } from "react-redux";
import { completeGoal } from "../../redux/thunks/achievements";
import { isCompleted } from "../../rules/progress";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import { useStableCallback } from "../hooks/useStableCallback";
import { useDialog, useLocale } from "../providers/contexts";

/** Time to see the ring fill and the confetti rise. */
const RETURN_DELAY_MS = 1000;

/** The one path to completion: `complete` at once, or `offer` it after the last tick. */
export const useCompletion = (goal, scroller) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const ask = useDialog();
  const { t } = useLocale();
  const timer = useRef(null);

  useEffect(() => () => clearTimeout(timer.current), []);

  const goBack = useStableCallback(
    () =>
      goal &&
      isCompleted(goal) &&
      navigation.isFocused() &&
      navigation.goBack(),
  );
  const showThenReturn = () => {
    scroller.current?.scrollToOffset({ offset: 0, animated: false });
    clearTimeout(timer.current);
    timer.current = setTimeout(goBack, RETURN_DELAY_MS);
  };
  const complete = () =>
    dispatch(completeGoal({ id: goal.id }, showThenReturn));

  const offer = useStableCallback(async () => {
    const question = {
      title: t("completion.offerTitle"),
      body: t("completion.offerBody"),
      cancel: t("completion.notYet"),
    };
    if (
      await ask(ConfirmDialog, { ...question, confirm: t("completion.mark") })
    )
      complete();
  });

  return { complete, offer };
};
