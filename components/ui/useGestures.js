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
const load = async () => {
  loaded = (await import("./gestures")).default;
};

const partsOf = (isReady) => (isReady ? loaded : PLAIN);

/**
 * Returns the components of gestures.jsx. On a phone their libraries take longer to load than the
 * rest of the start, so the first list is drawn with plain components and the libraries load next.
 * The list's rows then mount again, which would drop a tap under way. A touch therefore calls
 * `postponeGestures` to delay the swap, which React.lazy could not do.
 *
 * `Root` must stand outside any list. Inside a list, Android's scrolling takes over a curved swipe.
 */
export const useGestures = () => {
  const [touches, setTouches] = useState(0);
  // The value of `touches` for which the wait ended. If a touch has come since, the swap waits
  // again.
  const [readyAt, setReadyAt] = useState(loaded ? 0 : null);
  const isReady = readyAt === touches;

  useEffect(() => {
    if (isReady) return undefined;
    const timer = setTimeout(
      () =>
        load().then(
          () => setReadyAt((at) => Math.max(at ?? 0, touches)),
          logFault,
        ),
      touches ? TAP_MS : FIRST_FRAME_MS,
    );
    return () => clearTimeout(timer);
  }, [isReady, touches]);

  const postponeGestures = () => {
    if (!isReady) setTouches(touches + 1);
  };
  return { ...partsOf(isReady), postponeGestures };
};
