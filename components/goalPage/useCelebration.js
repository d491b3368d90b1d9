import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { isCompleted } from "../../rules/progress";
import { isEcho } from "../ui/taps";

export const CELEBRATION_MS = 2800;

// A browser cannot tell whether a screen reader is on, and react-native-web always answers yes.
const isScreenReaderOn = () =>
  Platform.OS !== "web" && AccessibilityInfo.isScreenReaderEnabled();

/**
 * A goal's page celebrates if it was opened for a new completion (see useComplete.js). When the
 * celebration ends, the app goes back to the previous screen, unless a screen reader is on or the
 * user has touched the page, which calls `stay`.
 */
export const useCelebration = (goal) => {
  const navigation = useNavigation();
  const { completionId } = useRoute().params;
  const [isCelebrating, setIsCelebrating] = useState(Boolean(completionId));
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

  const stay = () => {
    if (!isEcho()) isStaying.current = true;
  };

  return { stay, isCelebrating };
};
