import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { completeGoal } from "../../redux/thunks/achievements";
import { isCompleted } from "../../rules/progress";
import ConfirmDialog from "../dialogs/ConfirmDialog";
import { useAction } from "../hooks/useAction";
import { useDialog, useLocale } from "../providers/contexts";
import { isEcho } from "../ui/taps";

export const CELEBRATION_MS = 2800;

// A browser cannot tell, and react-native-web always answers yes.
const isScreenReaderOn = () =>
  Platform.OS !== "web" && AccessibilityInfo.isScreenReaderEnabled();

/**
 * The one path to completion: `complete` at once, or `offer` it after the last tick. The
 * app returns when the celebration ends, unless the page has heard a touch (`stay`).
 */
export const useCompletion = (goal, scroller) => {
  const navigation = useNavigation();
  const ask = useDialog();
  const { t } = useLocale();
  const [isCelebrating, setIsCelebrating] = useState(false);
  const isStaying = useRef(false);
  // Undo and Reopen end it at once.
  if (isCelebrating && !isCompleted(goal)) setIsCelebrating(false);

  useEffect(() => {
    if (!isCelebrating) return undefined;
    const timer = setTimeout(async () => {
      const stays = isStaying.current || (await isScreenReaderOn());
      setIsCelebrating(false);
      if (!stays && navigation.isFocused()) navigation.goBack();
    }, CELEBRATION_MS);
    return () => clearTimeout(timer);
  }, [isCelebrating, navigation]);

  const complete = useAction(() => completeGoal(goal), {
    about: goal.title,
    onDone: (outcome) => {
      if (!outcome) return;
      scroller.current?.scrollToOffset({ offset: 0, animated: false });
      isStaying.current = false;
      setIsCelebrating(true);
    },
  });

  const offer = async () => {
    const question = {
      title: t("completion.offerTitle"),
      body: t("completion.offerBody"),
      cancel: t("completion.notYet"),
      confirm: t("completion.mark"),
    };
    if (await ask(ConfirmDialog, question)) complete();
  };

  const stay = () => {
    if (!isEcho()) isStaying.current = true;
  };

  return { complete, offer, stay, isCelebrating };
};
