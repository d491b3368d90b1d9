// What the forms ask beyond a record's shape.
import { isDay } from "./days";
import { Refusal } from "./refusal";
import { faultyField, SHAPES } from "./shapes";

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
    for (const record of records) {
      const field = faultyField(collection, record);
      if (field) refuseAny([SHAPES[collection][field](record[field])]);
    }
  }
  return change;
};
