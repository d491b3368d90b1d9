import { useEffect, useRef } from "react";
import { Keyboard, TextInput } from "react-native";

// The scroll method assumes a list that fills the screen. Ours lie between a header and pinned buttons.
const CLEARANCE = 210;

/** A ref for a scrolling view, which then keeps the focused input above the keyboard. */
export const useRevealInput = () => {
  const scroller = useRef(null);
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input)
        scroller.current
          ?.getScrollResponder()
          ?.scrollResponderScrollNativeHandleToKeyboard(input, CLEARANCE, true);
    });
    return () => subscription.remove();
  }, []);
  return scroller;
};
