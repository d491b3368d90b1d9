import { formatDay, yearOf } from "../rules/days";

/** Stands for a figure that cannot be known, because its records are damaged. Such a figure is null. */
export const UNKNOWN = "–";

// An Intl.NumberFormat is slow to make on a phone, so each language has one.
const numberFormats = new Map();

/** A number as the language `tag` writes it, with up to two decimals. */
export const formatNumber = (value, tag) => {
  if (value === null) return UNKNOWN;
  if (!numberFormats.has(tag)) {
    numberFormats.set(
      tag,
      new Intl.NumberFormat(tag, { maximumFractionDigits: 2 }),
    );
  }
  return numberFormats.get(tag).format(value);
};

/** Numbers come from Intl and dates from moment. Dates take the numbers' digits, so the two agree. */
export const createFormats = (tag, { momentLocale, patterns }) => {
  const number = (value) => formatNumber(value, tag);

  /** "8.5 km", or the number alone with no unit. */
  const amount = (value, unit) =>
    unit ? `${number(value)} ${unit}` : number(value);

  const percents = new Intl.NumberFormat(tag, { style: "percent" });
  const percent = (value) =>
    value === null ? UNKNOWN : percents.format(value / 100);

  const localDigits = Array.from({ length: 10 }, (_, digit) => number(digit));
  /** Changes the digits alone. This suits a year or a day of the month, which takes no separators. */
  const digits = (text) =>
    String(text).replace(/\d/g, (digit) => localDigits[digit]);

  const styles = {
    medium: "ll",
    weekday: "dddd",
    weekdayShort: "ddd",
    month: "MMM",
    ...patterns,
  };
  const day = (date, style) =>
    digits(formatDay(date, momentLocale, styles[style]));

  /** Writes a date, with its year only if that is not today's year. */
  const nearDay = (date, today) =>
    day(date, yearOf(date) === yearOf(today) ? "dayMonth" : "medium");

  return { number, amount, percent, digits, day, nearDay };
};
