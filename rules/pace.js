// Pace compares a measure (see measure.js) with a line. The line runs from the measure's start, on
// the morning of the goal's `first` day, to its target at the end of the `last`. Days are numbers.
import { MIN_SUB_GOALS_TO_MEASURE } from "../constants/limits";
import { dayNumber, lastDayOfYear } from "./days";
import { isMetNow } from "./effort";
import { comesWhole, distanceOf } from "./measure";
import { isMet, periodsBetween } from "./periods";

/** Whether a measure is fine enough for a pace and for landmarks: a count, or many sub-goals. */
export const isFineGrained = (measure) =>
  measure !== null &&
  (measure.kind !== "subGoals" || measure.target >= MIN_SUB_GOALS_TO_MEASURE);

const lineDays = (goal, effort) => ({
  first: effort.start,
  last: dayNumber(goal.targetDate ?? lastDayOfYear(goal.year)),
});

// A line has `length` equal shares. Of those, `begun` lie before the present period, and `ended`
// have passed at its end. What is left is spread over `periodsLeft` weeks or months (`per`).

/** Each month has one share. A first month that the goal has only part of has one only if it is met. */
const monthlyLine = (effort, { first, last }, today) => {
  const months = periodsBetween(effort, "month", first, last);
  const sharing = months.filter(
    (month) => month.first >= first || isMet(month) || months.length === 1,
  );
  const toCome = months.filter((month) => month.last >= today && !isMet(month));
  return {
    length: sharing.length,
    begun: sharing.filter((month) => month.last < today).length,
    ended: sharing.filter((month) => month.first <= today).length,
    per: "month",
    periodsLeft: toCome.length,
  };
};

const dailyLine = ({ thisPeriod }, { first, last }, today, daysLeft) => ({
  length: last - first + 1,
  begun: Math.max(first, thisPeriod?.first ?? today) - first,
  ended: Math.min(last, thisPeriod?.last ?? today) - first + 1,
  per: "week",
  periodsLeft: daysLeft / 7,
});

const lineOf = (measure, effort, days, today) => {
  // Where check-ins are counted, a day that is checked can add no more.
  const isTodaySpent = measure.kind === "checkIns" && effort.days.has(today);
  const daysLeft = days.last - today + (isTodaySpent ? 0 : 1);
  const line =
    effort.rhythm.per === "month"
      ? monthlyLine(effort, days, today)
      : dailyLine(effort, days, today, daysLeft);
  // Once the last day's period is met, no period is left in which to make up what is missing.
  const isOver = today === days.last && isMetNow(effort);
  return { ...line, begun: isOver ? line.length : line.begun, daysLeft };
};

/** Rounds to whole numbers from 10, to tenths from 1 and to hundredths below that. */
const roughly = (number, round) => {
  let scale = 100;
  if (number >= 1) scale = 10;
  if (number >= 10) scale = 1;
  return Math.max(0.01, round(Number((number * scale).toFixed(6))) / scale);
};

/** The `amount` that each week or month (`per`) needs from now on, or null where no such figure would help. */
const adviceOf = (measure, { per, periodsLeft, daysLeft }, round) => {
  const { kind, left } = measure;
  const isImpossible = kind === "checkIns" && left > daysLeft;
  if (left === 0 || periodsLeft < 1 || isImpossible) return null;
  const amount = roughly(left / periodsLeft, round);
  if (!comesWhole(measure)) return { per, amount };
  return amount < 1 ? null : { per, amount: round(amount) };
};

/** Roughly what a count asks of each week or month, even before it starts. The goal form shows this. */
export const plannedAdvice = (goal, measure, effort) => {
  const days = lineDays(goal, effort);
  const line = lineOf(measure, effort, days, Math.max(effort.end, days.first));
  return adviceOf(measure, line, Math.round);
};

/** A total between the line's values at the two ends of the present period has a lead of 0. */
const leadOf = (measure, { length, begun, ended }) => {
  // Whole hundredths are multiplied before any division, so that an exact lead is not lost to rounding.
  const planned = distanceOf(measure, measure.start, measure.target);
  const done = distanceOf(measure, measure.start, measure.total) * length;
  const wholeUnits = (gap) => Math.floor(Math.max(0, gap) / (100 * length));
  return (
    wholeUnits(done - planned * ended) - wholeUnits(planned * begun - done)
  );
};

/**
 * A goal's pace today, as { days, lead, advice }. It is null for a goal that has none, and outside
 * the line's `days`. `lead` is in whole units, and is negative when the goal is behind.
 */
export const paceOf = (goal, measure, effort) => {
  if (!isFineGrained(measure) || !(goal.count || goal.targetDate)) return null;
  const days = lineDays(goal, effort);
  const today = effort.end;
  if (today < days.first || today > days.last) return null;
  const line = lineOf(measure, effort, days, today);
  const advice = adviceOf(measure, line, Math.ceil);
  return { days, lead: leadOf(measure, line), advice };
};
