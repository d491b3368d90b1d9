import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { selectIsChecked } from "../../redux/selectors/checkIns";
import { useCheckIn } from "./useCheckIn";
import { useLocale, useTheme } from "../providers/contexts";
import Label from "../ui/Label";
import Tap from "../ui/Tap";

/** A longer word for today does not fit the column, and the weekday stands in. */
const COLUMN_CHARS = 5;

const StripDay = ({ goal, date, isToday }) => {
  const toggle = useCheckIn(goal);
  const colors = useTheme();
  const { t, format } = useLocale();
  const isChecked = useSelector((state) =>
    selectIsChecked(state, goal.id, date),
  );
  const paint = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outline };

  return (
    <Tap
      testID={`strip-${date}`}
      role="checkbox"
      aria-checked={isChecked}
      aria-label={format.day(date, "full")}
      onPress={() => toggle(date)}
      style={styles.day}
    >
      <Label
        kind="tiny"
        tone={isToday ? "primary" : "muted"}
        centered
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={isToday && styles.today}
      >
        {isToday && t("common.today").length <= COLUMN_CHARS
          ? t("common.today")
          : format.day(date, "weekdayShort")}
      </Label>
      <View style={[styles.circle, paint]}>
        <Label
          kind="alert"
          tone={isChecked ? "onPrimary" : "muted"}
          centered
          maxFontSizeMultiplier={1.4}
        >
          {format.day(date, "dayOfMonth")}
        </Label>
      </View>
    </Tap>
  );
};

export default StripDay;

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: "center", gap: 3 },
  today: { fontWeight: "700" },
  circle: {
    width: "88%",
    maxWidth: 44,
    aspectRatio: 1,
    borderRadius: 22,
    borderWidth: 1.5,
    justifyContent: "center",
  },
});
