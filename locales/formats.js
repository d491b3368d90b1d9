import { formatDay, yearOf } from "../rules/days";

/** Numbers come from Intl and dates from moment. Dates take the numbers' digits, so the two agree. */
export const createFormats = (tag, { momentLocale, patterns }) => {
  const numbers = new Intl.NumberFormat(tag);
  const percents = new Intl.NumberFormat(tag, { style: "percent" });
  const digits = Array.from({ length: 10 }, (_, digit) =>
    numbers.format(digit),
  );
  const withDigits = (text) =>
    String(text).replace(/\d/g, (digit) => digits[digit]);
  const styles = {
    medium: "ll",
    weekday: "dddd",
    weekdayShort: "ddd",
    month: "MMM",
    dayOfMonth: "D",
    ...patterns,
  };
  const day = (date, style) =>
    withDigits(formatDay(date, momentLocale, styles[style]));
  return {
    /** Null is a figure that cannot be known. */
    percent: (value) => (value === null ? "–" : percents.format(value / 100)),
    number: (value) => (value === null ? "–" : numbers.format(value)),
    /** A year or a day of the month, which takes no separators. */
    digits: withDigits,
    day,
    /** The year shows only when it is not today's. */
    nearDay: (date, today) =>
      day(date, yearOf(date) === yearOf(today) ? "dayMonth" : "medium"),
  };
};
