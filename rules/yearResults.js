// What the Year view says of each goal.
import { countMeasure, subGoalMeasure } from "./count";
import {
  dayNumber,
  earliest,
  firstDayOfYear,
  lastDayOfYear,
  yearOf,
} from "./days";
import { hasActivity } from "./markers";
import { tallyBetween } from "./periods";
import { finishedSubGoals } from "./progress";

/**
 * A year's legend lists the year's own goals, those with a check-in, an achievement or a tick in
 * it, and the chosen one.
 */
export const yearLegend = (activity, subGoals, year, chosenId) => {
  const tickedIds = new Set(
    finishedSubGoals(subGoals)
      .filter(({ date }) => yearOf(date) === year)
      .map(({ goalId }) => goalId),
  );
  return activity.filter((row) => {
    const { id, year: goalYear } = row.goal;
    return (
      goalYear === year ||
      hasActivity(row) ||
      tickedIds.has(id) ||
      id === chosenId
    );
  });
};

/**
 * A goal's result for a year, as `done` out of `total`. Its `kind` is the first of these that
 * applies to the goal: "count", "subGoals", "periods" or "checkIns". A count and sub-goals are
 * taken as they stood at the year's end. A result in check-ins has no `total`.
 */
export const yearResult = (goal, checkIns, subGoals, timeline, year, today) => {
  const firstDay = firstDayOfYear(year);
  const lastDay = lastDayOfYear(year);

  if (goal.count) {
    const { total, target, unit } = countMeasure(
      goal.count,
      checkIns,
      earliest(lastDay, today),
    );
    return { kind: "count", done: total, total: target, unit };
  }

  if (subGoals.length > 0) {
    const { total, target, gains } = subGoalMeasure(subGoals);
    const later = gains.filter(({ date }) => date > lastDay);
    return { kind: "subGoals", done: total - later.length, total: target };
  }

  const first = dayNumber(firstDay);
  const last = dayNumber(lastDay);
  const { per, met, judged } = tallyBetween(timeline, first, last);
  if (judged > 0) return { kind: "periods", done: met, total: judged, per };

  const checked = [...timeline.days].filter(
    (day) => day >= first && day <= last,
  );
  return { kind: "checkIns", done: checked.length };
};
