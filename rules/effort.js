// What a goal's check-ins add up to. An effort is the goal's timeline (see timeline.js) with the
// figures that its card needs. `lifetimeOf` gives the figures that need the whole history.
import { RESCUE_DAYS } from "../constants/limits";
import { dayNumber, weekdayOfNumber } from "./days";
import {
  historyBetween,
  isInterrupted,
  isMet,
  isMissed,
  keptPercent,
  periodOn,
  talliesOf,
} from "./periods";
import { hasNumber } from "./rhythms";
import { allStreaks, STREAK_UNITS, streakUpTo } from "./streaks";
import { overlapping, rhythmAt, timelineOf } from "./timeline";

/** How the day with this number is drawn. Only a past day of a daily rhythm can be "missed". */
export const dayState = (timeline, day) => {
  if (timeline.days.has(day)) return "kept";
  if (day > timeline.end) return "blank";
  if (overlapping(timeline.breaks, day).some(({ kind }) => kind))
    return "paused";
  if (day < timeline.first || day === timeline.end) return "blank";
  const isDaily = rhythmAt(timeline, day).per === "day";
  return isDaily && isMissed(periodOn(timeline, "day", day))
    ? "missed"
    : "rest";
};

/**
 * Whether an active goal is due on `day`, which is today or later. A daily goal is due even once it
 * is checked. For a later day, this assumes that the user will check in on the chosen weekdays
 * until then.
 */
export const isDueOn = (timeline, day) => {
  const { start, end, breaks, days } = timeline;
  if (day < start || overlapping(breaks, day).length > 0) return false;
  const { per, weekdays = [] } = rhythmAt(timeline, day);
  if (!hasNumber({ per })) return per === "day";

  const period = periodOn(timeline, per, day);
  const isChosen = (each) => weekdays.includes(weekdayOfNumber(each));
  if (isMet(period)) return false;
  if (isChosen(day)) return true;

  // On any other day the goal is due only to catch up, which a week that is cut short never asks.
  const { first, last, needed, count } = period;
  const isCutShort = first < start || isInterrupted(timeline, first, last);
  if (per === "week" && isCutShort) return false;
  let missing = needed - count;
  for (let each = Math.max(first, end); each < day; each += 1)
    if (isChosen(each) && !days.has(each)) missing -= 1;
  return missing === last - day + 1;
};

/**
 * If yesterday alone broke a streak of RESCUE_DAYS or more, this gives the streak that checking
 * yesterday in would make. Otherwise, or if yesterday is after the target date, it gives 0.
 */
const rescueOf = (timeline, targetDate) => {
  const yesterday = timeline.end - 1;
  if (targetDate && yesterday > dayNumber(targetDate)) return 0;
  if (dayState(timeline, yesterday) !== "missed") return 0;
  const broken = streakUpTo(timeline, "day", yesterday - 1).metOn.length;
  if (broken < RESCUE_DAYS) return 0;
  return timeline.days.has(timeline.end) ? broken + 2 : broken + 1;
};

export const effortOf = (goal, checkIns, today, weekStart, completedOn) => {
  const timeline = timelineOf(goal, checkIns, today, weekStart, completedOn);
  const { days, end } = timeline;
  const rhythm = rhythmAt(timeline, end);
  const { per } = rhythm;
  const unit = STREAK_UNITS[per];
  return {
    ...timeline,
    rhythm,
    checkIns: days.size,
    isChecked: days.has(end),
    isDue: isDueOn(timeline, end),
    rescue: per === "day" ? rescueOf(timeline, goal.targetDate) : 0,
    /** The unit of the goal's streak. It is undefined for "Any time". */
    unit,
    streak: unit ? streakUpTo(timeline, per, end).metOn.length : 0,
    /** The present week or month, for a weekly or monthly rhythm. */
    thisPeriod: hasNumber(rhythm) ? periodOn(timeline, per, end) : null,
  };
};

/** Whether the present week or month is met or, for any other rhythm, today is checked. */
export const isMetNow = ({ thisPeriod, isChecked }) =>
  thisPeriod ? isMet(thisPeriod) : isChecked;

/**
 * The figures of a goal's whole history. `isNewBest` is true only during the period in which the
 * streak beat an earlier best.
 */
export const lifetimeOf = (effort) => {
  const { first, end, rhythm, unit, streak } = effort;
  const streaks = unit ? allStreaks(effort, rhythm.per, end) : [];
  const [best = 0, secondBest = 0] = streaks
    .map(({ length }) => length)
    .sort((a, b) => b - a);
  return {
    bestStreak: best,
    isNewBest:
      isMetNow(effort) &&
      streak === best &&
      secondBest > 0 &&
      best === secondBest + 1,
    keptPercent: keptPercent(talliesOf(historyBetween(effort, first, end))),
  };
};

/** The banner: of the goals that are due or checked today, how many are checked. */
export const dueToday = (efforts) => ({
  done: efforts.filter(({ isChecked }) => isChecked).length,
  total: efforts.filter(({ isDue, isChecked }) => isDue || isChecked).length,
});
