// Pace compares a measure (see count.js) with a straight line. The line runs from what was already
// done, on the morning of the first day, to the target at the end of the last.
import { MIN_SUB_GOALS_FOR_PACE } from "../constants/limits";
import { hundredths } from "./amounts";
import { addAmounts, gainOf } from "./count";
import {
  daysBetween,
  earliest,
  firstDayOfYear,
  lastDayOfYear,
  latest,
  localDayOf,
} from "./days";

export const hasPace = (goal, subGoals) =>
  Boolean(goal.count) ||
  (Boolean(goal.targetDate) && subGoals.length >= MIN_SUB_GOALS_FOR_PACE);

/** The `first` and `last` days of a goal's pace line. `firstCheckIn` is a day, or nothing. */
export const paceDays = (goal, firstCheckIn) => {
  const begun = earliest(localDayOf(goal.createdAt), firstCheckIn);
  return {
    first: latest(begun, firstDayOfYear(goal.year)),
    last: goal.targetDate ?? lastDayOfYear(goal.year),
  };
};

/** Rounds to whole numbers from 10, to tenths from 1 and to hundredths below that. */
const roughly = (number, round) => {
  let scale = 100;
  if (number >= 1) scale = 10;
  if (number >= 10) scale = 1;
  return Math.max(0.01, round(Number((number * scale).toFixed(6))) / scale);
};

/**
 * `amount` spread over that many `days`, as an amount per week. It is null if there are fewer than
 * seven days, or nothing is left to do.
 */
const weeklyAmount = (amount, days, round) =>
  days >= 7 && amount > 0 ? roughly((amount * 7) / days, round) : null;

/** Roughly how much a count asks for each week. The goal form shows this. */
export const plannedWeekly = ({ target, before }, { first, last }) =>
  weeklyAmount(target - before, daysBetween(first, last) + 1, Math.round);

/** What is needed each week to do the amount `left` in `daysLeft`, which include today. It is null where no weekly figure would help. */
const weeklyNeed = ({ unit, gains, countsCheckIns }, left, daysLeft, today) => {
  const isTodaySpent =
    countsCheckIns && gains.some(({ date }) => date === today);
  const weekly = weeklyAmount(
    left,
    isTodaySpent ? daysLeft - 1 : daysLeft,
    Math.ceil,
  );
  if (unit || weekly === null) return weekly;
  // Check-ins and sub-goals come whole, and a week has room for only seven check-ins.
  const isImpossible = countsCheckIns && weekly > 7;
  return weekly < 1 || isImpossible ? null : Math.ceil(weekly);
};

/**
 * Compares a measure's total with the line as of this morning. The result is null outside the
 * line's days. `lead` is in whole units, rounded towards 0, and is negative when behind. `weekly`
 * is how much each week needs in order to finish the amount `left`.
 */
export const paceOf = (measure, { first, last }, today) => {
  const { total, target, before } = measure;
  if (today < first || today > last) return null;
  const length = daysBetween(first, last) + 1;
  const elapsed = daysBetween(first, today);
  // Whole hundredths are multiplied before any division, so that an exact lead is not lost to rounding.
  const done = hundredths(total - before);
  const planned = hundredths(target - before);
  const lead = Math.trunc((done * length - planned * elapsed) / (100 * length));
  const left = Math.max(0, addAmounts(target, -total));
  return {
    lead: lead === 0 ? 0 : lead, // Math.trunc can give -0.
    left,
    weekly: weeklyNeed(measure, left, length - elapsed, today),
  };
};

/** A chart has at most this many steps, however long the history. */
const CHART_STEPS = 90;

/** The total from the first morning to tonight, as points { share, total }. `share` is how far along the line's days a point lies. */
export const chartPoints = (
  { gains, before, unit },
  { first, last },
  today,
) => {
  const length = daysBetween(first, last) + 1;
  const elapsed = daysBetween(first, today) + 1;
  const steps = Math.min(CHART_STEPS, elapsed);
  const gained = new Array(steps + 1).fill(0);
  for (const gain of gains) {
    const day = Math.min(elapsed, daysBetween(first, gain.date) + 1);
    const step = Math.max(0, Math.ceil((day * steps) / elapsed));
    gained[step] += gainOf(gain, unit);
  }
  let total = before;
  return gained.map((gain, step) => {
    total = addAmounts(total, gain / 100);
    return { share: (step * elapsed) / (steps * length), total };
  });
};
