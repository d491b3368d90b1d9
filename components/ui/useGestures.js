import { useEffect, useState } from "react";
import { FlatList, View } from "react-native";
import { logFault } from "../../services/log";

const PLAIN = {
  Root: View,
  List: FlatList,
  Lift: ({ children }) => children(),
  Swipe: View,
};
const FIRST_FRAME_MS = 50;
const TAP_MS = 600;

let loaded = null;
const load = async () => (loaded = (await import("./gestures")).default);

/**
 * The parts of gestures.jsx. Their libraries cost a fifth of start-up, so the first list
 * is drawn with plain parts and they load next. Its rows then mount again, which would
 * drop a tap under way: `noteTouch` puts that off, as React.lazy could not.
 *
 * `Root` goes outside any list. Inside one, Android's scrolling takes a curved swipe.
 */
export const useGestures = () => {
  const [parts, setParts] = useState(loaded ?? PLAIN);
  const [touches, setTouches] = useState(0);

  useEffect(() => {
    if (parts !== PLAIN) return undefined;
    let isQuiet = true;
    const adopt = (gestures) => isQuiet && setParts(gestures);
    const timer = setTimeout(
      () => load().then(adopt, logFault),
      touches ? TAP_MS : FIRST_FRAME_MS,
    );
    return () => {
      isQuiet = false;
      clearTimeout(timer);
    };
  }, [parts, touches]);

  const noteTouch = () => {
    if (parts === PLAIN) setTouches(touches + 1);
  };
  return { ...parts, noteTouch };
};
