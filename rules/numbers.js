// The one reader of typed numbers. Intl has no parser, and on iOS Hermes lacks the
// `formatToParts` that parsing libraries are built on.
import { MAX_NUMBER } from "../constants/limits";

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

const refused = (reason, values) => ({ problem: { reason, values } });

/**
 * Reads typed text as { value } or { problem }. Empty text has the value null. Either decimal mark
 * is taken. Where the text could have either, as "1,000" could, the language's `decimalMark` decides.
 */
export const readNumber = (text, decimalMark) => {
  const plain = plainText(text);
  if (!plain) return { value: null };
  const [usual, other] =
    decimalMark === "," ? [WITH_COMMA, WITH_POINT] : [WITH_POINT, WITH_COMMA];
  const match = plain.match(usual) ?? plain.match(other);
  // "5²" must not pass as the "52" that it normalises to.
  if (!match || !/\d/.test(plain) || /\p{No}/u.test(text))
    return refused("notNumber");

  const [, whole, decimals = ""] = match;
  if (/[1-9]/.test(decimals.slice(2))) return refused("tooManyDecimals");
  const value = Number(`0${whole.replace(/\D/g, "")}.${decimals}0`);
  return value > MAX_NUMBER
    ? refused("numberTooLarge", { max: MAX_NUMBER })
    : { value };
};

/** The decimal mark of a language, found from how its `formatNumber` writes a fraction. */
export const decimalMarkOf = (formatNumber) =>
  formatNumber(0.5).includes(",") ? "," : ".";
