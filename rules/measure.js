// A measure is how far a goal's count, or else its list of sub-goals, has come. Its `total` began at
// `start`, and each of its `steps` (dated records) moves it. Its share is 0 at `origin` and 1 at
// `target`, so it can run down as well as up. No other module needs to know which way it runs.
import { hasAmount, hundredths } from "./amounts";
import { newestFirst, sumOf } from "./lists";
import { countDone, finishedSubGoals, isCompleted } from "./progress";

/** Whether a count, or its measure, is one in which the latest amount counts. */
export const isLatest = ({ kind }) => kind === "latest";

/** Whether checking a goal in asks for the day's amount. */
export const takesAmounts = ({ count }) =>
  Boolean(count) && (Boolean(count.unit) || isLatest(count));

/** A count that adds up and has no unit counts the check-ins themselves. */
export const measureKindOf = (count) =>
  takesAmounts({ count }) ? (count.kind ?? "sum") : "checkIns";

/** The amount of the latest of `checkIns` that has one, or null. */
export const lastAmount = (checkIns) => {
  let last = null;
  for (const checkIn of checkIns)
    if (hasAmount(checkIn) && (!last || checkIn.date > last.date))
      last = checkIn;
  return last ? last.amount : null;
};

/** For each kind of measure, the total that some `steps` make of `start`. */
const TOTALS = {
  sum: (start, steps) =>
    (hundredths(start) +
      sumOf(steps, ({ amount }) => hundredths(amount ?? 0))) /
    100,
  latest: (start, steps) => lastAmount(steps) ?? start,
  checkIns: (start, steps) => start + steps.length,
  subGoals: (start, steps) => start + steps.length,
};

/** How far `to` lies beyond `from` in the measure's direction, in hundredths. */
export const distanceOf = ({ origin, target }, from, to) =>
  target < origin
    ? hundredths(from) - hundredths(to)
    : hundredths(to) - hundredths(from);

/** How many of `parts` equal parts of the way a `total` has come. Multiplying first keeps halves exact. */
export const shareOf = (measure, total, parts) =>
  (parts * distanceOf(measure, measure.origin, total)) /
  distanceOf(measure, measure.origin, measure.target);

const measureFrom = ({ kind, start, target, unit, steps }) => {
  const origin = isLatest({ kind }) ? start : 0;
  const total = TOTALS[kind](start, steps);
  const left = Math.max(0, distanceOf({ origin, target }, total, target)) / 100;
  const isReached = left === 0;
  return { kind, start, origin, target, unit, steps, total, left, isReached };
};

/** The measure of a `count`, from the goal's check-ins up to and including `lastDay`. */
export const countMeasure = (count, checkIns, lastDay) =>
  measureFrom({
    kind: measureKindOf(count),
    start: count.before ?? 0,
    target: count.target,
    unit: count.unit || null,
    steps: checkIns.filter(({ date }) => date <= lastDay),
  });

/** A restored sub-goal can be done without a date. The measure starts from those. */
export const subGoalMeasure = (subGoals) => {
  const steps = finishedSubGoals(subGoals);
  return measureFrom({
    kind: "subGoals",
    start: countDone(subGoals) - steps.length,
    target: subGoals.length,
    unit: null,
    steps,
  });
};

/** A goal is measured by its count, or else by its sub-goals. With neither, its measure is null. */
export const measureOf = ({ count }, checkIns, subGoals, today) => {
  if (count) return countMeasure(count, checkIns, today);
  return subGoals.length > 0 ? subGoalMeasure(subGoals) : null;
};

/** Check-ins and sub-goals come whole, where amounts have fractions. */
export const comesWhole = ({ kind }) =>
  kind === "checkIns" || kind === "subGoals";

/** A measure's total at the end of each day that has a step, oldest first: { date, total }. */
export const seriesOf = ({ kind, start, steps }) => {
  const totals = new Map();
  let running = start;
  for (const step of newestFirst(steps).reverse()) {
    running = TOTALS[kind](running, [step]);
    totals.set(step.date, running);
  }
  return [...totals].map(([date, total]) => ({ date, total }));
};

/** The measure as it would be if the check-in on `date` had `amount`. */
export const measureWith = (measure, date, amount) => {
  const others = measure.steps.filter((step) => step.date !== date);
  return measureFrom({ ...measure, steps: [...others, { date, amount }] });
};

/** Sub-goals keep the spec's rounding. A count reads 100 only while its target is reached. */
export const percentOf = (measure) => {
  if (measure.isReached) return 100;
  const percent = Math.round(shareOf(measure, measure.total, 100));
  if (measure.kind === "subGoals") return percent;
  return Math.min(99, Math.max(0, percent));
};

export const progressPercent = (goal, measure) => {
  if (isCompleted(goal)) return 100;
  return measure ? percentOf(measure) : 0;
};

export const isCountReached = (goal, measure) =>
  Boolean(goal.count) && measure.isReached;

export const isOverdue = (goal, measure, today) =>
  !isCompleted(goal) &&
  !isCountReached(goal, measure) &&
  Boolean(goal.targetDate) &&
  goal.targetDate < today;
