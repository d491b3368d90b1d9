// A goal's figures, most important first. The first few stand at the top of its page, each as a
// `value` over a `label`. Of the rest, those with a `phrase` show in small print above the map.
import { useSelector } from "react-redux";
import { selectMeasure, selectPace } from "../../redux/selectors/progress";
import { isCountReached } from "../../rules/measure";
import { isMet } from "../../rules/periods";
import { useEffort, useLifetime } from "../goals/useEffort";
import { useMeasureText } from "../goals/useMeasureText";
import { useRhythmText } from "../goals/useRhythmText";
import { useLocale } from "../providers/contexts";

/** A reached count says so in place of its pace. */
const usePaceFigures = (goal, measure) => {
  const { t, format } = useLocale();
  const { leadText } = useMeasureText();
  const pace = useSelector((state) => selectPace(state, goal));
  const unit = measure?.unit;
  const withAmount = (message, number) =>
    t(message, { amount: format.amount(number, unit) });

  if (isCountReached(goal, measure)) {
    const label = format.amount(measure.target, unit);
    return [{ testID: "page-pace", value: t("pace.reached"), label }];
  }
  if (!pace || measure.isReached) return [];
  const { lead, advice } = pace;
  const label = advice
    ? withAmount(`advice.${advice.per}`, advice.amount)
    : withAmount("pace.left", measure.left);
  return [{ testID: "page-pace", value: leadText(lead, unit), label }];
};

/** The current and the best streak, and the present week or month. "Any time" has none of them. */
const useStreakFigures = (effort, { bestStreak, isNewBest }) => {
  const { t } = useLocale();
  const rhythmText = useRhythmText();
  const { rhythm, unit, streak, thisPeriod } = effort;
  if (!unit) return [];

  const current = t(`common.${unit}`, { count: streak });
  const best = t(`common.${unit}`, { count: bestStreak });
  const bestFigure = {
    testID: thisPeriod ? "best-period-streak" : "best-streak",
    value: best,
    label: t("goal.bestStreak"),
    phrase: t("streak.best", { length: best }),
  };
  if (!thisPeriod) {
    const label = t(isNewBest ? "streak.newBest" : "goal.currentStreak");
    return [{ testID: "current-streak", value: current, label }, bestFigure];
  }

  const isBest = streak === bestStreak;
  let label = t(isBest && streak ? "streak.yourBest" : "streak.inARow");
  if (isNewBest) label = t("streak.newBest");

  const { per, count, needed } = thisPeriod;
  let value = t("common.outOf", { done: count, total: needed });
  if (count === 0 && needed === 1) value = t("completion.notYet");
  if (isMet(thisPeriod)) value = t("common.done");
  return [
    { testID: "period-streak", value: current, label },
    {
      testID: "period-count",
      value,
      label: rhythm.weekdays ? rhythmText(rhythm) : t(`periodName.${per}`),
    },
    ...(isBest ? [] : [bestFigure]),
  ];
};

/** A goal has no share kept until one of its periods is judged. While check-ins cannot be read, the share shows as unknown. */
const useHistoryFigures = ({ checkIns }, { keptPercent }) => {
  const { t, format } = useLocale();
  const total = {
    testID: "total-check-ins",
    value: format.number(checkIns),
    label: t("day.checkIns"),
    phrase: t("counts.checkIns", { count: checkIns }),
  };
  if (keptPercent === null && checkIns !== null) return [total];
  const percent = format.percent(keptPercent);
  const kept = {
    testID: "kept-percent",
    value: percent,
    label: t("kept.title"),
    phrase: t("kept.share", { percent }),
  };
  return [kept, total];
};

/** A goal with a measure leads with the ring, which leaves room for two figures instead of three. */
export const useFigures = (goal) => {
  const measure = useSelector((state) => selectMeasure(state, goal));
  const effort = useEffort(goal);
  const lifetime = useLifetime(goal);
  const figures = [
    ...usePaceFigures(goal, measure),
    ...useStreakFigures(effort, lifetime),
    ...useHistoryFigures(effort, lifetime),
  ];
  const room = measure ? 2 : 3;
  return {
    leading: figures.slice(0, room),
    // The small print begins with the check-ins.
    rest: figures
      .slice(room)
      .filter(({ phrase }) => phrase)
      .reverse(),
  };
};
