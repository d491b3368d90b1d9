// A day is an ASCII Gregorian "YYYY-MM-DD" and a month is "YYYY-MM", in every
// language. Importing a moment locale switches moment globally, and some write
// other digits, so each moment here names its locale.
import moment from "moment";

const DAY = "YYYY-MM-DD";
export const MS_PER_DAY = 86_400_000;

const parse = (day) => moment.utc(day, DAY, "en", true);

// Years of records repeat the same few thousand days many times over.
const dayNumbers = new Map();
const validDays = new Set();

/** Days since 1970. Loops over history use these: a moment per date is 30 times slower. */
export const dayNumber = (day) => {
  let number = dayNumbers.get(day);
  if (number === undefined) {
    number = Date.parse(day) / MS_PER_DAY;
    dayNumbers.set(day, number);
  }
  return number;
};
export const dayFromNumber = (number) =>
  new Date(number * MS_PER_DAY).toISOString().slice(0, 10);

export const addDays = (day, days) => dayFromNumber(dayNumber(day) + days);
export const daysBetween = (from, to) => dayNumber(to) - dayNumber(from);
export const yearOf = (day) => Number(day.slice(0, 4));
export const monthOf = (day) => day.slice(0, 7);
export const firstDayOf = (month) => `${month}-01`;
export const addMonths = (month, months) =>
  parse(firstDayOf(month)).add(months, "months").format("YYYY-MM");

/** 29 February becomes the 28th in a year that is not a leap year. */
export const addYears = (day, years) =>
  parse(day).add(years, "years").format(DAY);

/** A year as the four digits that its days begin with. */
export const yearName = (year) => String(year).padStart(4, "0");

export const firstDayOfYear = (year) => `${yearName(year)}-01-01`;
export const lastDayOfYear = (year) => `${yearName(year)}-12-31`;

export const monthsOf = (year) =>
  Array.from(
    { length: 12 },
    (_, index) => `${yearName(year)}-${String(index + 1).padStart(2, "0")}`,
  );

/** The day numbers of a month. */
export const dayNumbersOf = (month) => {
  const first = dayNumber(firstDayOf(month));
  // Adding 31 days lands on the 1st after a month of 31 days, on the 2nd after 30, and so on.
  const dayOfNextMonth = new Date((first + 31) * MS_PER_DAY).getUTCDate();
  const length = 32 - dayOfNextMonth;
  return Array.from({ length }, (_, index) => first + index);
};

/** Weeks since 1970, for a day number. Day 0 was a Thursday. */
export const weekNumber = (number, weekStart) =>
  Math.floor((number + 4 - weekStart) / 7);
export const firstOfWeek = (week, weekStart) => week * 7 - 4 + weekStart;

export const earliest = (...days) => days.filter(Boolean).sort()[0];
export const latest = (...days) => days.filter(Boolean).sort().pop();

/** An instant that is on `day` in the engine's time zone, and in those near it. */
export const noonOf = (day) => new Date(`${day}T12:00:00`).toISOString();

/** 0 is Sunday. */
export const weekdayOf = (day) => new Date(day).getUTCDay();
export const weekdayOfNumber = (number) =>
  new Date(number * MS_PER_DAY).getUTCDay();

/** Seven days whose weekdays run from `weekStart`, to label a week with. */
export const sampleWeek = (weekStart) =>
  Array.from({ length: 7 }, (_, index) =>
    addDays("2023-01-01", weekStart + index),
  );

const DAY_OF_EVERY_MONTH = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])$/;

/** Whether `text` is a real day. A JavaScript engine may read 30 February as a day in March. */
const survivesParsing = (text) =>
  /^\d{4}-\d\d-\d\d$/.test(text) &&
  new Date(text).getUTCDate() === Number(text.slice(8));

/** The app tests the date of every check-in at start-up, so only days after the 28th are parsed. */
export const isDay = (value) => {
  if (validDays.has(value)) return true;
  if (typeof value !== "string") return false;
  const isValid = DAY_OF_EVERY_MONTH.test(value) || survivesParsing(value);
  if (isValid) validDays.add(value);
  return isValid;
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
