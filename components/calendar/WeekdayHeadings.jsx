import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { sampleWeek } from "../../rules/days";
import { useLocale } from "../providers/contexts";
import Label from "../ui/Label";
import { layout } from "../ui/layout";

/** Hidden from screen readers: each day says its own weekday. */
const WeekdayHeadings = () => {
  const { format } = useLocale();
  const { weekStart } = useLocale();
  return (
    <View aria-hidden style={styles.headings}>
      {sampleWeek(weekStart).map((day) => (
        <Label
          key={day}
          testID="weekday"
          kind="detail"
          tone="muted"
          centered
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={layout.fill}
        >
          {format.day(day, "weekdayShort")}
        </Label>
      ))}
    </View>
  );
};

export default memo(WeekdayHeadings);

const styles = StyleSheet.create({
  headings: { flexDirection: "row", marginBottom: 6 },
});
