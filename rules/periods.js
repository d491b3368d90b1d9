// A goal's days fall into periods: days, weeks or calendar months. Each period is "met", "missed"
// or "passed" over. Streaks, the share kept, what is due, the pace and the goal's map all take that
// verdict from `periodOn`. Every day in a period is a day number (see days.js).
import {
  dayFromNumber,
  dayNumbersOf,
  firstOfWeek,
  monthOf,
  weekNumber,
} from "./days";
import { groupBy, sumOf } from "./lists";
import { overlapping } from "./timeline";

/** How many days a period weighs in the share kept. */
const WEIGHTS = { day: 1, week: 7, month: 30 };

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

/**
 * How many check-ins a period needs. One that holds a change of number needs the lower number.
 * One from a time under another unit needs the number of the rhythm that followed it.
 */
const neededIn = ({ rhythms }, per, first, last) => {
  if (per === "day") return 1;
  const ofUnit = rhythms.filter((rhythm) => rhythm.per === per);
  const nearest =
    ofUnit.find((rhythm) => rhythm.last >= first) ?? ofUnit[ofUnit.length - 1];
  const judging = [nearest, ...overlapping(ofUnit, first, last)];
  return Math.min(...judging.map(({ times }) => times));
};

/** Whether a break or a change of rhythm falls between two days. */
export const isInterrupted = ({ breaks, rhythms }, first, last) =>
  overlapping(breaks, first, last).length > 0 ||
  overlapping(rhythms, first, last).length > 1;

const isExcused = (timeline, first, last) =>
  first <= timeline.first ||
  last >= timeline.end ||
  isInterrupted(timeline, first, last);

/**
 * The day, week or month (`per`) that holds `day`. It has its `first` and `last` days, its `count`
 * of check-ins, the number `needed`, its `verdict` and, if it is met, the day that it was `metOn`.
 */
export const periodOn = (timeline, per, day) => {
  const { first, last } = boundsOf(per, day, timeline.weekStart);
  const needed = neededIn(timeline, per, first, last);
  let count = 0;
  let metOn = null;
  for (let each = first; each <= last; each += 1) {
    if (!timeline.days.has(each)) continue;
    count += 1;
    if (count === needed) metOn = each;
  }
  let verdict = "met";
  if (count < needed)
    verdict = isExcused(timeline, first, last) ? "passed" : "missed";
  return { per, first, last, count, needed, metOn, verdict };
};

export const isMet = ({ verdict }) => verdict === "met";
export const isMissed = ({ verdict }) => verdict === "missed";

/** The days, weeks or months (`per`) that hold a day between `from` and `to`, oldest first. */
export const periodsBetween = (timeline, per, from, to) => {
  const periods = [];
  let day = from;
  while (day <= to) {
    const period = periodOn(timeline, per, day);
    periods.push(period);
    day = period.last + 1;
  }
  return periods;
};

/** The goal's history between two days, each period in the unit of its own time. "Any time" has none. */
export const historyBetween = (timeline, from, to) => {
  // Two rhythms can share a week or a month, which is listed only once.
  const listedUntil = { day: -Infinity, week: -Infinity, month: -Infinity };
  return timeline.rhythms.flatMap(({ per, first, last }) => {
    if (per === "any") return [];
    const periods = periodsBetween(
      timeline,
      per,
      Math.max(from, timeline.first, first, listedUntil[per] + 1),
      Math.min(to, timeline.end, last - 1),
    );
    if (periods.length > 0) listedUntil[per] = periods[periods.length - 1].last;
    return periods;
  });
};

/** For each unit among `periods`, how many were `met`, of those that were `judged` and not passed over. */
export const talliesOf = (periods) => {
  const judged = periods.filter(({ verdict }) => verdict !== "passed");
  return [...groupBy(judged, ({ per }) => per)].map(([per, ofUnit]) => ({
    per,
    met: ofUnit.filter(isMet).length,
    judged: ofUnit.length,
  }));
};

/**
 * The tallies of a year, or of any span of days. A week that lies across an edge of the span belongs
 * to the side that has its middle day, unless the goal's history lies wholly on the other side.
 * A change of rhythm can cut such a week off outside the span, so the search begins a week earlier
 * and ends a week later.
 */
export const talliesBetween = (timeline, from, to) =>
  talliesOf(
    historyBetween(timeline, from - 7, to + 7).filter(({ first, last }) => {
      const middle = (first + last) / 2;
      const day = Math.min(Math.max(middle, timeline.first), timeline.end);
      return day >= from && day <= to;
    }),
  );

/** The percent of periods kept, or null while none is judged. Rounding never hides a miss or a met period. */
export const keptPercent = (tallies) => {
  const met = sumOf(tallies, (tally) => tally.met * WEIGHTS[tally.per]);
  const judged = sumOf(tallies, (tally) => tally.judged * WEIGHTS[tally.per]);
  if (judged === 0) return null;
  if (met === 0) return 0;
  if (met === judged) return 100;
  return Math.min(99, Math.max(1, Math.round((met * 100) / judged)));
};
