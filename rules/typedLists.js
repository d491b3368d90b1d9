// Turns typed or pasted text into the sub-goals to add, each { title, done }.
import { MAX_AT_ONCE, MAX_LENGTH } from "../constants/limits";
import { readNumber } from "./numbers";
import { fieldProblems, tidyText } from "./validation";

const BULLET = /^[-*+•◦▪–]\s+/;
const NUMBER = /^(\p{Nd}+)[.)]\s+/u;
const CHECKBOX = /^(?:[-*+•]\s+)?\[([ xX])\]\s+/;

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

/**
 * One item for each line with text. Bullets or numbers are dropped if every line has one, and a
 * checkbox becomes the tick.
 */
const itemsOf = (text) => {
  const lines = text
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map((line, index) => ({ title: tidyText(line), line: index + 1 }))
    .filter(({ title }) => title);
  const titles = lines.map(({ title }) => title);
  let listMark = "";
  if (titles.every((title) => BULLET.test(title))) listMark = BULLET;
  if (isNumbered(titles)) listMark = NUMBER;

  return lines.map(({ title, line }) => {
    const unmarked = title.replace(listMark, "");
    const box = unmarked.match(CHECKBOX)?.[1];
    const done = box === "x" || box === "X";
    return { title: unmarked.replace(CHECKBOX, ""), done, line };
  });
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
  const items = itemsOf(text);
  if (items.length !== 1) return planOf(items);
  const problem = fieldProblems("subGoals", { title: text }).title;
  if (problem) return refused("text", problem.reason, problem.values);
  return planOf([{ title: text.trim(), done: false }]);
};

/**
 * What "Add several" would add. With no `count`, `text` is a list. With a `count`, `text` is one
 * name, which is repeated and numbered in the language's `digits`.
 */
export const planSeveral = ({ text, count }, { digits, decimalMark }) => {
  const items = itemsOf(text);
  if (!items.length || !tidyText(count)) return planOf(items);

  const length = readNumber(count, decimalMark).value;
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
