// A day is an ASCII Gregorian "YYYY-MM-DD" and a month is "YYYY-MM", in every
// language. Importing a moment locale switches moment globally, and some write
// other digits, so each moment here names its locale.
import moment from "moment";

const DAY = "YYYY-MM-DD";
const MS_PER_DAY = 86_400_000;

const parse = (day) => moment.utc(day, DAY, "en", true);

/** Days since 1970. Loops over history use these: a moment per date is 30 times slower. */
export const dayNumber = (day) => Date.parse(day) / MS_PER_DAY;
export const dayFromNumber = (number) =>
  new Date(number * MS_PER_DAY).toISOString().slice(0, 10);

export const addDays = (day, days) => dayFromNumber(dayNumber(day) + days);
export const daysBetween = (from, to) => dayNumber(to) - dayNumber(from);
export const yearOf = (day) => Number(day.slice(0, 4));
export const monthOf = (day) => day.slice(0, 7);
export const firstDayOf = (month) => `${month}-01`;
export const addMonths = (month, months) =>
  parse(firstDayOf(month)).add(months, "months").format("YYYY-MM");

export const monthsOf = (year) =>
  Array.from({ length: 12 }, (_, index) =>
    addMonths(`${String(year).padStart(4, "0")}-01`, index),
  );

/** 0 is Sunday. */
export const weekdayOf = (day) => new Date(day).getUTCDay();

/** Seven days whose weekdays run from `weekStart`, to label a week with. */
export const sampleWeek = (weekStart) =>
  Array.from({ length: 7 }, (_, index) =>
    addDays("2023-01-01", weekStart + index),
  );

// Years of records repeat the same few thousand days many times over.
const knownDays = new Set();

export const isDay = (value) => {
  if (knownDays.has(value)) return true;
  if (typeof value !== "string" || !/^\d{4}-\d\d-\d\d$/.test(value))
    return false;
  // An engine may read 30 February as a day in March.
  if (new Date(value).getUTCDate() !== Number(value.slice(8))) return false;
  knownDays.add(value);
  return true;
};

const TIME =
  /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d([.,]\d{1,9})?)?(Z|[+-]([01]\d|2[0-3])(:?[0-5]\d)?)?$/;

export const isDateTime = (value) =>
  typeof value === "string" &&
  TIME.test(value.slice(10)) &&
  isDay(value.slice(0, 10));

/** The day of an instant in the JavaScript engine's time zone. */
export const localDayOf = (instant) => {
  const time = new Date(instant);
  // ISO 8601 has forms that only moment reads.
  if (Number.isNaN(time.getTime()))
    return moment(instant).locale("en").format(DAY);
  return dayFromNumber(
    (time.getTime() - time.getTimezoneOffset() * 60_000) / MS_PER_DAY,
  );
};

const WEEKDAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];
const weekdayFormats = new Map();

/**
 * The day of an instant in a named zone. Intl is asked for the weekday alone,
 * which no calendar or digit setting changes.
 */
export const zonedDayOf = (instant, timeZone) => {
  if (!weekdayFormats.has(timeZone)) {
    weekdayFormats.set(
      timeZone,
      new Intl.DateTimeFormat("en-US", { weekday: "short", timeZone }),
    );
  }
  const weekday = weekdayFormats.get(timeZone).format(instant);
  const utcDay = instant.toISOString().slice(0, 10);
  return [-1, 0, 1]
    .map((offset) => addDays(utcDay, offset))
    .find((day) => weekday.startsWith(WEEKDAYS[weekdayOf(day)]));
};

/** A day in a moment locale and pattern, with ASCII digits. */
export const formatDay = (day, locale, pattern) =>
  moment
    .localeData(locale)
    .preparse(moment.utc(Date.parse(day)).locale(locale).format(pattern));

export const weekStartOf = (locale) =>
  moment.localeData(locale).firstDayOfWeek();
