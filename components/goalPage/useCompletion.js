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

// A browser cannot tell whether a screen reader is on, and react-native-web always answers yes.
const isScreenReaderOn = () =>
  Platform.OS !== "web" && AccessibilityInfo.isScreenReaderEnabled();

/**
 * Completes the goal, when the page calls `complete` or the user says yes to "Mark goal complete?"
 * (see useFinishOffer.js). When the celebration ends, the app goes back to the previous screen,
 * unless a screen reader is on or the user has touched the page, which calls `stay`.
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

  // If the stack has two pages of this goal, only the one on top celebrates.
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
