// The shape of every record, shared by the forms and Restore. A rule returns a
// problem ({ reason, values }, named under `errors` in the locale files) or null.
import { CATEGORIES, THEMES } from "../constants/choices";
import { MAX_LENGTH } from "../constants/limits";
import { isDateTime, isDay } from "./days";
import { Refusal } from "./refusal";

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

const codePoints = (text) => text.replace(SURROGATE_PAIR, "_").length;

const must =
  (test, reason = "invalid") =>
  (value) =>
    test(value) ? null : { reason };
const optional = (rule) => (value) => (value == null ? null : rule(value));
const oneOf = (choices) => must((value) => choices.includes(value));
const between = (min, max) =>
  must((value) => Number.isInteger(value) && value >= min && value <= max);

const text = (max) => (value) => {
  if (typeof value !== "string") return { reason: "invalid" };
  return value.length > max && codePoints(value) > max
    ? { reason: "tooLong", values: { max } }
    : null;
};
const filledText = (max) => (value) =>
  text(max)(value) ?? (value.trim() ? null : { reason: "required" });

const isId = (value) => typeof value === "string" && value !== "";
const id = must(isId);
const day = must(isDay, "invalidDate");
const dateTime = must(isDateTime);
const order = must(Number.isInteger);
const title = filledText(MAX_LENGTH.title);
const note = optional(text(MAX_LENGTH.note));

export const SHAPES = {
  goals: {
    id,
    year: between(1, 9999),
    title,
    description: optional(text(MAX_LENGTH.description)),
    category: optional(oneOf(CATEGORIES)),
    color: must(
      (value) =>
        typeof value === "string" &&
        /^#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$/i.test(value),
    ),
    targetDate: optional(day),
    status: oneOf(["active", "completed"]),
    completedAt: optional(dateTime),
    order,
    createdAt: dateTime,
    updatedAt: dateTime,
  },
  subGoals: {
    id,
    goalId: id,
    title,
    done: oneOf([true, false]),
    doneAt: optional(dateTime),
    order,
  },
  checkIns: { id, goalId: id, date: day, note, createdAt: dateTime },
  achievements: {
    id,
    goalId: optional(id),
    type: oneOf(["goal_completed", "milestone"]),
    date: day,
    note,
  },
  diary: {
    id,
    date: day,
    text: filledText(MAX_LENGTH.diary),
    mood: optional(between(1, 5)),
    goalIds: must((value) => Array.isArray(value) && value.every(isId)),
    createdAt: dateTime,
    updatedAt: dateTime,
  },
  settings: {
    theme: oneOf(THEMES),
    language: optional(text(MAX_LENGTH.title)),
    weekStart: optional(between(0, 6)),
    lastBackupAt: optional(dateTime),
  },
};

/** What a form stores for typed text: trimmed, and null when blank. */
export const tidyText = (value) => value?.trim() || null;

/** The problems of a form's fields, by field, judged as they would be stored. */
export const fieldProblems = (collection, fields) => {
  const problems = {};
  for (const [field, value] of Object.entries(fields)) {
    const problem = SHAPES[collection][field](
      typeof value === "string" ? value.trim() : value,
    );
    if (problem) problems[field] = problem;
  }
  return problems;
};

export const refuseAny = (problems) => {
  const [problem] = Object.values(problems);
  if (problem) throw new Refusal(problem.reason, problem.values);
};

/** Every record passes here before it is saved, so whatever is stored can be restored. */
export const requireValid = (change) => {
  for (const [collection, records] of Object.entries(change.put ?? {})) {
    for (const [field, rule] of Object.entries(SHAPES[collection])) {
      for (const record of records) refuseAny([rule(record[field])]);
    }
  }
  return change;
};
