// The checks on what a form holds, and on each record before it is saved.
import { isDay } from "./days";
import { Refusal } from "./refusal";
import { faultyField, SHAPES } from "./shapes";

// Matches anything but spaces, joiners, direction marks, variation selectors, fillers and the blank braille cell.
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** A typed year before this is a slip: "27" in a browser's date field is the year 27. */
const FIRST_TYPED_DAY = "1900-01-01";

/** What a form stores for typed text: trimmed, and null when nothing in it is visible. */
export const tidyText = (value) =>
  value && VISIBLE.test(value) ? value.trim() : null;

const typedProblem = (rule, field, value) => {
  if (typeof value !== "string") return rule(value);
  const isDateField = /date$/i.test(field);
  if (isDateField && isDay(value) && value < FIRST_TYPED_DAY)
    return { reason: "earlyDate" };
  return rule(tidyText(value) ?? "");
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

/** The `fields` whose values differ from those that the form was `opened` with. */
export const changedFields = (opened, fields) =>
  Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(opened[name]),
    ),
  );

/** Throws the first of `problems` that is not null, as a Refusal. */
export const refuseAny = (problems) => {
  const problem = Object.values(problems).find(Boolean);
  if (problem) throw new Refusal(problem.reason, problem.values);
};

/**
 * Refuses a field that shapes.js does not declare, because Restore would drop it. A field that one
 * of the `storedRecords()` already has is allowed, since that record could otherwise never be
 * edited again.
 */
export const refuseUnknownFields = (collection, records, storedRecords) => {
  // The records of `local` have fields of their own, and go into no backup.
  if (collection === "local") return;
  const declared = new Set(["id", ...Object.keys(SHAPES[collection])]);
  for (const record of records) {
    for (const [field, value] of Object.entries(record)) {
      if (declared.has(field) || value === undefined) continue;
      if (!storedRecords().some((stored) => stored[field] !== undefined))
        throw new Refusal("unknownField", { where: `${collection}.${field}` });
    }
  }
};

/** Returns `change`, or refuses it if a record that it puts breaks its shape and so could not be restored. */
export const requireValid = (change) => {
  for (const [collection, records] of Object.entries(change.put ?? {})) {
    for (const record of records) {
      const field = faultyField(collection, record);
      if (field) refuseAny([SHAPES[collection][field](record[field])]);
    }
  }
  return change;
};
