import { use, useEffect, useState } from "react";
import { FlatList, View } from "react-native";
import { logFault } from "../../services/log";
import { DialogContext, useToasts } from "../providers/contexts";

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
 * `postponeGestures` to delay the swap, which React.lazy could not do. The swap also waits for any
 * dialog or Retry, since those close with the row that they came from.
 *
 * `Root` must stand outside any list. Inside a list, Android's scrolling takes over a curved swipe.
 */
export const useGestures = () => {
  const dialogs = use(DialogContext);
  const toasts = useToasts();
  const [delays, setDelays] = useState(0);
  // The value of `delays` for which the wait ended. After a further delay, the swap waits again.
  const [readyAt, setReadyAt] = useState(loaded ? 0 : null);
  const isReady = readyAt === delays;

  useEffect(() => {
    if (isReady) return undefined;
    const swapOrWait = () => {
      if (dialogs.isOpen() || toasts.offersRetry())
        setDelays((count) => count + 1);
      else setReadyAt((at) => Math.max(at ?? 0, delays));
    };
    const timer = setTimeout(
      () => load().then(swapOrWait, logFault),
      delays ? TAP_MS : FIRST_FRAME_MS,
    );
    return () => clearTimeout(timer);
  }, [isReady, delays, dialogs, toasts]);

  const postponeGestures = () => {
    if (!isReady) setDelays(delays + 1);
  };
  return { ...partsOf(isReady), postponeGestures };
};
