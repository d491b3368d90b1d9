import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { completionAgreed } from "../../redux/slices/view";
import { completeGoal } from "../../redux/thunks/achievements";
import { isCompleted } from "../../rules/progress";
import { useAction } from "../hooks/useAction";
import { isEcho } from "../ui/taps";

export const CELEBRATION_MS = 2800;

// A browser cannot tell, and react-native-web always answers yes.
const isScreenReaderOn = () =>
  Platform.OS !== "web" && AccessibilityInfo.isScreenReaderEnabled();

/**
 * The one path to completion, by `complete` or by a yes to "Mark goal complete?" (see
 * useFinishOffer.js).
 * The app returns when the celebration ends, unless the page has heard a touch (`stay`).
 */
export const useCompletion = (goal, scroller) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isCelebrating, setIsCelebrating] = useState(false);
  const isStaying = useRef(false);
  // Undo and Reopen end the celebration at once.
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

  // Of two pages of one goal in the stack, the one on top celebrates.
  const isFocused = useIsFocused();
  const shouldComplete = useSelector(
    (state) => isFocused && state.view.completingId === goal.id,
  );
  const completeAsAsked = useEffectEvent(() => {
    dispatch(completionAgreed(null));
    complete();
  });
  useEffect(() => {
    if (shouldComplete) completeAsAsked();
  }, [shouldComplete]);

  const stay = () => {
    if (!isEcho()) isStaying.current = true;
  };

  return { complete, stay, isCelebrating };
};
