// A goal's figures, most important first. The first few stand at the top of its page, each as a
// `value` over a `label`. Of the rest, those with a `phrase` show in small print above the map.
import { useSelector } from "react-redux";
import { selectSubGoals } from "../../redux/selectors/goals";
import {
  selectCountMeasure,
  selectPaceLine,
} from "../../redux/selectors/progress";
import { useEffort, useLifetime } from "../goals/useEffort";
import { usePaceText } from "../goals/usePaceText";
import { useRhythmText } from "../goals/useRhythmText";
import { useLocale } from "../providers/contexts";

/** The pace, and the total of a count where the ring shows sub-goals instead. */
const useProgressFigures = (goal, hasSubGoals) => {
  const { t, format } = useLocale();
  const paceText = usePaceText();
  const counted = useSelector((state) => selectCountMeasure(state, goal));
  const line = useSelector((state) => selectPaceLine(state, goal));

  const figures = [];
  if (counted && hasSubGoals) {
    figures.push({
      testID: "page-total",
      value: format.amount(counted.total, counted.unit),
      label: t("count.total"),
    });
  }
  if (line?.pace) {
    const { lead, left, weekly } = line.pace;
    const { unit } = line.measure;
    let label = t("pace.reached");
    if (weekly)
      label = t("pace.weekly", { amount: format.amount(weekly, unit) });
    else if (left)
      label = t("pace.left", { amount: format.amount(left, unit) });
    figures.push({ testID: "page-pace", value: paceText(lead, unit), label });
  }
  return figures;
};

const useEffortFigures = (goal) => {
  const { t, format } = useLocale();
  const rhythmText = useRhythmText();
  const { rhythm, unit, streak, dayStreak, thisPeriod, checkIns, hasPeriods } =
    useEffort(goal);
  const { bestStreak, bestDayStreak, isNewBest, keptPercent } =
    useLifetime(goal);
  const { per } = rhythm;

  const dayFigures = [
    {
      testID: "current-streak",
      isDayStreak: true,
      value: t("common.days", { count: dayStreak }),
      label: t("goal.currentStreak"),
      phrase: t("streak.ofDays", { total: dayStreak }),
    },
    {
      testID: "best-streak",
      isDayStreak: true,
      value: t("common.days", { count: bestDayStreak }),
      label: t(isNewBest ? "streak.newBest" : "goal.bestStreak"),
      phrase: t(thisPeriod ? "streak.best" : "streak.bestOfDays", {
        total: bestDayStreak,
      }),
    },
  ];
  const total = {
    testID: "total-check-ins",
    value: format.number(checkIns),
    label: t("day.checkIns"),
    phrase: t("counts.checkIns", { count: checkIns }),
  };
  if (!hasPeriods) return [...dayFigures, total];

  const percent = format.percent(keptPercent);
  const kept = {
    testID: "kept-percent",
    value: percent,
    label: t(`kept.${per}`),
    phrase: keptPercent !== null && t(`shareKept.${per}`, { percent }),
  };
  if (!thisPeriod) return [...dayFigures, kept, total];

  const figure = t("common.outOf", thisPeriod);
  return [
    {
      testID: "period-streak",
      value: t(`common.${unit}`, { count: streak }),
      label: t(isNewBest ? "streak.newBest" : "streak.inARow"),
      phrase: t(`inARow.${unit}`, { count: streak }),
    },
    {
      testID: "period-count",
      value: figure,
      label: rhythm.weekdays ? rhythmText(rhythm) : t(`periodName.${per}`),
      phrase: t(`thisPeriod.${per}`, { figure }),
    },
    kept,
    total,
    {
      testID: "best-period-streak",
      phrase:
        bestStreak !== streak &&
        `${t("goal.bestStreak")}: ${t(`common.${unit}`, { count: bestStreak })}`,
    },
    ...dayFigures,
  ];
};

/** A goal with sub-goals or a count leads with the ring, which leaves room for two figures instead of three. */
export const useFigures = (goal) => {
  const hasSubGoals = useSelector(
    (state) => selectSubGoals(state, goal.id).length > 0,
  );
  const progress = useProgressFigures(goal, hasSubGoals);
  const effort = useEffortFigures(goal);
  const figures = [...progress, ...effort];
  const hasRing = hasSubGoals || Boolean(goal.count);
  const room = hasRing ? 2 : 3;
  return {
    hasRing,
    leading: figures.slice(0, room),
    rest: figures.slice(room).filter(({ phrase }) => phrase),
  };
};
