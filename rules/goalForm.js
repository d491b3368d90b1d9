// Turns what was typed and chosen in the goal form into a goal's fields.
import { readNumber } from "./numbers";
import { rhythmProblem } from "./rhythms";
import { unitProblem } from "./shapes";
import { fieldProblems, tidyText } from "./validation";

/** Reads the typed `target`, `unit` and amount done `before` as { count, problems }. With no target, the count is null. */
export const readCount = (typed, decimalMark) => {
  const target = readNumber(typed.target, decimalMark);
  const before = readNumber(typed.before, decimalMark);
  const unit = tidyText(typed.unit);
  if (target.value === null) return { count: null, problems: {} };

  const problems = {};
  if (target.problem) problems.target = target.problem;
  if (target.value === 0) problems.target = { reason: "zeroTarget" };
  if (unitProblem(unit)) problems.unit = unitProblem(unit);
  if (before.problem) problems.before = before.problem;
  if (Object.keys(problems).length) return { count: null, problems };
  return {
    count: { target: target.value, unit, before: before.value ?? 0 },
    problems,
  };
};

/**
 * `fields` are all the form's values, and `toSave` are those to store. The result has the goal's
 * fields to store (`saved`), any new `rhythm`, the `count` as it was read, and the `problems` by
 * field.
 */
export const readGoalForm = (fields, toSave, decimalMark) => {
  const { rhythm, target, unit, before, ...plain } = toSave;
  const { count, problems: countProblems } = readCount(fields, decimalMark);
  const problems = { ...fieldProblems("goals", plain), ...countProblems };
  if (rhythm && rhythmProblem(rhythm)) problems.rhythm = rhythmProblem(rhythm);
  const savesCount = [target, unit, before].some((text) => text !== undefined);
  const saved = savesCount ? { ...plain, count } : plain;
  return { saved, rhythm, count, problems };
};
