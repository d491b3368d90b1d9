import { useMemo } from "react";
import { Gesture, GestureHandlerRootView } from "react-native-gesture-handler";
import ReorderableList, {
  useReorderableDrag,
} from "react-native-reorderable-list";
import SortableRow from "./SortableRow";

const LIFTED = { opacity: 0.92 };

const DragList = (props) => {
  // A sideways pan is left to the system's swipe back.
  const pan = useMemo(() => Gesture.Pan().activeOffsetY([-4, 4]), []);
  return (
    <GestureHandlerRootView>
      <ReorderableList panGesture={pan} cellAnimations={LIFTED} {...props} />
    </GestureHandlerRootView>
  );
};

const DragRow = (props) => (
  <SortableRow drag={useReorderableDrag()} {...props} />
);
DragList.Row = DragRow;

export default DragList;
