import { addDays, dayFromNumber, dayNumber, weekdayOf } from "./days";

/** A goal's check-ins as a set of day numbers, which the rules below take as `days`. */
export const checkedDays = (checkIns, since = "") => {
  const days = new Set();
  for (const { date } of checkIns) if (date >= since) days.add(dayNumber(date));
  return days;
};

const runEndingOn = (days, last) => {
  let length = 0;
  while (days.has(last - length)) length += 1;
  return length;
};

/** Ends today, or yesterday while today is unchecked. Later days wait for their turn. */
export const currentStreak = (days, today) =>
  runEndingOn(days, dayNumber(today)) ||
  runEndingOn(days, dayNumber(today) - 1);

/** Only the latest days, but always the whole current streak: years of history are not converted for it. */
export const latestDays = (checkIns, today, span = 64) => {
  const days = checkedDays(checkIns, addDays(today, -span));
  return currentStreak(days, today) < span
    ? days
    : latestDays(checkIns, today, span * 8);
};

export const bestStreak = (days) => {
  let best = 0;
  for (const day of days) {
    if (!days.has(day + 1)) best = Math.max(best, runEndingOn(days, day));
  }
  return best;
};

/**
 * The share of days kept from the first check-in to `lastDay`. As in a streak,
 * an unchecked last day is not yet a missed one.
 */
export const historySummary = (days, lastDay) => {
  const last = dayNumber(lastDay);
  let first = last;
  let kept = 0;
  for (const day of days) {
    if (day < first) first = day;
    if (day <= last) kept += 1;
  }
  const span = last - first + (days.has(last) ? 1 : 0);
  return {
    firstDay: dayFromNumber(first),
    total: days.size,
    keptPercent:
      kept &&
      (kept === span
        ? 100
        : Math.min(99, Math.max(1, Math.round((kept * 100) / span)))),
  };
};

/** The day numbers of a heat map's page: `weeks` whole weeks, `page` pages before `lastDay`'s. */
export const heatMapPage = ({ lastDay, weekStart, weeks, page }) => {
  const lastWeek =
    dayNumber(lastDay) - ((weekdayOf(lastDay) - weekStart + 7) % 7);
  const first = lastWeek - 7 * (weeks * (page + 1) - 1);
  return { first, last: Math.min(first + 7 * weeks - 1, dayNumber(lastDay)) };
};
