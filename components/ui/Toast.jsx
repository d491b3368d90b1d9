import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { TARGET } from "../../constants/theme";
import { useLocale, useTheme } from "../providers/contexts";
import Icon from "./Icon";
import Label from "./Label";
import { layout } from "./layout";
import Tap from "./Tap";

const BRIEF_MS = 4000;
const LONG_MS = 9000;

/** A toast takes every tap that lands on it: its button acts, and the rest dismisses it. */
const Toast = ({ toast, onAct, onEnd }) => {
  const colors = useTheme();
  const { t, say, listOf } = useLocale();
  const { about, isError, undo, offer, retry, moreLines = [] } = toast;
  const lines = [toast, ...moreLines].map(({ message, values }) =>
    say(message, values),
  );
  const spoken = listOf(about ? [about, ...lines] : lines);
  const action =
    offer?.label ?? (undo && "common.undo") ?? (retry && "common.retry");
  const duration = action || isError ? LONG_MS : BRIEF_MS;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spoken);
    const timer = setTimeout(() => onEnd(toast), duration);
    return () => clearTimeout(timer);
  }, [spoken, duration, onEnd, toast]);

  return (
    <View
      testID="toast"
      style={[styles.toast, { backgroundColor: colors.text }]}
    >
      <Tap
        accessibilityHint={t("common.close")}
        onPress={() => onEnd(toast)}
        style={styles.message}
      >
        {isError && <Icon name="alert-circle" size={20} tone="ground" />}
        <View style={layout.fill}>
          {about && (
            <Label kind="strong" tone="ground" numberOfLines={1}>
              {about}
            </Label>
          )}
          <Label tone="ground" style={styles.text}>
            {lines.join("\n")}
          </Label>
        </View>
      </Tap>
      {action && (
        <Tap
          testID="toast-action"
          onPress={() => onAct(offer?.thunk ?? undo)}
          style={styles.action}
        >
          <Label kind="strong" tone="banner">
            {say(action, offer?.values)}
          </Label>
        </Tap>
      )}
    </View>
  );
};

export default Toast;

const styles = StyleSheet.create({
  toast: {
    width: "100%",
    maxWidth: 480,
    borderRadius: 12,
    flexDirection: "row",
  },
  message: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  text: { fontSize: 15 },
  action: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: "45%",
    paddingHorizontal: 14,
    justifyContent: "center",
  },
});
