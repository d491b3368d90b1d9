// The one reader of typed numbers. Intl has no parser, and on iOS Hermes lacks the
// `formatToParts` that parsing libraries are built on.
import { MAX_NUMBER } from "../constants/limits";
import { addAmounts } from "./amounts";

const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits together, from zero to nine. */
const valueOfDigit = (digit) => {
  const code = digit.codePointAt(0);
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return (code - zero) % 10;
};

/**
 * The text with ASCII digits and marks. A mark that is never a decimal mark, such as an apostrophe,
 * becomes a space.
 */
const plainText = (text) =>
  [...text.normalize("NFKC")]
    .map((char) => (DIGIT.test(char) ? valueOfDigit(char) : char))
    .join("")
    .replace(/[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, "")
    .replace(/[،、]/g, ",")
    .replace(/。/g, ".")
    .replace(/['’٬]/g, " ")
    .trim();

// How a number looks with each decimal mark. Groups have three digits, or two as in India.
const WITH_POINT =
  /^(\d*|[1-9]\d{0,2}(?:[, ]\d{2,3})*[, ]\d{3})(?:[.٫](\d*))?$/;
const WITH_COMMA =
  /^(\d*|[1-9]\d{0,2}(?:[. ]\d{2,3})*[. ]\d{3})(?:[,٫](\d*))?$/;

/** A number whose only point or comma stands before three or more digits. */
const LONE_MARK = /^\d[\d ]*([.,٫])\d{3,}$/;

const refused = (reason, values) => ({ problem: { reason, values } });

const withinLimit = (value) =>
  value > MAX_NUMBER
    ? refused("numberTooLarge", { max: MAX_NUMBER })
    : { value };

/**
 * Reads typed text as { value } or { problem }. Empty text has the value null. Either decimal mark
 * is taken. "21.097" could be a fraction or thousands, so it is taken only as thousands, and only if
 * its mark is the language's `groupingMark`.
 */
export const readNumber = (text, groupingMark) => {
  const plain = plainText(text);
  if (!plain) return { value: null };
  const [usual, other] =
    groupingMark === "." ? [WITH_COMMA, WITH_POINT] : [WITH_POINT, WITH_COMMA];
  const match = plain.match(usual) ?? plain.match(other);
  // "5²" must not pass as the "52" that it normalises to.
  if (!match || !/\d/.test(plain) || /\p{No}/u.test(text))
    return refused("notNumber");

  const [, whole, decimals = ""] = match;
  const loneMark = plain.match(LONE_MARK)?.[1];
  const groupsThousands = loneMark === groupingMark && decimals === "";
  if (loneMark && !groupsThousands) return refused("unclearMark");
  if (/[1-9]/.test(decimals.slice(2))) return refused("tooManyDecimals");
  return withinLimit(Number(`0${whole.replace(/\D/g, "")}.${decimals}0`));
};

/** Reads a day's typed `amount` and what is `added` to it, as their sum (`value`) and any `problems` by field. */
export const readDayAmount = (typed, groupingMark) => {
  const amount = readNumber(typed.amount, groupingMark);
  if (amount.problem) return { problems: { amount: amount.problem } };
  const added = readNumber(typed.added, groupingMark);
  if (added.value === null) return { value: amount.value, problems: {} };
  const { value, problem } = added.problem
    ? added
    : withinLimit(addAmounts(amount.value ?? 0, added.value));
  return problem ? { problems: { added: problem } } : { value, problems: {} };
};

/** The point or comma with which a language's `formatNumber` groups thousands. It is undefined for any other mark. */
export const groupingMarkOf = (formatNumber) =>
  formatNumber(1_000_000).match(/[.,]/)?.[0];
