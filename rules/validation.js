// The shape of every record, shared by the forms and Restore. A rule returns a
// problem ({ reason, values }, named under `errors` in the locale files) or null.
import { CATEGORIES, THEMES } from "../constants/choices";
import { MAX_LENGTH } from "../constants/limits";
import { isDateTime, isDay } from "./days";
import { Refusal } from "./refusal";

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

export const codePoints = (text) => text.replace(SURROGATE_PAIR, "_").length;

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

// Spaces, joiners, direction marks, variation selectors, fillers and the blank braille cell.
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** A typed year before this is a slip: "27" in a browser's date field is the year 27. */
const FIRST_TYPED_DAY = "1900-01-01";

/** What a form stores for typed text: trimmed, and null when nothing in it is visible. */
export const tidyText = (value) =>
  value && VISIBLE.test(value) ? value.trim() : null;

const typedProblem = (rule, field, value) => {
  if (typeof value !== "string") return rule(value);
  return /date$/i.test(field) && isDay(value) && value < FIRST_TYPED_DAY
    ? { reason: "earlyDate" }
    : rule(tidyText(value) ?? "");
};

/** The problems of a form's fields, by field, judged as they would be stored. */
export const fieldProblems = (collection, fields) => {
  const problems = {};
  for (const [field, value] of Object.entries(fields)) {
    const problem = typedProblem(SHAPES[collection][field], field, value);
    if (problem) problems[field] = problem;
  }
  return problems;
};

export const changedFields = (opened, fields) =>
  Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(opened[name]),
    ),
  );

export const refuseAny = (problems) => {
  const [problem] = Object.values(problems);
  if (problem) throw new Refusal(problem.reason, problem.values);
};

/** Each record that a rule puts passes here, so that a user's change can always be restored. */
export const requireValid = (change) => {
  for (const [collection, records] of Object.entries(change.put ?? {})) {
    for (const [field, rule] of Object.entries(SHAPES[collection] ?? {})) {
      for (const record of records) refuseAny([rule(record[field])]);
    }
  }
  return change;
};
