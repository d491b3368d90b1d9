// What a goal's check-ins add up to. One that a wrong clock has put in the future counts for nothing until its day.
import { LANDMARKS, RESCUE_DAYS } from "../constants/limits";
import {
  dayFromNumber,
  dayNumber,
  firstOfWeek,
  latest,
  weekNumber,
} from "./days";
import { keptPercent, landmarkReached, runEndingOn, streakOf } from "./streaks";

const weeksOf = (days, weekStart, aim) => {
  const counts = new Map();
  const met = new Set();
  for (const day of days) {
    const week = weekNumber(day, weekStart);
    counts.set(week, (counts.get(week) ?? 0) + 1);
    if (counts.get(week) === aim) met.add(week);
  }
  return { counts, met };
};

/**
 * `aim` is the goal's days a week, or null for every day. `endedOn` is the day that it was
 * completed or set aside, after which no day counts against it.
 */
export const effortOf = (checkIns, today, weekStart, aim, endedOn) => {
  const days = new Set();
  let [firstDay, lastDay] = [];
  for (const { date } of checkIns) {
    if (date > today) continue;
    days.add(dayNumber(date));
    if (!(firstDay < date)) firstDay = date;
    if (!(lastDay > date)) lastDay = date;
  }
  const now = dayNumber(today);
  const first = dayNumber(firstDay ?? today);
  const last = endedOn < today ? dayNumber(latest(endedOn, lastDay)) : now;
  const isChecked = days.has(now);
  const effort = {
    days,
    firstDay,
    lastDay,
    span: { first, last },
    total: days.size,
    isChecked,
    dayStreak: streakOf(days, now),
  };

  if (!aim) {
    const broken = days.has(now - 1) ? 0 : runEndingOn(days, now - 2);
    return {
      ...effort,
      isDue: true,
      keptPercent: days.size && keptPercent(days, first, last),
      /** The streak that checking yesterday in would make, where that alone broke a run. */
      rescue: broken >= RESCUE_DAYS ? broken + 1 + Number(isChecked) : 0,
    };
  }

  const { counts, met } = weeksOf(days, weekStart, aim);
  const weekOf = (day) => weekNumber(day, weekStart);
  const count = counts.get(weekOf(now)) ?? 0;
  return {
    ...effort,
    week: { aim, count, met, streak: streakOf(met, weekOf(now)) },
    isDue: isChecked || count < aim,
    keptPercent: days.size && keptPercent(met, weekOf(first), weekOf(last)),
    rescue: 0,
  };
};

/** How a day, by its number, is drawn. Only a day that was due, and is over, looks missed. */
export const dayState = ({ days, span, week }, day) => {
  if (days.has(day)) return "kept";
  if (day < span.first || day >= span.last) return "blank";
  return week ? "rest" : "missed";
};

/** The banner: of the goals that are due today, how many are checked. */
export const dueToday = (efforts) => ({
  done: efforts.filter(({ isChecked }) => isChecked).length,
  total: efforts.filter(({ isDue }) => isDue).length,
});

/** The landmark ({ unit, count, date }) that the check-in on `date` reached, given the effort before it. */
export const landmarkOf = ({ days, week }, date, weekStart) => {
  const day = dayNumber(date);
  if (!week) {
    const reached = landmarkReached(days, day, LANDMARKS.days);
    return (
      reached && {
        unit: "days",
        count: reached.length,
        date: dayFromNumber(reached.unit),
      }
    );
  }
  const number = weekNumber(day, weekStart);
  const isMetNow = weeksOf([...days, day], weekStart, week.aim).met.has(number);
  const reached =
    isMetNow &&
    !week.met.has(number) &&
    landmarkReached(week.met, number, LANDMARKS.weeks);
  if (!reached) return undefined;
  const begins = dayFromNumber(firstOfWeek(reached.unit, weekStart));
  return { unit: "weeks", count: reached.length, date: latest(date, begins) };
};
