import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";
import {
  ADD_BUTTON_ROOM,
  GUTTER,
  TAB_BAR_HEIGHT,
  TARGET,
} from "../../constants/theme";
import { toastDismissed } from "../../redux/slices/feedback";
import { useLocale, useTheme } from "../providers/contexts";
import Icon from "./Icon";
import Label from "./Label";
import Tap from "./Tap";

const BRIEF_MS = 4000;
const LONG_MS = 9000;

/** Floats clear of the add button and pinned buttons. Taps pass through all but its own button. */
const Toast = () => {
  const dispatch = useDispatch();
  const colors = useTheme();
  const { t, say } = useLocale();
  const { bottom } = useSafeAreaInsets();
  const toast = useSelector((state) => state.feedback.toast);
  const text = toast && say(toast.message, toast.values);
  const action = toast?.undo ?? toast?.retry;

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(
      () => dispatch(toastDismissed()),
      action || toast.isError ? LONG_MS : BRIEF_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, text, action, dispatch]);

  const act = () => {
    dispatch(toastDismissed());
    dispatch(action);
  };

  return (
    <View
      role="status"
      style={[
        styles.place,
        { bottom: bottom + TAB_BAR_HEIGHT + ADD_BUTTON_ROOM - 8 },
      ]}
    >
      {toast && (
        <View
          testID="toast"
          style={[styles.toast, { backgroundColor: colors.text }]}
        >
          <View style={styles.message}>
            {toast.isError && (
              <Icon name="alert-circle" size={20} tone="ground" />
            )}
            <Label tone="ground" style={styles.text}>
              {text}
            </Label>
          </View>
          {action && (
            <Tap onPress={act} style={styles.action}>
              <Label kind="strong" tone="banner">
                {t(toast.undo ? "common.undo" : "common.retry")}
              </Label>
            </Tap>
          )}
        </View>
      )}
    </View>
  );
};

export default Toast;

const styles = StyleSheet.create({
  place: {
    position: "absolute",
    start: GUTTER,
    end: GUTTER,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    width: "100%",
    maxWidth: 480,
    borderRadius: 12,
    flexDirection: "row",
    alignItems: "center",
    pointerEvents: "box-none",
  },
  message: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    padding: 14,
    pointerEvents: "none",
  },
  text: { flex: 1, fontSize: 15 },
  action: {
    minHeight: TARGET,
    minWidth: TARGET,
    paddingHorizontal: 14,
    justifyContent: "center",
  },
});
