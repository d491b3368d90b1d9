import { useSelector } from "react-redux";
import { selectYearResult } from "../../redux/selectors/calendar";
import { useLocale } from "../providers/contexts";
import Figure, { Figures } from "../ui/Figure";
import { useResultText } from "./useResultText";

const labelOf = ({ kind, per }) => {
  if (kind === "count") return "count.total";
  if (kind === "subGoals") return "subGoals.title";
  return `kept.${per}`;
};

/** A goal that is measured only by its check-ins needs no figure beyond those. */
const GoalFigure = ({ goal, year }) => {
  const { t } = useLocale();
  const resultText = useResultText();
  const result = useSelector((state) => selectYearResult(state, goal, year));
  if (result === null || result.kind === "checkIns") return null;
  // The label already names the periods.
  const value =
    result.kind === "periods"
      ? t("common.outOf", { done: result.done, total: result.total })
      : resultText(result);
  return (
    <Figure
      testID="year-result"
      value={value}
      label={t(labelOf(result))}
      color={goal.color}
    />
  );
};

/** The year's check-ins and achievements, and then its completed goals or the `chosen` goal's own result. */
const YearFigures = ({ year, totals, chosen, color }) => {
  const { t, format } = useLocale();
  return (
    <Figures>
      <Figure
        testID="year-check-ins"
        value={format.number(totals.checkIns)}
        label={t("day.checkIns")}
        color={color}
      />
      <Figure
        testID="year-achievements"
        value={format.number(totals.achievements)}
        label={t("day.achievements")}
        color={color}
      />
      {chosen ? (
        <GoalFigure goal={chosen} year={year} />
      ) : (
        <Figure
          testID="year-completed"
          value={format.number(totals.completed)}
          label={t("calendar.goalsCompleted")}
          color={color}
        />
      )}
    </Figures>
  );
};

export default YearFigures;
