import { formatDay, yearOf } from "../rules/days";

/** Stands for a figure that cannot be known, because its records are damaged. Such a figure is null. */
export const UNKNOWN = "–";

const MONEY = {
  style: "currency",
  currency: "EUR",
  currencyDisplay: "narrowSymbol",
};

const NUMBER_STYLES = {
  plain: { maximumFractionDigits: 2 },
  percent: { style: "percent" },
  money: MONEY,
  wholeMoney: { ...MONEY, minimumFractionDigits: 0 },
};

// An Intl.NumberFormat is slow to make on a phone, so each language has one for each style.
const numberFormats = new Map();

/** A number as the language `tag` writes it, with up to two decimals. */
export const formatNumber = (value, tag, style = "plain") => {
  if (value === null) return UNKNOWN;
  const key = `${tag} ${style}`;
  if (!numberFormats.has(key))
    numberFormats.set(key, new Intl.NumberFormat(tag, NUMBER_STYLES[style]));
  return numberFormats.get(key).format(value);
};

/** Whether a unit is a currency's sign, such as "£" or "R$". */
const isCurrency = (unit) => Boolean(unit) && /^[A-Z]{0,2}\p{Sc}$/u.test(unit);

/** Numbers come from Intl and dates from moment. Dates take the numbers' digits, so the two agree. */
export const createFormats = (tag, { momentLocale, patterns }, rtl) => {
  const number = (value) => formatNumber(value, tag);

  /** Intl knows currencies only by their codes, so the user's `sign` takes the place of the euro's. */
  const money = (value, sign) => {
    const style = Number.isInteger(value) ? "wholeMoney" : "money";
    return formatNumber(value, tag, style).replace(/€|EUR/, () => sign);
  };

  // A unit in Latin letters would turn a right-to-left sentence round, unless U+200F stands on each side.
  const mark = rtl ? "\u200F" : "";

  /** "8.5 km" or "$100", or the number alone with no unit. */
  const amount = (value, unit) => {
    if (isCurrency(unit)) return money(value, unit);
    return unit ? `${mark}${number(value)} ${unit}${mark}` : number(value);
  };

  /** The first of two amounts that share a unit, as in "350 of 1,000 km" or "$20 of $60". */
  const firstAmount = (value, unit) =>
    isCurrency(unit) ? money(value, unit) : number(value);

  const percent = (value) =>
    value === null ? UNKNOWN : formatNumber(value / 100, tag, "percent");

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

  return { number, amount, firstAmount, percent, digits, day, nearDay };
};
