// A timeline is what a goal's days are judged by. Every day in it is a day number (see days.js).
import { dayNumber, firstDayOfYear, localDayOf } from "./days";
import { countMeasure } from "./measure";
import { pausesOf } from "./pauses";
import { bareRhythm, rhythmsOf } from "./rhythms";

/**
 * A goal starts on its start date, or else when it was made or first checked, but not before its
 * year. One that a wrong clock says was made in the future does not wait for that day.
 */
const startOf = ({ startDate, createdAt, year }, firstChecked, today) => {
  if (startDate) return dayNumber(startDate);
  const begun = Math.min(dayNumber(localDayOf(createdAt)), firstChecked, today);
  return Math.max(begun, dayNumber(firstDayOfYear(year)));
};

/**
 * The stretches in which a goal asks for nothing: its pauses, the days before its start date, and
 * the days after the target date of a count that is reached. Only a pause has a `kind`.
 */
const breaksOf = (goal, checkIns, today) => {
  const { startDate, targetDate, count } = goal;
  const breaks = pausesOf(goal).map(({ from, to, kind }) => ({
    first: dayNumber(from),
    last: to ? dayNumber(to) : Infinity,
    kind,
  }));
  if (startDate)
    breaks.push({ first: -Infinity, last: dayNumber(startDate) - 1 });
  if (targetDate && count && countMeasure(count, checkIns, today).isReached)
    breaks.push({ first: dayNumber(targetDate) + 1, last: Infinity });
  return breaks;
};

/**
 * `days` are the goal's checked days up to today, and `first` is the earliest of them. `end` is
 * today, or the day on which a completed goal's history ends. `weekStart` is the first weekday in
 * force, which only a goal without its own follows.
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
  return {
    days,
    first: Math.min(first, end),
    start: startOf(goal, first, todayNumber),
    end,
    weekStart: goal.weekStart ?? weekStart,
    rhythms,
    breaks: breaksOf(goal, checkIns, today),
  };
};

export const rhythmAt = ({ rhythms }, day) =>
  rhythms.find(({ last }) => day < last);

/** The `stretches`, such as a timeline's rhythms or breaks, that hold a day from `first` to `last`. */
export const overlapping = (stretches, first, last = first) =>
  stretches.filter((stretch) => stretch.first <= last && stretch.last >= first);
