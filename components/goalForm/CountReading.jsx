import { useSelector } from "react-redux";
import { selectToday, selectWeekStart } from "../../redux/selectors/basics";
import { effortOf } from "../../rules/effort";
import { countMeasure, isLatest } from "../../rules/measure";
import { plannedAdvice } from "../../rules/pace";
import { useMeasureText } from "../goals/useMeasureText";
import { useLocale } from "../providers/contexts";
import Label from "../ui/Label";

/**
 * Says what was read from the typed numbers: the whole, what it asks of a week or a month, and the
 * total that it will give. `goal` is the goal as the form would save it.
 */
const CountReading = ({ goal, checkIns }) => {
  const { t, format } = useLocale();
  const { standingText } = useMeasureText();
  const today = useSelector(selectToday);
  const weekStart = useSelector(selectWeekStart);
  const measure = countMeasure(goal.count, checkIns, today);
  const effort = effortOf(goal, checkIns, today, weekStart);
  const advice = plannedAdvice(goal, measure, effort);
  const { start, origin, target, total, unit } = measure;
  const amountOf = (number) => format.amount(number, unit);

  const ends = { from: amountOf(start), to: amountOf(target) };
  const whole = isLatest(measure)
    ? t(target < start ? "count.down" : "count.up", ends)
    : t("count.whole", { amount: amountOf(target) });
  // A fraction of a kilogram a week makes sense, but a fraction of a glass or a book does not.
  const showsAdvice = advice && (isLatest(measure) || advice.amount >= 1);
  const sentences = [
    whole,
    showsAdvice &&
      t(`about.${advice.per}`, { amount: amountOf(advice.amount) }),
    measure.kind === "checkIns" && t("count.noUnit"),
    (total !== origin || checkIns.length > 0) &&
      t("count.now", { result: standingText(measure) }),
  ];
  return (
    <Label testID="count-reading" kind="detail" tone="muted">
      {sentences.filter(Boolean).join(" ")}
    </Label>
  );
};

export default CountReading;
