// What a goal's check-ins add up to. An effort is the goal's timeline (see periods.js) with the
// figures that its card needs. `lifetimeOf` gives the figures that need the whole history.
import { RESCUE_DAYS } from "../constants/limits";
import { weekdayOfNumber } from "./days";
import { highest } from "./lists";
import {
  isPausedBetween,
  metPeriodsFrom,
  periodOn,
  periodsBetween,
  rhythmAt,
  tallyOf,
  timelineOf,
} from "./periods";
import { hasNumber } from "./rhythms";
import { currentRun, runFrom, runLengths } from "./streaks";

/** The unit in which each kind of rhythm counts its streak. */
const STREAK_UNITS = {
  day: "days",
  week: "weeks",
  month: "months",
  any: "days",
};

/** How the day with this number is drawn. Only a past day of a daily rhythm can be "missed". */
export const dayState = (timeline, day) => {
  if (timeline.days.has(day)) return "kept";
  if (day > timeline.end) return "blank";
  if (isPausedBetween(timeline, day, day)) return "paused";
  if (day < timeline.first || day === timeline.end) return "blank";
  const { verdict } = periodOn(timeline, "day", day);
  return verdict === "missed" ? "missed" : "rest";
};

/**
 * Whether an active goal is due on `day`, which is today or later. A daily goal is due even once it
 * is checked. For a later day, this assumes that the user will check in on the chosen weekdays
 * until then.
 */
export const isDueOn = (timeline, day) => {
  if (isPausedBetween(timeline, day, day)) return false;
  const { per, times, weekdays = [] } = rhythmAt(timeline, day);
  if (!hasNumber({ per })) return per === "day";

  const isChosen = (each) => weekdays.includes(weekdayOfNumber(each));
  const { first, last, count } = periodOn(timeline, per, day);
  let needed = times - count;
  for (let each = Math.max(first, timeline.end); each < day; each += 1)
    if (isChosen(each) && !timeline.days.has(each)) needed -= 1;
  if (isChosen(day)) return count < times;
  return needed >= last - day + 1;
};

/**
 * If yesterday alone broke a streak of RESCUE_DAYS or more, this gives the streak that checking
 * yesterday in would make. Otherwise it gives 0.
 */
const rescueOf = (timeline) => {
  const { days, end } = timeline;
  if (dayState(timeline, end - 1) !== "missed") return 0;
  const broken = runFrom(days, end - 2, -1);
  return broken >= RESCUE_DAYS ? broken + 1 + runFrom(days, end, 1) : 0;
};

export const effortOf = (goal, checkIns, today, weekStart, completedOn) => {
  const timeline = timelineOf(goal, checkIns, today, weekStart, completedOn);
  const { days, end } = timeline;
  const rhythm = rhythmAt(timeline, end);
  const dayStreak = currentRun(days, end);
  const effort = {
    ...timeline,
    rhythm,
    hasPeriods: rhythm.per !== "any",
    checkIns: days.size,
    isChecked: days.has(end),
    isDue: isDueOn(timeline, end),
    rescue: rhythm.per === "day" ? rescueOf(timeline) : 0,
    dayStreak,
    /** The streak that the goal leads with, and its unit. */
    streak: dayStreak,
    unit: STREAK_UNITS[rhythm.per],
    /**
     * For a weekly or monthly rhythm, this period's check-ins (`done`) and how many it needs
     * (`total`).
     */
    thisPeriod: null,
  };
  if (!hasNumber(rhythm)) return effort;
  const { per, times } = rhythm;
  return {
    ...effort,
    streak: metPeriodsFrom(timeline, per, end, -1).length,
    thisPeriod: { done: periodOn(timeline, per, end).count, total: times },
  };
};

const periodRunLengths = (periods) => {
  const lengths = [0];
  for (const { verdict } of periods) {
    if (verdict === "met") lengths[lengths.length - 1] += 1;
    if (verdict === "missed") lengths.push(0);
  }
  return lengths;
};

/** The percent of periods kept, or null while none is judged. Rounding never hides a miss or a met period. */
export const keptPercent = ({ met, judged }) => {
  if (judged === 0) return null;
  if (met === 0) return 0;
  if (met === judged) return 100;
  return Math.min(99, Math.max(1, Math.round((met * 100) / judged)));
};

/**
 * The figures of a goal's whole history. `isNewBest` is true only during the period in which the
 * streak beat an earlier best.
 */
export const lifetimeOf = (effort) => {
  const { days, first, end, rhythm, streak } = effort;
  const periods = periodsBetween(effort, rhythm.per, first, end);
  const dayRuns = runLengths(days);
  const runs = hasNumber(rhythm) ? periodRunLengths(periods) : dayRuns;
  const isMetNow = hasNumber(rhythm)
    ? periods[periods.length - 1].verdict === "met"
    : effort.isChecked;
  const [best = 0, secondBest = 0] = [...runs].sort((a, b) => b - a);
  return {
    bestDayStreak: highest(dayRuns),
    bestStreak: best,
    isNewBest:
      isMetNow && streak === best && secondBest > 0 && best === secondBest + 1,
    keptPercent: days.size ? keptPercent(tallyOf(periods)) : 0,
  };
};

/** The banner: of the goals that are due or checked today, how many are checked. */
export const dueToday = (efforts) => ({
  done: efforts.filter(({ isChecked }) => isChecked).length,
  total: efforts.filter(({ isDue, isChecked }) => isDue || isChecked).length,
});
