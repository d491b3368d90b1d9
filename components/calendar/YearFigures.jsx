import { useSelector } from "react-redux";
import { selectYearResult } from "../../redux/selectors/calendar";
import { useLocale } from "../providers/contexts";
import Figure, { Figures } from "../ui/Figure";
import { useResultText } from "./useResultText";

const LABELS = {
  latest: "goal.progress",
  subGoals: "subGoals.title",
  periods: "kept.title",
};

/** A goal that is measured only by its check-ins needs no figure beyond those. */
const GoalFigure = ({ goal, year }) => {
  const { t } = useLocale();
  const resultText = useResultText();
  const result = useSelector((state) => selectYearResult(state, goal, year));
  if (result === null || (result.kind === "checkIns" && !result.target))
    return null;
  return (
    <Figure
      testID="year-result"
      value={resultText(result)}
      label={t(LABELS[result.kind] ?? "count.total")}
      isWide
      color={goal.color}
    />
  );
};

/** The year's check-ins and stars, and then its completed goals or the `chosen` goal's own result. */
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
        testID="year-stars"
        value={format.number(totals.stars)}
        label={t("stars.title")}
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
