import { yearOf } from "./days";
import { indexById, inOrder } from "./lists";
import { Refusal } from "./refusal";
import { changedFields, fieldProblems, refuseAny } from "./validation";
import { activeGoals } from "./years";

export const entryOn = (diary, date) =>
  diary.find((entry) => entry.date === date);

/**
 * Saves the editor (see drafts.js) to its own day. The save is refused if it would write over text
 * that another browser tab has saved meanwhile.
 */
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

/** Why the entry of the day `from` cannot move to the day `to`, or undefined if it can. */
export const moveProblem = ({ diary, drafts }, { from, to }) => {
  if (to === from) return undefined;
  if (entryOn(diary, to)) return { reason: "dateTaken" };
  if (drafts.some(({ date }) => date === to)) return { reason: "dateHasDraft" };
  return fieldProblems("diary", { date: to }).date;
};

/** Moves the editor's entry to another day, and saves the editor's changes with it. */
export const moveEntry = (records, { editor, to }, context) => {
  const from = editor.fields.date;
  refuseAny([moveProblem(records, { from, to })]);
  const [saved] = saveEntry(records, editor, context).put.diary;
  return { put: { diary: [{ ...saved, date: to }] } };
};

export const deleteEntry = (records, { date }) => ({
  remove: { diary: records.diary.filter((entry) => entry.date === date) },
});

/**
 * Returns the entries that link a deleted goal, with those links taken out. The entries are saved
 * after the goal is deleted, because both changes together might not fit in a nearly full store.
 * Until then, the screens ignore a link to a goal that does not exist.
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

/** An entry can link the goals of its year, those on today's Active list, and those that it links already. */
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
