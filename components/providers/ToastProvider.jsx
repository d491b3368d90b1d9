import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";
import { ADD_BUTTON_ROOM, GUTTER, TAB_BAR_HEIGHT } from "../../constants/theme";
import { selectDamage } from "../../redux/selectors/basics";
import { useAction } from "../hooks/useAction";
import Toast from "../ui/Toast";
import { ToastContext, useLocale } from "./contexts";

/**
 * A toast is { message, values, about, isError } and at most one of `undo` (a thunk),
 * `offer` ({ label, thunkOf }) and `retry`. `message` is a key in the locale files, and
 * `about` the title of its goal. An Undo waits under newer toasts, so two deletes in a
 * row can both be taken back.
 */
const toastsOn = (update) => {
  let count = 0;
  const keep = (test) =>
    update((stack) => (stack.every(test) ? stack : stack.filter(test)));
  const show = (toast) => {
    const key = (count += 1);
    update((stack) => [{ ...toast, key }, ...stack.filter(({ undo }) => undo)]);
  };
  return {
    show,
    fail: ({ reason, values }, more) =>
      show({ message: `errors.${reason}`, values, isError: true, ...more }),
    /** After a save, an earlier Retry could repeat or reverse it. */
    settle: (toast) => (toast ? show(toast) : keep(({ retry }) => !retry)),
    withdraw: (owner) => keep((toast) => toast.owner !== owner),
    take: (taken) => keep((toast) => toast !== taken),
    clear: () => keep(() => false),
  };
};

const Latest = ({ toast, toasts }) => {
  const { bottom } = useSafeAreaInsets();
  const run = useAction((thunk) => thunk);
  const act = (thunk) => {
    toasts.take(toast);
    return thunk ? run(thunk) : toast.retry();
  };
  // It floats clear of the add button and pinned buttons.
  const height = bottom + TAB_BAR_HEIGHT + ADD_BUTTON_ROOM - 8;
  return (
    <View role="status" style={[styles.place, { bottom: height }]}>
      {toast && (
        <Toast key={toast.key} toast={toast} onAct={act} onEnd={toasts.clear} />
      )}
    </View>
  );
};

const ToastProvider = ({ children }) => {
  const [stack, setStack] = useState([]);
  const [toasts] = useState(() => toastsOn(setStack));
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
      <Latest toast={stack[0]} toasts={toasts} />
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
