import { StyleSheet, View } from "react-native";
import { TARGET, washOf } from "../../constants/theme";
import ProgressBar from "../charts/ProgressBar";
import { useLocale, useTheme } from "../providers/contexts";
import Icon from "../ui/Icon";
import Label from "../ui/Label";
import { layout } from "../ui/layout";
import Tap from "../ui/Tap";

/** A goal, its colour and its days, or its stars if it has only those. With `most`, the most days that any goal has, it also has a bar. */
const LegendRow = ({ goal, count, stars, most, chosenId, onPress }) => {
  const colors = useTheme();
  const { t } = useLocale();
  const { id, title, color } = goal;
  const isChosen = id === chosenId;
  return (
    <Tap
      testID="legend-row"
      role="checkbox"
      aria-checked={isChosen}
      onPress={() => onPress(id)}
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
        numberOfLines={1}
        style={layout.fill}
      >
        {title}
      </Label>
      {most && count > 0 && (
        <ProgressBar
          percent={(100 * count) / most}
          color={color}
          style={styles.bar}
        />
      )}
      <Label kind="detail" tone="muted" style={most && styles.count}>
        {count || !stars
          ? t("common.days", { count })
          : t("counts.achievements", { count: stars })}
      </Label>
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
    gap: 10,
  },
  dot: { width: 12, height: 12, borderRadius: 6 },
  mark: { marginHorizontal: -3 },
  bar: { width: "15%" },
  count: { minWidth: 56 },
});
