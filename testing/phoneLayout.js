// Jest lays nothing out. This stand-in gives views the places that a test names, scrolls as a
// native scroll view does, and raises a keyboard with each platform's own order of events.
import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  DeviceEventEmitter,
  Platform,
  ScrollView,
  TextInput,
  View,
} from "react-native";
import { ancestors, locate } from "./phoneScreen";

// An iPhone 17: its window and keyboard, and what the app draws above and below a scroll view.
const WINDOW = 874;
const KEYBOARD = 336;
const ABOVE = 62 + 60;
const BELOW = 72 + 34;
const CONTENT_AFTER = 24;

let places = [];
let offset = 0;
let frameHeight = WINDOW;
let focusedInput = null;

const rectOf = (top, bottom) => ({ top, bottom, height: bottom - top });
const viewport = () => rectOf(ABOVE, frameHeight - BELOW);
const inWindow = (y) => ABOVE + y - offset;

const isInside = (node, view) =>
  ancestors(node).some(({ instance }) => instance === view);

/** A view spans the placed things inside it. */
function getBoundingClientRect() {
  const inside = places.filter(({ query }) =>
    locate(query).some((node) => isInside(node, this)),
  );
  if (inside.length === 0) return rectOf(ABOVE, ABOVE);
  return rectOf(inWindow(inside[0].top), inWindow(inside.at(-1).bottom));
}

/** Call this before each test. */
export const resetLayout = () => {
  places = [];
  offset = 0;
  frameHeight = WINDOW;
  focusedInput = null;
  DeviceEventEmitter.emit("keyboardDidHide");

  TextInput.State.currentlyFocusedInput = () => focusedInput?.instance;
  TextInput.prototype.getBoundingClientRect = getBoundingClientRect;
  View.prototype.getBoundingClientRect = getBoundingClientRect;
  ScrollView.prototype.componentDidMount = function addNativeMethods() {
    this.getScrollResponder = () => this;
    this.getNativeScrollRef = () => ({ getBoundingClientRect: viewport });
    this.getInnerViewRef = () => ({
      getBoundingClientRect: () => ({ top: inWindow(0) }),
      contains: () => isInside(focusedInput, this),
    });
    // Both platforms stop at the end of the content.
    this.scrollTo = ({ y = 0 }) => {
      const contentHeight = (places.at(-1)?.bottom ?? 0) + CONTENT_AFTER;
      offset = Math.max(0, Math.min(y, contentHeight - viewport().height));
    };
  };
};

/** Takes [query, top, bottom] for each thing in the scroll view's content, from the top down. */
export const layOut = (...rows) => {
  places = rows.map(([query, top, bottom]) => ({ query, top, bottom }));
};

export const scrollBy = (distance) => {
  offset += distance;
};

/** Whether the content from `top` to `bottom` is wholly in view. */
export const isInView = (top, bottom) =>
  top >= offset && bottom <= offset + viewport().height;

/** Presses an input `locationY` below its top, which raises the keyboard. */
export const pressInput = async (id, locationY) => {
  const [host] = locate({ id });
  focusedInput = ancestors(host).find(({ type }) => type === TextInput);
  const target = focusedInput.instance;
  fireEvent(host, "pressIn", { target, nativeEvent: { locationY } });

  const screenY = WINDOW - KEYBOARD;
  const shrinkFrame = () => {
    frameHeight = screenY;
    fireEvent(screen.getByTestId("direction"), "layout", {
      nativeEvent: { layout: { height: frameHeight } },
    });
  };
  const reportKeyboard = () =>
    DeviceEventEmitter.emit("keyboardDidShow", {
      endCoordinates: { screenY, height: KEYBOARD },
    });
  // KeyboardAvoidingView shrinks at `keyboardWillShow` on iOS. Android has no such event.
  const steps =
    Platform.OS === "ios"
      ? [shrinkFrame, reportKeyboard]
      : [reportKeyboard, shrinkFrame];
  for (const step of steps) await act(async () => step());
};
