// Turns typed or pasted text into the sub-goals to add, each { title, done }.
import { MAX_AT_ONCE, MAX_LENGTH } from "../constants/limits";
import { readNumber } from "./numbers";
import { fieldProblems, tidyText } from "./validation";

const BULLET = /^[•◦▪▫●○■‣⁃·]\uFE0F?\s*/;
// A title can itself begin with one of these signs, as "-5 kg" does, so a space must follow it.
const DASH = /^[-*+–—](\s+|$)/;
const NUMBER = /^(\p{Nd}+)[.)](\s+|$)/u;
const CHECKBOX = /^(?:[-*+]\s+)?(\[[ xX]\](?=\s|$)|[☐□⬜☑☒✅✓✔])\uFE0F?\s*/;
const TICK = /[xX☑☒✅✓✔]/;

/**
 * Whether the lines are numbered in sequence, or all with 1. Dates such as "1. Mai" and "3.
 * Oktober" are not.
 */
const isNumbered = (titles) => {
  if (titles.length < 2 || !titles.every((title) => NUMBER.test(title)))
    return false;
  const numbers = titles.map(
    (title) => readNumber(title.match(NUMBER)[1]).value,
  );
  return (
    numbers.every((number, index) => number === numbers[0] + index) ||
    numbers.every((number) => number === 1)
  );
};

/** The lines that have text, each with its number. */
const linesOf = (text) =>
  text
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map((line, index) => ({ title: tidyText(line), line: index + 1 }))
    .filter(({ title }) => title);

const isMarked = (title) =>
  [BULLET, DASH, CHECKBOX].some((mark) => mark.test(title));

/**
 * One item for each line that has more than a list's marks. Bullets are dropped, and a checkbox
 * becomes the tick. Dashes and numbers are dropped only if every line is marked.
 */
const itemsOf = (text) => {
  const lines = linesOf(text);
  const titles = lines.map(({ title }) => title);
  let listMark = "";
  if (titles.every(isMarked)) listMark = DASH;
  if (isNumbered(titles)) listMark = NUMBER;

  return lines
    .map(({ title, line }) => {
      const unmarked = title.replace(listMark, "").replace(BULLET, "");
      const done = TICK.test(unmarked.match(CHECKBOX)?.[1] ?? "");
      return { title: tidyText(unmarked.replace(CHECKBOX, "")), done, line };
    })
    .filter(({ title }) => title);
};

const refused = (field, reason, values) => ({
  planned: [],
  problems: { [field]: { reason, values } },
});

const planOf = (items) => {
  if (!items.length) return refused("text", "required");
  if (items.length > MAX_AT_ONCE)
    return refused("text", "tooMany", { max: MAX_AT_ONCE });
  const long = items.find(
    ({ title }) => fieldProblems("subGoals", { title }).title,
  );
  if (long)
    return refused("text", "lineTooLong", {
      line: long.line,
      max: MAX_LENGTH.title,
    });
  const planned = items.map(({ title, done }) => ({ title, done }));
  return { planned, problems: {} };
};

/**
 * What the "Add sub-goal" box would add, as { planned, problems }. A single line stays as it was
 * typed, and several lines are read as a list.
 */
export const planTyped = (text) => {
  if (linesOf(text).length !== 1) return planOf(itemsOf(text));
  const problem = fieldProblems("subGoals", { title: text }).title;
  if (problem) return refused("text", problem.reason, problem.values);
  return planOf([{ title: text.trim(), done: false }]);
};

/**
 * What "Add several" would add. With no `count`, `text` is a list. With a `count`, `text` is one
 * name, which is repeated and numbered in the language's `digits`.
 */
export const planSeveral = ({ text, count }, { digits, groupingMark }) => {
  const items = itemsOf(text);
  if (!items.length || !tidyText(count)) return planOf(items);

  const length = readNumber(count, groupingMark).value;
  if (!Number.isInteger(length) || length < 1 || length > MAX_AT_ONCE)
    return refused("count", "badCount", { max: MAX_AT_ONCE });
  if (items.length > 1) return refused("count", "countWithList");
  const [item] = items;
  return planOf(
    Array.from({ length }, (_, index) => ({
      ...item,
      title: `${item.title} ${digits(index + 1)}`,
    })),
  );
};
