import { StyleSheet, View } from "react-native";
import { TARGET, washOf } from "../../constants/theme";
import { useGoalName } from "../goals/useGoalName";
import { useTheme } from "../providers/contexts";
import Icon from "../ui/Icon";
import Label from "../ui/Label";
import Tap from "../ui/Tap";

/**
 * A goal's colour, name and `figure`, with an optional `badge` and `bar`. A tap shows that goal
 * alone.
 */
const LegendRow = ({ goal, badge, figure, bar, chosenId, onChoose }) => {
  const colors = useTheme();
  const name = useGoalName(goal);
  const { id, color } = goal;
  const isChosen = id === chosenId;
  return (
    <Tap
      testID="legend-row"
      role="checkbox"
      aria-checked={isChosen}
      onPress={() => onChoose(isChosen ? null : id)}
      style={[
        styles.row,
        isChosen && { backgroundColor: washOf(color, colors) },
      ]}
    >
      {isChosen ? (
        <Icon
          name="checkmark-circle"
          size={18}
          color={color}
          style={styles.mark}
        />
      ) : (
        <View style={[styles.dot, { backgroundColor: color }]} />
      )}
      <Label
        kind={isChosen ? "title" : "body"}
        tone={chosenId && !isChosen ? "muted" : "text"}
        numberOfLines={2}
        style={styles.name}
      >
        {name}
      </Label>
      {badge}
      <Label kind="detail" tone="muted" style={styles.figure}>
        {figure}
      </Label>
      {bar}
    </Tap>
  );
};

export default LegendRow;

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    borderRadius: 10,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  },
  dot: { width: 12, height: 12, borderRadius: 6 },
  mark: { marginHorizontal: -3 },
  name: { flexShrink: 1, minWidth: 0 },
  figure: { flexShrink: 0, marginStart: "auto", maxWidth: "40%" },
});
