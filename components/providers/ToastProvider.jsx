import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";
import { GUTTER, TAB_BAR_HEIGHT } from "../../constants/theme";
import { selectDamage } from "../../redux/selectors/basics";
import { useAction } from "../hooks/useAction";
import { useRecordsListener } from "../hooks/useRecordsListener";
import Toast from "../ui/Toast";
import { ToastContext, useLocale } from "./contexts";

/**
 * A toast is { message, values, moreLines, about, isError }. `message` is a key in the locale files,
 * `moreLines` are further { message, values }, and `about` is the title of its goal. A toast has at
 * most one button: `undo` (a thunk), `offer` ({ label, thunk }) or `retry`. An Undo or an offer waits
 * under newer toasts for as long as its `stillHolds` test passes, so two deletes in a row can both
 * be taken back.
 */
const createToasts = (setStack, setAvoided) => {
  let count = 0;
  let stack = [];
  const replace = (toasts) => {
    stack = toasts;
    setStack(toasts);
  };
  const keepOnly = (test) => {
    if (!stack.every(test)) replace(stack.filter(test));
  };
  const show = (toast) => {
    count += 1;
    const waiting = stack.filter(({ undo, offer }) => undo || offer);
    replace([{ ...toast, key: count }, ...waiting]);
  };
  return {
    show,
    offersRetry: () => stack.some(({ retry }) => retry),
    fail: ({ reason, values }, more) =>
      show({ message: `errors.${reason}`, values, isError: true, ...more }),
    /** Shows a saved change's `toast`. An earlier Retry is removed, since it could now reverse the change. */
    showOutcome({ toast } = {}) {
      keepOnly(({ retry }) => !retry);
      if (toast) show(toast);
    },
    dropStale: (records) =>
      keepOnly(({ stillHolds }) => !stillHolds || stillHolds(records)),
    withdraw: (owner) => keepOnly((toast) => toast.owner !== owner),
    dismiss: (dismissed) => keepOnly((toast) => toast !== dismissed),
    clear: () => keepOnly(() => false),
    /** Keeps the toasts at the top of the screen, until the function that it returns is called. */
    moveToTop() {
      setAvoided((avoided) => avoided + 1);
      return () => setAvoided((avoided) => avoided - 1);
    },
  };
};

const Latest = ({ toast, toasts, isAtTop }) => {
  const { top, bottom } = useSafeAreaInsets();
  const run = useAction((thunk) => thunk);
  const act = (thunk) => {
    toasts.dismiss(toast);
    return thunk ? run(thunk) : toast.retry();
  };
  // At the bottom, the toast floats clear of the tab bar and of pinned buttons.
  const edge = isAtTop
    ? { top: top + GUTTER / 2 }
    : { bottom: bottom + TAB_BAR_HEIGHT + 2 * GUTTER };
  return (
    <View role="status" style={[styles.place, edge]}>
      {toast && (
        <Toast
          key={toast.key}
          toast={toast}
          onAct={act}
          onEnd={toasts.dismiss}
        />
      )}
    </View>
  );
};

const ToastProvider = ({ children }) => {
  const [stack, setStack] = useState([]);
  // `avoided` counts the things on screen that a toast must not cover.
  const [avoided, setAvoided] = useState(0);
  const [toasts] = useState(() => createToasts(setStack, setAvoided));
  useRecordsListener(toasts.dropStale);
  const damage = useSelector(selectDamage);
  const { isStandIn } = useLocale();

  useEffect(() => {
    if (damage) toasts.fail(damage);
  }, [damage, toasts]);

  useEffect(() => {
    if (isStandIn) toasts.fail({ reason: "languageFailed" });
  }, [isStandIn, toasts]);

  return (
    <ToastContext value={toasts}>
      {children}
      <Latest toast={stack[0]} toasts={toasts} isAtTop={avoided > 0} />
    </ToastContext>
  );
};

export default ToastProvider;

const styles = StyleSheet.create({
  place: {
    position: "absolute",
    start: GUTTER,
    end: GUTTER,
    alignItems: "center",
    pointerEvents: "box-none",
  },
});
