import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { washOf } from "../../constants/theme";
import { selectToday } from "../../redux/selectors/basics";
import {
  selectCountMeasure,
  selectPaceLine,
  selectSubGoalMeasure,
} from "../../redux/selectors/progress";
import { isOverdue } from "../../rules/progress";
import { usePaceText } from "../goals/usePaceText";
import { useLocale, useTheme } from "../providers/contexts";
import FigureText from "../ui/FigureText";
import Label from "../ui/Label";
import FactPair from "./FactPair";

/** "350 of 1,000 km, 32 ahead", or "6 of 24" for sub-goals. Being behind is never red. */
const Total = ({ goal, measure }) => {
  const { format } = useLocale();
  const paceText = usePaceText();
  const pace = useSelector((state) => selectPaceLine(state, goal)?.pace);
  const total = (
    <FigureText
      testID={goal.count ? "goal-total" : "goal-steps"}
      message="count.outOf"
      values={{ amount: format.amount(measure.target, measure.unit) }}
      figure={format.number(measure.total)}
    />
  );
  if (!pace)
    return (
      <Label kind="fact" tone="muted" style={styles.total}>
        {total}
      </Label>
    );
  // The row leaves room for the total to get as many digits as the target, and a decimal.
  const spare =
    format.number(measure.target).length +
    1 -
    format.number(measure.total).length;
  const praise = pace.lead >= 0 && { kind: "factBold", tone: "primary" };
  return (
    <FactPair
      testID="goal-pace"
      remark={paceText(pace.lead)}
      room={paceText(-100).length + spare}
      {...praise}
    >
      {total}
    </FactPair>
  );
};

const TargetDate = ({ goal }) => {
  const colors = useTheme();
  const { t, format } = useLocale();
  const today = useSelector(selectToday);
  const date = format.nearDay(goal.targetDate, today);
  return isOverdue(goal, today) ? (
    <Label
      kind="factBold"
      tone="error"
      style={[styles.badge, { backgroundColor: washOf(colors.error, colors) }]}
    >
      {t("goals.overdueSince", { date })}
    </Label>
  ) : (
    <Label kind="fact" tone="muted">
      {date}
    </Label>
  );
};

/** A card's third line, which it has only for a count, sub-goals or a target date. */
const CardProgress = ({ goal }) => {
  const measure = useSelector(
    (state) =>
      selectCountMeasure(state, goal) ?? selectSubGoalMeasure(state, goal),
  );
  if (!measure && !goal.targetDate) return null;
  return (
    <View style={styles.line}>
      {measure && <Total goal={goal} measure={measure} />}
      {goal.targetDate && <TargetDate goal={goal} />}
    </View>
  );
};

export default CardProgress;

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 1,
    rowGap: 4,
  },
  total: { flexShrink: 1 },
  badge: {
    flexShrink: 1,
    borderRadius: 10,
    paddingHorizontal: 8,
    paddingVertical: 2,
    overflow: "hidden",
  },
});
