import { use, useEffect, useRef } from "react";
import { Keyboard, TextInput } from "react-native";
import { FrameHeightContext } from "../ui/Frame";
import { fitsInView, scrollIntoView } from "./scrollIntoView";

/** How much text to show above and below the caret. */
const AROUND_CARET = 32;

const pressDepths = new WeakMap();

/** React Native does not say where a caret is drawn, so each Input reports how far down it was pressed. */
export const recordInputPress = ({ target, nativeEvent }) => {
  pressDepths.set(target, nativeEvent.locationY);
};

/** Shows the whole of the focused input, or the lines around its caret if it is too tall for that. */
const revealFocusedInput = (scrollView) => {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView?.getInnerViewRef().contains(input)) return;
  const box = input.getBoundingClientRect();
  if (fitsInView(scrollView, box)) {
    scrollIntoView(scrollView, box);
    return;
  }
  // An input that took the focus without a press has its caret at the end.
  const caret = box.top + (pressDepths.get(input) ?? box.height);
  scrollIntoView(scrollView, {
    top: caret - AROUND_CARET,
    bottom: caret + AROUND_CARET,
  });
};

/** Returns a ref for a ScrollView or a list, which then keeps its focused input above the keyboard. */
export const useRevealInput = () => {
  const scroller = useRef(null);
  const frameHeight = use(FrameHeightContext);

  // The Frame shrinks before `keyboardDidShow` on iOS, and after it on Android, so both are watched.
  useEffect(() => {
    const reveal = () =>
      revealFocusedInput(scroller.current?.getScrollResponder());
    if (Keyboard.isVisible()) reveal();
    const subscription = Keyboard.addListener("keyboardDidShow", reveal);
    return () => subscription.remove();
  }, [frameHeight]);

  return scroller;
};
