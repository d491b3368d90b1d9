// What the Year view says of each goal.
import {
  dayNumber,
  earliest,
  firstDayOfYear,
  lastDayOfYear,
  yearOf,
} from "./days";
import { hasActivity } from "./markers";
import { countMeasure, isLatest, percentOf, subGoalMeasure } from "./measure";
import { keptPercent, talliesBetween } from "./periods";

/**
 * A year's legend lists the year's own goals, those with a check-in, an achievement or a tick in
 * it, and the chosen one.
 */
export const yearLegend = (activity, year, chosenId) =>
  activity.filter(
    (row) =>
      row.goal.year === year ||
      hasActivity(row) ||
      row.hasTicks ||
      row.goal.id === chosenId,
  );

/** Where the latest counts, a year runs `from` the figure that stood when it began. */
const latestResult = ({ count }, checkIns, year, lastDay) => {
  const from = countMeasure(count, checkIns, lastDayOfYear(year - 1)).total;
  const measure = countMeasure(count, checkIns, lastDay);
  const { kind, total, unit } = measure;
  return { kind, from, total, unit, percent: percentOf(measure) };
};

/** The figure that amounts start from counts in the goal's own year. */
const countResult = (goal, checkIns, year, lastDay) => {
  const isOwnYear = goal.year === year;
  const measure = countMeasure(
    isOwnYear ? goal.count : { ...goal.count, before: 0 },
    checkIns.filter(({ date }) => yearOf(date) === year),
    lastDay,
  );
  const { kind, total, unit, target } = measure;
  if (!isOwnYear) return { kind, total, unit };
  return { kind, total, unit, target, percent: percentOf(measure) };
};

const subGoalResult = (goal, subGoals, year) => {
  const { kind, start, target, steps } = subGoalMeasure(subGoals);
  const ticked = steps.filter(({ date }) => yearOf(date) === year).length;
  if (goal.year !== year) return ticked > 0 ? { kind, total: ticked } : null;
  const total = start + ticked;
  return { kind, total, target, percent: (100 * total) / target };
};

const effortResult = (timeline, year) => {
  const first = dayNumber(firstDayOfYear(year));
  const last = dayNumber(lastDayOfYear(year));
  const tallies = talliesBetween(timeline, first, last);
  if (tallies.length > 0)
    return { kind: "periods", tallies, percent: keptPercent(tallies) };
  const checked = [...timeline.days].filter(
    (day) => day >= first && day <= last,
  );
  return { kind: "checkIns", total: checked.length };
};

/**
 * What happened to a goal in one year, in the goal's own terms. The result's `kind` is a measure's
 * (see measure.js), with a `total`, or it is "periods", with their `tallies`. Only in the goal's own
 * year does a total stand against its `target`. A result with a `percent` has a bar.
 */
export const yearResult = (goal, checkIns, subGoals, timeline, year, today) => {
  if (goal.count) {
    const resultOf = isLatest(goal.count) ? latestResult : countResult;
    return resultOf(goal, checkIns, year, earliest(lastDayOfYear(year), today));
  }
  const ticks = subGoals.length > 0 && subGoalResult(goal, subGoals, year);
  return ticks || effortResult(timeline, year);
};
