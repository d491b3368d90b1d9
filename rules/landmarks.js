// A landmark is a streak, or a share of a count, that the app offers to star.
import { LANDMARKS } from "../constants/limits";
import { hundredths } from "./amounts";
import { runningTotals } from "./count";
import { dayFromNumber, dayNumber } from "./days";
import { metPeriodsFrom, periodOn } from "./periods";
import { hasNumber } from "./rhythms";
import { runFrom } from "./streaks";

/**
 * The streak that runs through `day`, or null if that day's own period is not met. `before` counts
 * its earlier periods, and `after` lists the first days of its later ones.
 */
const streakThrough = (effort, day) => {
  const { days, rhythm } = effort;
  if (!hasNumber(rhythm)) {
    if (!days.has(day)) return null;
    const length = runFrom(days, day + 1, 1);
    return {
      before: runFrom(days, day - 1, -1),
      after: Array.from({ length }, (_, index) => day + 1 + index),
    };
  }
  const { first, last, verdict } = periodOn(effort, rhythm.per, day);
  if (verdict !== "met") return null;
  const later = metPeriodsFrom(effort, rhythm.per, last + 1, 1);
  return {
    before: metPeriodsFrom(effort, rhythm.per, first - 1, -1).length,
    after: later.map((period) => period.first),
  };
};

/**
 * The highest streak landmark, { unit, count, date }, that a check-in on `date` has newly reached,
 * or null.
 */
export const streakLandmark = (effortBefore, effort, date) => {
  const day = dayNumber(date);
  const streak = streakThrough(effort, day);
  if (!streak || streakThrough(effortBefore, day)) return null;
  const { before, after } = streak;
  const count = LANDMARKS[effort.unit]
    .filter((length) => length > Math.max(before, after.length))
    .filter((length) => length <= before + 1 + after.length)
    .pop();
  if (!count) return null;
  const reachedOn = [day, ...after][count - before - 1];
  return { unit: effort.unit, count, date: dayFromNumber(reachedOn) };
};

/** Whether the check-ins still give the goal the streak of `landmark` on the landmark's date. */
export const streakStands = (effort, { unit, count, date }) => {
  const streak = streakThrough(effort, dayNumber(date));
  return effort.unit === unit && streak !== null && streak.before + 1 >= count;
};

/** How many whole quarters of its target a measure (see count.js) has reached. */
const quartersOf = ({ total, target }) =>
  Math.floor((4 * hundredths(total)) / hundredths(target));

/** The day on which a measure reached that many `quarters` of its target, or undefined. */
export const quarterReachedOn = (measure, quarters) =>
  runningTotals(measure).find(
    ({ total }) => quartersOf({ total, target: measure.target }) >= quarters,
  )?.date;

/** The quarter, half or three quarters ({ quarters, amount, date }) that a change has newly reached, or null. */
export const countLandmark = (measureBefore, measure) => {
  const quarters = quartersOf(measure);
  if (quarters <= quartersOf(measureBefore) || quarters >= 4) return null;
  const share = (measure.target * quarters) / 4;
  return {
    quarters,
    amount: measure.unit ? share : Math.ceil(share),
    date: quarterReachedOn(measure, quarters),
  };
};
