import { useFocusEffect } from "@react-navigation/native";
import {
  createContext,
  use,
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { Platform, StyleSheet, View } from "react-native";
import { GUTTER } from "../../constants/theme";
import { moved } from "../../rules/lists";
import { useLocale, useTheme } from "../providers/contexts";
import IconButton from "./IconButton";
import { layout } from "./layout";
import { useGestures } from "./useGestures";

const STEPS = { up: -1, down: 1, ArrowUp: -1, ArrowDown: 1 };

const LAYOUT_MS = 80;

/** Inside a row: `drag()` lifts it, and `step(by)` moves it. */
export const SortContext = createContext(null);

/** Moves its row by dragging, by a screen reader's actions or by the arrow keys. */
export const DragHandle = ({ title }) => {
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
          // Dragging needs a short hold, so that a thumb scrolling along the edge moves nothing.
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

const Cell = ({ drag, index, move, children }) => {
  const colors = useTheme();
  const controls = {
    drag,
    step: (by) => move({ from: index, to: index + by }),
  };
  return (
    <SortContext value={controls}>
      <View style={{ backgroundColor: colors.ground }}>{children}</View>
    </SortContext>
  );
};

/**
 * A list of ids that can be moved: `onMove(id, targetId)` saves the move. Given a `revealedId`,
 * the list scrolls to that row and then calls `onRevealed`.
 */
const SortableList = ({
  ref,
  ids,
  revealedId,
  onRevealed,
  renderRow,
  onMove,
  ...rest
}) => {
  const { Root, List, Lift, postponeGestures } = useGestures();
  const list = useRef(null);
  useImperativeHandle(ref, () => list.current);
  // A dropped row waits in its new place while the move is saved.
  const [dropped, setDropped] = useState(null);
  const rows = dropped ?? ids;

  const move = async ({ from, to }) => {
    if (!rows[to]) return;
    const order = moved(rows, from, to);
    setDropped(order);
    await onMove(rows[from], rows[to]);
    setDropped((current) => (current === order ? null : current));
  };

  // The list cannot scroll to a row that is not laid out yet, so it scrolls to an estimate and
  // tries again.
  const hasFallenShort = useRef(false);
  const [tries, setTries] = useState(0);
  const index = rows.indexOf(revealedId);
  useFocusEffect(
    useCallback(() => {
      if (index < 0) return undefined;
      const timer = setTimeout(() => {
        hasFallenShort.current = false;
        list.current.scrollToIndex({
          index,
          viewPosition: 0.5,
          animated: !tries,
        });
        if (!hasFallenShort.current) onRevealed();
      }, LAYOUT_MS);
      return () => clearTimeout(timer);
    }, [index, onRevealed, tries]),
  );
  const approach = ({ averageItemLength }) => {
    const offset = averageItemLength * index;
    list.current.scrollToOffset({ offset, animated: false });
    hasFallenShort.current = true;
    setTries(tries + 1);
  };

  // Once the user touches the list, it stops scrolling by itself.
  const takeOver = () => {
    if (revealedId) onRevealed();
    postponeGestures();
  };

  return (
    <Root style={layout.fill} onStartShouldSetResponderCapture={takeOver}>
      <List
        ref={list}
        data={rows}
        keyExtractor={String}
        onReorder={move}
        onScrollToIndexFailed={approach}
        windowSize={5}
        renderItem={({ item, index: place }) => (
          <Lift>
            {(drag) => (
              <Cell drag={drag} index={place} move={move}>
                {renderRow(item, rows[place - 1])}
              </Cell>
            )}
          </Lift>
        )}
        {...rest}
      />
    </Root>
  );
};

export default SortableList;

const styles = StyleSheet.create({
  handle: {
    marginEnd: 2 - GUTTER,
    ...Platform.select({ web: { touchAction: "none", cursor: "grab" } }),
  },
});
