// The shape of every record, shared by the forms, the store and Restore. A rule returns a
// problem ({ reason, values }, named under `errors` in the locale files) or null. A shape
// never gets stricter: what one version stored, every later one must read.
import { CATEGORIES, THEMES } from "../constants/choices";
import { MAX_LENGTH } from "../constants/limits";
import { isDateTime, isDay } from "./days";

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

/** Every collection is named here, and nowhere else. These go into a backup, goals first. */
const BACKED_UP = {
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
    daysPerWeek: optional(between(1, 6)),
    setAsideOn: optional(day),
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

export const SHAPES = {
  ...BACKED_UP,
  /** Text that could not be read, kept for the next backup. */
  unreadable: { id, part: id, text: text(Infinity) },
  /** Drafts and dismissed notices. */
  local: { id },
};

export const COLLECTIONS = Object.keys(SHAPES);

export const RECORD_LISTS = Object.keys(BACKED_UP).filter(
  (name) => name !== "settings",
);

/** Null follows the device. */
export const DEFAULT_SETTINGS = {
  ...Object.fromEntries(Object.keys(SHAPES.settings).map((key) => [key, null])),
  id: "settings",
  theme: "system",
};

const RULES = Object.fromEntries(
  COLLECTIONS.map((name) => [name, Object.entries(SHAPES[name])]),
);

/** The first field of `record` that breaks its shape, if any. */
export const faultyField = (collection, record) =>
  RULES[collection].find(([field, rule]) => rule(record?.[field]))?.[0];

/** A record's known fields, untouched. */
export const knownFields = (collection, record) => {
  const known = {};
  for (const [field] of RULES[collection])
    if (record[field] !== undefined) known[field] = record[field];
  return known;
};
