import { use } from "react";
import { Platform, StyleSheet } from "react-native";
import { GUTTER } from "../../constants/theme";
import { useLocale } from "../providers/contexts";
import IconButton from "./IconButton";
import { SortContext } from "./sortContext";

const STEPS = { up: -1, down: 1, ArrowUp: -1, ArrowDown: 1 };

/** Moves its row by dragging, by a screen reader's actions or by the arrow keys. */
const DragHandle = ({ title }) => {
  const { t } = useLocale();
  const { drag, step } = use(SortContext);

  const input =
    Platform.OS === "web"
      ? {
          onPointerDown: drag,
          "aria-keyshortcuts": "ArrowUp ArrowDown",
          onKeyDown: (event) => {
            if (!STEPS[event.key]) return;
            event.preventDefault();
            step(STEPS[event.key]);
          },
        }
      : {
          // A short hold, so that a thumb scrolling along the edge moves nothing.
          delayLongPress: 120,
          onLongPress: drag,
          accessibilityActions: ["up", "down"].map((name) => ({
            name,
            label: t(`reorder.${name}`),
          })),
          onAccessibilityAction: ({ nativeEvent }) =>
            step(STEPS[nativeEvent.actionName]),
        };

  return (
    <IconButton
      testID="drag-handle"
      icon="reorder-two-outline"
      size={20}
      tone="muted"
      label={t("reorder.handle", { title })}
      style={styles.handle}
      {...input}
    />
  );
};

export default DragHandle;

const styles = StyleSheet.create({
  handle: {
    marginEnd: 2 - GUTTER,
    ...Platform.select({ web: { touchAction: "none", cursor: "grab" } }),
  },
});
