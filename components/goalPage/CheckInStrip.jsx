import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { solidOf, TARGET } from "../../constants/theme";
import { selectToday } from "../../redux/selectors/basics";
import { selectRecentAmounts } from "../../redux/selectors/checkIns";
import { hasAmount, shortAmount } from "../../rules/amounts";
import { windowDays } from "../../rules/checkIns";
import { dayNumber } from "../../rules/days";
import { takesAmounts } from "../../rules/measure";
import { useCheckIn } from "../goals/useCheckIn";
import { useEffort } from "../goals/useEffort";
import { useLocale, useTheme } from "../providers/contexts";
import Label from "../ui/Label";
import Tap from "../ui/Tap";

/** If the word for "Today" is longer than this, its column shows the weekday instead. */
const COLUMN_CHARS = 5;

const ShortAmount = ({ amount }) => {
  const { t } = useLocale();
  const { scale, figure } = shortAmount(amount);
  return t(`short.${scale}`, { figure });
};

const StripDay = ({
  date,
  isToday,
  isChecked,
  hasAmounts,
  amount,
  unit,
  color,
  onPress,
}) => {
  const { t, format, listOf } = useLocale();
  const showsAmount = hasAmount({ amount });
  const name = format.day(date, "full");
  const today = t("common.today");
  return (
    <Tap
      testID={`strip-${date}`}
      role="checkbox"
      aria-checked={isChecked}
      aria-label={
        showsAmount ? listOf([name, format.amount(amount, unit)]) : name
      }
      onPress={() => onPress(date)}
      style={styles.day}
    >
      <Label
        kind="tiny"
        tone={isToday ? "text" : "muted"}
        centered
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={isToday && styles.today}
      >
        {isToday && today.length <= COLUMN_CHARS
          ? today
          : format.day(date, "weekdayShort")}
      </Label>
      <View
        style={[
          styles.circle,
          { borderColor: color },
          isChecked && { backgroundColor: color },
        ]}
      >
        <Label
          kind="detailBold"
          tone={isChecked ? "ground" : "muted"}
          centered
          maxFontSizeMultiplier={1.4}
        >
          {format.digits(Number(date.slice(8)))}
        </Label>
      </View>
      {hasAmounts && (
        <Label
          testID="day-amount"
          kind="tiny"
          tone="muted"
          centered
          allowFontScaling={false}
          style={styles.amount}
        >
          {showsAmount && <ShortAmount amount={amount} />}
        </Label>
      )}
    </Tap>
  );
};

/** Today and the seven days before it. A tap checks or unchecks a day. */
const CheckInStrip = ({ goal }) => {
  const color = solidOf(goal.color, useTheme());
  const today = useSelector(selectToday);
  const { days } = useEffort(goal);
  const amounts = useSelector((state) => selectRecentAmounts(state, goal.id));
  const { toggle } = useCheckIn(goal, { isOnGoalPage: true });
  return (
    <View style={styles.strip}>
      {windowDays(today).map((date) => (
        <StripDay
          key={date}
          date={date}
          isToday={date === today}
          isChecked={days.has(dayNumber(date))}
          amount={amounts.get(date)}
          hasAmounts={takesAmounts(goal)}
          unit={goal.count?.unit}
          color={color}
          onPress={toggle}
        />
      ))}
    </View>
  );
};

export default CheckInStrip;

const styles = StyleSheet.create({
  strip: { flexDirection: "row", marginTop: 4, marginHorizontal: -2 },
  day: { flex: 1, alignItems: "center", gap: 3 },
  amount: { minHeight: 16 },
  today: { fontWeight: "700" },
  circle: {
    width: "90%",
    maxWidth: TARGET,
    aspectRatio: 1,
    borderRadius: TARGET / 2,
    borderWidth: 1.5,
    justifyContent: "center",
  },
});
