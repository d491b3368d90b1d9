import { useMemo } from "react";
import { View } from "react-native";
import { useTheme } from "../providers/contexts";
import { SortContext } from "./sortContext";

const SortableRow = ({ index, move, drag, children }) => {
  const colors = useTheme();
  const controls = useMemo(
    () => ({ drag, step: (by) => move({ from: index, to: index + by }) }),
    [drag, index, move],
  );
  return (
    <SortContext value={controls}>
      <View style={{ backgroundColor: colors.ground }}>{children}</View>
    </SortContext>
  );
};

export default SortableRow;
