import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a phone's screen reader say `text` whenever it changes. On a Label, `aria-live` does that only in a browser. */
export const useSpokenChange = (text) => {
  const lastText = useRef(text);
  useEffect(() => {
    if (text === lastText.current) return;
    lastText.current = text;
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
};
