// Turns what was typed and chosen in the goal form into a goal's fields.
import { hasAmount } from "./amounts";
import { isLatest } from "./measure";
import { readNumber } from "./numbers";
import { rhythmProblem } from "./rhythms";
import { unitProblem } from "./shapes";
import { fieldProblems, tidyText } from "./validation";

/** What is wrong with a count's two numbers taken together, by field. */
const directionProblems = (kind, target, before) => {
  if (isLatest({ kind })) {
    if (before === null) return { before: { reason: "required" } };
    return before === target ? { before: { reason: "startIsTarget" } } : {};
  }
  if (before !== null && before > 0 && before >= target)
    return { before: { reason: "startPastTarget" } };
  return target === 0 ? { target: { reason: "zeroTarget" } } : {};
};

/** Reads the typed `target`, `unit` and start (`before`) as { count, problems }. With none of them, the count is null. */
export const readCount = (typed, groupingMark) => {
  const { kind } = typed;
  const target = readNumber(typed.target, groupingMark);
  const before = readNumber(typed.before, groupingMark);
  const unit = tidyText(typed.unit);
  if (target.value === null) {
    const isBegun = unit !== null || before.value !== null;
    const problems = isBegun ? { target: { reason: "needsTarget" } } : {};
    return { count: null, problems };
  }

  const areNumbers = !target.problem && !before.problem;
  const problems = areNumbers
    ? directionProblems(kind, target.value, before.value)
    : {};
  if (target.problem) problems.target = target.problem;
  if (unitProblem(unit)) problems.unit = unitProblem(unit);
  if (before.problem) problems.before = before.problem;
  if (Object.keys(problems).length) return { count: null, problems };

  const count = { target: target.value, unit, before: before.value ?? 0 };
  if (isLatest({ kind })) count.kind = kind;
  return { count, problems };
};

/**
 * `fields` are all the form's values, and `toSave` are those to store. The result has the goal's
 * fields to store (`saved`), any new `rhythm`, the `count` as it was read, and the `problems` by
 * field. Only what is to be stored can have a problem, so any goal can be renamed.
 */
export const readGoalForm = (fields, toSave, groupingMark) => {
  const { rhythm, target, unit, before, kind, ...saved } = toSave;
  const problems = fieldProblems("goals", saved);
  if (rhythm && rhythmProblem(rhythm)) problems.rhythm = rhythmProblem(rhythm);

  const { startDate, targetDate } = fields;
  const savesDate = saved.startDate || saved.targetDate;
  if (savesDate && startDate && targetDate && startDate > targetDate)
    problems.startDate ??= { reason: "startAfterTarget" };

  const { count, problems: countProblems } = readCount(fields, groupingMark);
  if ([target, unit, before, kind].some((value) => value !== undefined)) {
    saved.count = count;
    Object.assign(problems, countProblems);
  }
  return { saved, rhythm, count, problems };
};

/** Whether a new `count` reads the goal's check-ins in another way than its present count does. */
export const changesKind = (goal, count, checkIns) =>
  Boolean(goal.count) &&
  checkIns.length > 0 &&
  isLatest(goal.count) !== isLatest(count);

/** How many check-ins have no amount to add up, where a new `count` gives the goal its first unit. */
export const checkInsWithoutAmount = (goal, count, checkIns) => {
  if (goal.count?.unit || !count.unit || isLatest(count)) return 0;
  return checkIns.filter((checkIn) => !hasAmount(checkIn)).length;
};
