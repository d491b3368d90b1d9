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
 * The parts of gestures.jsx. On a phone their libraries cost more than the whole start, so the
 * first list is drawn with plain parts and they load next. Its rows then mount again, which would
 * drop a tap under way: `postponeGestures` puts that off, as React.lazy could not.
 *
 * `Root` goes outside any list. Inside one, Android's scrolling takes a curved swipe.
 */
export const useGestures = () => {
  const [touches, setTouches] = useState(0);
  // The count of touches when the parts were ready. If it has moved on, they wait again.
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
