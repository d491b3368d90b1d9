import { yearOf } from "./days";
import { indexById, inOrder } from "./lists";
import { Refusal } from "./refusal";
import { changedFields, fieldProblems, refuseAny } from "./validation";
import { activeGoals } from "./years";

export const entryOn = (diary, date) =>
  diary.find((entry) => entry.date === date);

/** Saves the editor (see drafts.js) to its own day. Text that it did not open, from another tab, is not written over. */
export const saveEntry = (records, { opened, fields }, { now, newId }) => {
  const stored = entryOn(records.diary, fields.date);
  const changed = stored ? changedFields(opened, fields) : fields;
  if (stored && "text" in changed && stored.text !== opened.text)
    throw new Refusal("entryChanged");
  refuseAny(fieldProblems("diary", changed));
  const goals = indexById(records.goals);
  const entry = {
    ...(stored ?? { id: newId(), createdAt: now }),
    ...changed,
    updatedAt: now,
  };
  entry.text = entry.text.trim();
  if (changed.goalIds)
    entry.goalIds = changed.goalIds.filter((goalId) => goals.has(goalId));
  return { put: { diary: [entry] } };
};

/** Why the entry of `from` cannot move to `to`, or undefined. */
export const moveProblem = (diary, { from, to }) =>
  fieldProblems("diary", { date: to }).date ??
  (to !== from && entryOn(diary, to) ? { reason: "dateTaken" } : undefined);

export const moveEntry = (records, { from, to }, { now }) => {
  const entry = entryOn(records.diary, from);
  if (!entry) throw new Refusal("gone");
  refuseAny([moveProblem(records.diary, { from, to })]);
  return { put: { diary: [{ ...entry, date: to, updatedAt: now }] } };
};

export const deleteEntry = (records, { date }) => ({
  remove: { diary: records.diary.filter((entry) => entry.date === date) },
});

/**
 * The entries that link a deleted goal, without those links. A link counts only
 * while its goal exists, so a delete is whole without touching the diary. Rewriting
 * every linked entry in the same change would not fit in a nearly full store.
 */
export const unlinkedEntries = (diary, goals) => {
  const known = indexById(goals);
  return diary
    .filter(({ goalIds }) => !goalIds.every((id) => known.has(id)))
    .map((entry) => ({
      ...entry,
      goalIds: entry.goalIds.filter((id) => known.has(id)),
    }));
};

/** The goals of the entry's year, those on today's Active list, and any that it links already. */
export const linkableGoals = (records, date, linkedIds, today) => {
  const offered = new Set([
    ...linkedIds,
    ...activeGoals(records, yearOf(today), today).map(({ id }) => id),
  ]);
  return inOrder(
    records.goals.filter(
      ({ id, year }) => year === yearOf(date) || offered.has(id),
    ),
  );
};

export const firstLine = (text) =>
  text
    .trimStart()
    .slice(0, 200)
    .split(/[\r\n]/)[0];
