import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { washOf } from "../../constants/theme";
import { selectToday } from "../../redux/selectors/basics";
import { selectPercent, selectSubGoals } from "../../redux/selectors/goals";
import { countDone, isOverdue } from "../../rules/progress";
import ProgressBar from "../charts/ProgressBar";
import { useLocale, useTheme } from "../providers/contexts";
import Label from "../ui/Label";

/** The bar, the sub-goals done, the percent and the target date. */
const CardProgress = ({ goal }) => {
  const colors = useTheme();
  const { t, format } = useLocale();
  const today = useSelector(selectToday);
  const percent = useSelector((state) => selectPercent(state, goal));
  const done = useSelector((state) =>
    countDone(selectSubGoals(state, goal.id)),
  );
  const total = useSelector((state) => selectSubGoals(state, goal.id).length);
  const date = goal.targetDate && format.nearDay(goal.targetDate, today);
  const quiet = { kind: "detail", tone: "muted" };

  return (
    <View style={styles.line}>
      <ProgressBar percent={percent} color={goal.color} style={styles.bar} />
      {total > 0 && percent !== null && (
        <Label testID="goal-steps" {...quiet}>
          {t("common.outOf", { done, total })}
        </Label>
      )}
      <Label testID="goal-percent" {...quiet}>
        {format.percent(percent)}
      </Label>
      {isOverdue(goal, today) ? (
        <Label
          kind="detailBold"
          tone="error"
          style={[
            styles.badge,
            { backgroundColor: washOf(colors.error, colors) },
          ]}
        >
          {t("goals.overdueSince", { date })}
        </Label>
      ) : (
        date && <Label {...quiet}>{date}</Label>
      )}
    </View>
  );
};

export default CardProgress;

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 10,
    rowGap: 4,
  },
  bar: { flexGrow: 1, flexBasis: 40 },
  badge: {
    flexShrink: 1,
    borderRadius: 10,
    paddingHorizontal: 8,
    paddingVertical: 2,
    overflow: "hidden",
  },
});
