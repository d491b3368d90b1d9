// The shape of every record, shared by the forms, the store and Restore. Each field has a test,
// which returns a problem ({ reason, values }, named under `errors` in the locale files) or null. A
// shape never gets stricter: what one version stored, every later one must read.
import {
  CATEGORIES,
  COUNT_KINDS,
  PAUSE_KINDS,
  RHYTHM_KINDS,
  THEMES,
} from "../constants/choices";
import { MAX_LENGTH, MAX_NUMBER } from "../constants/limits";
import { hundredths } from "./amounts";
import { isDateTime, isDay } from "./days";
import { rhythmProblem } from "./rhythms";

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

const isAmount = (value) =>
  typeof value === "number" &&
  value >= 0 &&
  value <= MAX_NUMBER &&
  hundredths(value) / 100 === value;
const amount = must(isAmount);

export const unitProblem = optional(text(MAX_LENGTH.unit));

/** Where the latest amount counts, the start and the target give the direction, so they must differ. */
const hasDirection = ({ kind, target, before }) =>
  kind === "latest" ? before != null && before !== target : target > 0;

const count = (value) =>
  optional(oneOf(COUNT_KINDS))(value.kind) ??
  amount(value.target) ??
  unitProblem(value.unit) ??
  optional(amount)(value.before) ??
  must(hasDirection)(value);

/**
 * Tests a list. Each item must pass `rule`, and also `follows(item, previous)` if that is given.
 * `previous` is undefined for the first item.
 */
const listOf = (rule, follows) => (items) => {
  if (!Array.isArray(items)) return { reason: "invalid" };
  for (const [index, item] of items.entries()) {
    const problem = rule(item ?? {});
    if (problem) return problem;
    if (follows && !follows(item, items[index - 1]))
      return { reason: "outOfOrder" };
  }
  return null;
};

const rhythms = listOf(
  (rhythm) =>
    oneOf(RHYTHM_KINDS)(rhythm.per) ??
    optional(day)(rhythm.from) ??
    optional(listOf(between(0, 6)))(rhythm.weekdays) ??
    rhythmProblem(rhythm),
  ({ from }, previous) => {
    if (!previous) return !from;
    return Boolean(from) && (!previous.from || previous.from < from);
  },
);

/** A pause from before format 4 has no `kind`. */
export const pauseKindOf = ({ kind, to }) =>
  kind ?? (to ? "time_off" : "set_aside");

const pauseList = listOf(
  (pause) =>
    optional(oneOf(PAUSE_KINDS))(pause.kind) ??
    day(pause.from) ??
    (pauseKindOf(pause) === "set_aside" ? optional(day) : day)(pause.to),
  ({ from, to }, previous) => {
    if (to && to < from) return false;
    return !previous || previous.from <= from;
  },
);

/** Pauses may overlap, but time off never overlaps time off, and only one pause can have no end. */
const pausesFitTogether = (list) => {
  const timeOff = list.filter((pause) => pauseKindOf(pause) === "time_off");
  return (
    timeOff.slice(1).every(({ from }, index) => timeOff[index].to < from) &&
    list.filter(({ to }) => !to).length <= 1
  );
};

const pauses = (list) =>
  pauseList(list) ?? must(pausesFitTogether, "outOfOrder")(list);

/** The collections that go into a backup, goals first. */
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
    startDate: optional(day),
    targetDate: optional(day),
    rhythms: optional(rhythms),
    weekStart: optional(between(0, 6)),
    pauses: optional(pauses),
    count: optional(count),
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
    doneOn: optional(day),
    order,
  },
  checkIns: {
    id,
    goalId: id,
    date: day,
    note,
    amount: optional(amount),
    createdAt: dateTime,
  },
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
  /** Text that could not be read. It goes into every backup until the user discards it. */
  unreadable: { id, part: id, text: text(Infinity) },
  /** Diary drafts, dismissed notices and the reminder's time. */
  local: { id },
};

export const COLLECTIONS = Object.keys(SHAPES);

export const RECORD_LISTS = Object.keys(BACKED_UP).filter(
  (name) => name !== "settings",
);

/** A null `language` or `weekStart` follows the device. */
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
