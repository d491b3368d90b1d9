// A goal may count towards a number: its `count` is { target, unit, before }. With a unit it adds
// up its check-ins' amounts, and with none it counts the check-ins themselves.
//
// A measure is how far a count, or a list of sub-goals, has come: { total, target, unit, before,
// gains }. `gains` are the dated records that add to the total.
import { hasAmount, hundredths } from "./amounts";
import { descending } from "./lists";
import { countDone, finishedSubGoals } from "./progress";

export const addAmounts = (...amounts) =>
  amounts.reduce((sum, amount) => sum + hundredths(amount), 0) / 100;

/** What one record adds, in hundredths. */
export const gainOf = ({ amount }, unit) =>
  unit ? hundredths(amount ?? 0) : 100;

/** Whether checking a goal in asks for the day's amount. */
export const takesAmounts = (goal) => Boolean(goal.count?.unit);

/** The measure of a `count`, from the goal's check-ins up to and including `lastDay`. */
export const countMeasure = (count, checkIns, lastDay) => {
  const unit = count.unit || null;
  const before = count.before ?? 0;
  const gains = checkIns.filter(({ date }) => date <= lastDay);
  const gained = gains.reduce((sum, gain) => sum + gainOf(gain, unit), 0);
  const total = (hundredths(before) + gained) / 100;
  return {
    total,
    target: count.target,
    unit,
    before,
    gains,
    countsCheckIns: !unit,
  };
};

export const subGoalMeasure = (subGoals) => {
  const total = countDone(subGoals);
  const gains = finishedSubGoals(subGoals);
  const before = total - gains.length;
  return { total, target: subGoals.length, unit: null, before, gains };
};

export const isReached = ({ total, target }) => target > 0 && total >= target;

/** A measure's total after each of its gains, oldest first: { date, total }. */
export const runningTotals = ({ gains, before, unit }) => {
  let sum = hundredths(before);
  return [...gains]
    .sort((a, b) => descending(b.date, a.date))
    .map((gain) => {
      sum += gainOf(gain, unit);
      return { date: gain.date, total: sum / 100 };
    });
};

/** The amount of the latest check-in that has one, or null. */
export const lastAmount = ({ gains }) => {
  let last = null;
  for (const gain of gains)
    if (hasAmount(gain) && (!last || gain.date > last.date)) last = gain;
  return last ? last.amount : null;
};

/** What the total would be if the check-in on `date` had `amount`. An unknown total stays unknown. */
export const totalWith = ({ total, gains }, date, amount) => {
  if (total === null) return null;
  const replaced = gains.find((gain) => gain.date === date)?.amount ?? 0;
  return addAmounts(total, -replaced, amount ?? 0);
};
