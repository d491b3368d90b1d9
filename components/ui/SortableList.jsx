import { useState } from "react";
import { FlatList } from "react-native";
import { moved } from "../../rules/lists";
import { useStableCallback } from "../hooks/useStableCallback";
import SortableRow from "./SortableRow";

const keyOf = (item) => item.id ?? item;

/**
 * A list of records or ids that can be moved: `onMove(item, target)` saves the move. It is a plain
 * list until it is given `DragList`, so it can show before that library has loaded.
 */
const SortableList = ({ data, renderRow, onMove, DragList, ...rest }) => {
  // A dropped row waits in its new place while the move is saved.
  const [dropped, setDropped] = useState(null);
  const rows = dropped ?? data;

  const move = useStableCallback(async ({ from, to }) => {
    if (!rows[to]) return;
    const order = moved(rows, from, to);
    setDropped(order);
    await onMove(rows[from], rows[to]);
    setDropped((current) => (current === order ? null : current));
  });

  const List = DragList ?? FlatList;
  const Cell = DragList?.Row ?? SortableRow;
  return (
    <List
      data={rows}
      keyExtractor={keyOf}
      onReorder={move}
      windowSize={5}
      renderItem={({ item, index }) => (
        <Cell index={index} move={move}>
          {renderRow(item, rows[index - 1])}
        </Cell>
      )}
      {...rest}
    />
  );
};

export default SortableList;
