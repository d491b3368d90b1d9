import { MAX_AT_ONCE, MAX_LENGTH } from "../constants/limits";
import { ownedBy, requireActiveGoal, requireRecord } from "./goals";
import { indexById, nextOrder, reordered } from "./lists";
import { fieldProblems, tidyText } from "./validation";

const requireEditable = (records, id) => {
  const subGoal = requireRecord(records.subGoals, id);
  requireActiveGoal(records, subGoal.goalId);
  return subGoal;
};

const put = (subGoals) => ({ put: { subGoals } });

export const addSubGoals = (records, { goalId, titles }, { newId }) => {
  requireActiveGoal(records, goalId);
  const first = nextOrder(ownedBy(records.subGoals, goalId));
  return put(
    titles.map((title, index) => ({
      id: newId(),
      goalId,
      title: title.trim(),
      done: false,
      doneAt: null,
      order: first + index,
    })),
  );
};

export const renameSubGoal = (records, { id, title }) =>
  put([{ ...requireEditable(records, id), title: title.trim() }]);

/** As with a check-in, the tap reverses what was `shown`. */
export const toggleSubGoal = (records, { id }, { now, shown }) => {
  const done = !requireRecord(shown.subGoals, id).done;
  const subGoal = requireEditable(records, id);
  return subGoal.done === done
    ? {}
    : put([{ ...subGoal, done, doneAt: done ? now : null }]);
};

export const moveSubGoal = (records, { id, targetId }) => {
  const { goalId } = requireEditable(records, id);
  return put(reordered(ownedBy(records.subGoals, goalId), id, targetId));
};

export const deleteSubGoal = (records, { id }) => ({
  remove: { subGoals: [requireEditable(records, id)] },
});

export const undeleteSubGoal = (records, { subGoal }) => {
  requireActiveGoal(records, subGoal.goalId);
  return put([subGoal]);
};

export const unaddSubGoals = (records, { goalId, added }) => {
  requireActiveGoal(records, goalId);
  const ids = indexById(added);
  return {
    remove: { subGoals: records.subGoals.filter(({ id }) => ids.has(id)) },
  };
};

const BULLET = /^[-*•◦▪–]\s+(\[[ xX]\]\s+)?/;

// Arabic, Persian, Devanagari and full-width digits end in the same four bits as their value, or six higher.
const numberOf = (text) =>
  Number(
    text
      .normalize("NFKC")
      .replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) % 16)
      .replace(/[०-९]/g, (digit) => (digit.charCodeAt(0) % 16) - 6)
      .match(/^\s*\d+\s*$/) ?? NaN,
  );

/**
 * "Add several": `text` is a list, a title a line, or with a `count` one name to number by
 * `digits`. Gives { titles, problems }. Bullets go if every line has one.
 */
export const plannedTitles = ({ text, count }, digits) => {
  const refused = (field, reason, values) => ({
    titles: [],
    problems: { [field]: { reason, values } },
  });
  const lines = text
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map((line, index) => ({ title: tidyText(line), line: index + 1 }))
    .filter(({ title }) => title);
  if (!lines.length) return refused("text", "required");
  if (lines.length > MAX_AT_ONCE)
    return refused("text", "tooMany", { max: MAX_AT_ONCE });

  let planned = lines.every(({ title }) => BULLET.test(title))
    ? lines.map((it) => ({ ...it, title: it.title.replace(BULLET, "") }))
    : lines;
  if (tidyText(count)) {
    const length = numberOf(count);
    if (!(length >= 1 && length <= MAX_AT_ONCE))
      return refused("count", "badCount", { max: MAX_AT_ONCE });
    if (lines.length > 1) return refused("count", "countWithList");
    const [{ title, line }] = planned;
    planned = Array.from({ length }, (_, index) => ({
      title: `${title} ${digits(index + 1)}`,
      line,
    }));
  }

  const long = planned.find(
    ({ title }) => fieldProblems("subGoals", { title }).title,
  );
  return long
    ? refused("text", "lineTooLong", { line: long.line, max: MAX_LENGTH.title })
    : { titles: planned.map(({ title }) => title), problems: {} };
};
