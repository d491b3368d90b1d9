// A goal's days fall into periods: days, weeks or calendar months. Each period is "met", "missed"
// or "passed" over. Week and month streaks, the share kept, what is due and the goal's map all come
// from `periodOn`. Every day in a timeline or a period is a day number (see days.js).
import {
  dayFromNumber,
  dayNumber,
  dayNumbersOf,
  firstOfWeek,
  monthOf,
  weekNumber,
} from "./days";
import { pausesOf } from "./pauses";
import { bareRhythm, rhythmsOf } from "./rhythms";

/**
 * What a goal's periods are judged by. `days` are its checked days up to today, and `first` is the
 * earliest of them. `end` is today, or the day on which a completed goal's history ends.
 */
export const timelineOf = (goal, checkIns, today, weekStart, completedOn) => {
  const todayNumber = dayNumber(today);
  const days = new Set();
  let first = Infinity;
  let end = completedOn
    ? Math.min(dayNumber(completedOn), todayNumber)
    : todayNumber;
  for (const { date } of checkIns) {
    const day = dayNumber(date);
    // A check-in that a wrong clock has put in the future counts for nothing until its day.
    if (day > todayNumber) continue;
    days.add(day);
    if (day < first) first = day;
    if (day > end) end = day;
  }

  // The day of a change belongs to both rhythms, so its period is met under either number.
  const rhythms = rhythmsOf(goal).map((rhythm, index, all) => ({
    ...bareRhythm(rhythm),
    first: rhythm.from ? dayNumber(rhythm.from) : -Infinity,
    last: all[index + 1] ? dayNumber(all[index + 1].from) : Infinity,
  }));
  const pauses = pausesOf(goal).map(({ from, to }) => ({
    first: dayNumber(from),
    last: to ? dayNumber(to) : Infinity,
  }));
  return { days, first: Math.min(first, end), end, weekStart, rhythms, pauses };
};

export const rhythmAt = ({ rhythms }, day) =>
  rhythms.find(({ last }) => day < last);

export const isPausedBetween = ({ pauses }, first, last) =>
  pauses.some((pause) => pause.first <= last && pause.last >= first);

const boundsOf = (per, day, weekStart) => {
  if (per === "week") {
    const first = firstOfWeek(weekNumber(day, weekStart), weekStart);
    return { first, last: first + 6 };
  }
  if (per === "month") {
    const days = dayNumbersOf(monthOf(dayFromNumber(day)));
    return { first: days[0], last: days[days.length - 1] };
  }
  return { first: day, last: day };
};

const verdictOf = (timeline, per, first, last, count) => {
  const rhythms = timeline.rhythms.filter(
    (rhythm) => rhythm.first <= last && rhythm.last >= first,
  );
  const isMet = rhythms.some(
    (rhythm) => rhythm.per === per && count >= (rhythm.times ?? 1),
  );
  if (isMet) return "met";
  const holdsChange = rhythms.length > 1;
  const isExcused =
    first <= timeline.first ||
    last >= timeline.end ||
    holdsChange ||
    rhythms[0].per !== per ||
    isPausedBetween(timeline, first, last);
  return isExcused ? "passed" : "missed";
};

/** The day, week or month (`per`) that holds `day`: its `first` and `last` days, its `count` of check-ins and its `verdict`. */
export const periodOn = (timeline, per, day) => {
  const { first, last } = boundsOf(per, day, timeline.weekStart);
  let count = 0;
  for (let each = first; each <= last; each += 1)
    if (timeline.days.has(each)) count += 1;
  const verdict = verdictOf(timeline, per, first, last, count);
  return { first, last, count, verdict };
};

/** The periods that hold a day of the goal's history between `from` and `to`, oldest first. "Any time" has none. */
export const periodsBetween = (timeline, per, from, to) => {
  if (per === "any") return [];
  const periods = [];
  const lastDay = Math.min(to, timeline.end);
  let day = Math.max(from, timeline.first);
  while (day <= lastDay) {
    const period = periodOn(timeline, per, day);
    periods.push(period);
    day = period.last + 1;
  }
  return periods;
};

/**
 * Walks from the period that holds `start` until it reaches a missed one, and returns the met
 * periods on the way. `step` is -1 to walk back in time, or 1 to walk forward.
 */
export const metPeriodsFrom = (timeline, per, start, step) => {
  const met = [];
  let day = start;
  while (day >= timeline.first && day <= timeline.end) {
    const period = periodOn(timeline, per, day);
    if (period.verdict === "missed") break;
    if (period.verdict === "met") met.push(period);
    day = step < 0 ? period.first - 1 : period.last + 1;
  }
  return met;
};

/** How many of `periods` were `met`, out of those that were `judged` and not passed over. */
export const tallyOf = (periods) => ({
  met: periods.filter(({ verdict }) => verdict === "met").length,
  judged: periods.filter(({ verdict }) => verdict !== "passed").length,
});

/**
 * The tally of a year, or of any span of days, with the unit (`per`) that was in force at its end.
 * A week that lies across an edge of the span belongs to the side that has most of its days.
 */
export const tallyBetween = (timeline, from, to) => {
  const { per } = rhythmAt(timeline, Math.min(to, timeline.end));
  const periods = periodsBetween(timeline, per, from - 3, to + 3).filter(
    ({ first, last }) => (first + last) / 2 >= from && (first + last) / 2 <= to,
  );
  return { per, ...tallyOf(periods) };
};
