// A streak is a run of met periods of one unit (`per`), back to a miss. Time that the goal spent
// under another unit is cut into periods of this one, so 70 perfect days are also 10 weeks.
import { isTimeOff } from "./pauses";
import { isMet, isMissed, periodOn, periodsBetween } from "./periods";
import { hasNumber } from "./rhythms";
import { overlapping, rhythmAt } from "./timeline";

/** The unit in which each kind of rhythm words its streak. "Any time" has no streak. */
export const STREAK_UNITS = { day: "days", week: "weeks", month: "months" };

/** Whether a period that is not met ends a streak. */
const endsStreak = (timeline, period) => {
  const { per, first, last } = period;
  // A day streak passes over time off and no other break, so without time off it is the spec's.
  if (per === "day" && last < timeline.end) {
    const breaks = overlapping(timeline.breaks, first);
    if (breaks.length > 0) return !breaks.some(isTimeOff);
  }
  if (!isMissed(period)) return false;

  // The rest days of a week or a month that was no miss in its own time are passed over.
  const rhythm = rhythmAt(timeline, first);
  if (rhythm.per === per || !hasNumber(rhythm)) return true;
  return periodsBetween(timeline, rhythm.per, first, last).some(isMissed);
};

/**
 * The streak that stood on `lastDay`. `metOn` has the day on which each of its periods was met,
 * oldest first. `dayBefore` is the last day before the miss that it reaches back to.
 */
export const streakUpTo = (timeline, per, lastDay) => {
  const metOn = [];
  let day = lastDay;
  while (day >= timeline.first) {
    // A checked day needs no judging, and a streak can have thousands of them.
    if (per === "day" && timeline.days.has(day)) {
      metOn.push(day);
      day -= 1;
      continue;
    }
    const period = periodOn(timeline, per, day);
    day = period.first - 1;
    if (isMet(period)) metOn.push(period.metOn);
    else if (endsStreak(timeline, period)) break;
  }
  return { metOn: metOn.reverse(), dayBefore: day };
};

/** Every streak up to `lastDay`, oldest first, each as the days on which its periods were met. */
export const allStreaks = (timeline, per, lastDay) => {
  const streaks = [];
  let day = lastDay;
  while (day >= timeline.first) {
    if (timeline.days.has(day)) {
      const { metOn, dayBefore } = streakUpTo(timeline, per, day);
      streaks.push(metOn);
      day = dayBefore;
    } else day -= 1;
  }
  return streaks.reverse();
};
