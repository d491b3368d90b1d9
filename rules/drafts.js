// The diary's editor is { opened, fields }: a day's entry as it was opened, and as it is typed now.
// A draft is a copy of an editor with unsaved changes, stored in the `local` collection. Each day
// has its own draft, so opening one day never loses the text of another.
import { isDay } from "./days";
import { entryOn } from "./diary";
import { changedFields } from "./validation";

const fieldsOn = (diary, date) => {
  const { text = "", mood = null, goalIds = [] } = entryOn(diary, date) ?? {};
  return { date, text, mood, goalIds };
};

/** A draft from format 1 names its entry, and may hold a half-typed date. */
const dayOfDraft = ({ entryId, fields }, diary, today) => {
  const entry = entryId && diary.find(({ id }) => id === entryId);
  if (entry) return entry.date;
  return isDay(fields.date) ? fields.date : today;
};

/** A draft that storage refused is newer than its day's stored one, so it comes first. */
export const withUnstoredDrafts = ({ diary, local }, unstored) => ({
  diary,
  local: [...unstored, ...local],
});

/** Every draft, with its `date`. */
export const draftsOf = ({ local, diary }, today) =>
  local
    .filter(({ fields }) => fields)
    .map((draft) => ({ ...draft, date: dayOfDraft(draft, diary, today) }));

export const draftsOn = (records, date, today) =>
  draftsOf(records, today).filter((draft) => draft.date === date);

/** The fields that the user has changed. An editor that `isUntouched` has none, even if the app has linked a goal in it. */
export const changesOf = ({ opened, fields, isUntouched }) =>
  isUntouched ? {} : changedFields(opened, fields);

export const hasChanges = (editor) => Object.keys(changesOf(editor)).length > 0;

/**
 * Applies the editor's changes to the entry as it is stored now. If a Restore or another browser
 * tab has given the entry a new text, that text stands above the typed one and `isMerged` is true.
 */
export const rebased = (diary, { opened, fields }) => {
  const stored = fieldsOn(diary, fields.date);
  const changed = changedFields(opened, fields);
  const isNewText = stored.text !== "" && stored.text !== opened.text;
  const isMerged =
    isNewText && "text" in changed && changed.text.trim() !== stored.text;
  if (isMerged) changed.text = `${stored.text}\n\n${changed.text}`;
  return { opened: stored, fields: { ...stored, ...changed }, isMerged };
};

/**
 * The editor for a day. It holds the day's draft, or else its entry, or else nothing. An editor
 * that opens from a draft remembers that draft's fields as `kept`.
 */
export const editorOn = (records, date, today) => {
  const [draft] = draftsOn(records, date, today);
  const stored = fieldsOn(records.diary, date);
  if (!draft) return { opened: stored, fields: stored };
  // A draft from format 1 has no `opened`.
  const opened = draft.opened ?? (draft.entryId ? stored : fieldsOn([], date));
  const fields = { ...draft.fields, date };
  const editor = rebased(records.diary, { opened, fields });
  return { ...editor, kept: editor.fields };
};

/** Links a goal on the user's behalf. That alone is not a change to keep or to ask about. */
export const withLinkedGoal = (editor, goalId) => {
  const goalIds = [...new Set([...editor.fields.goalIds, goalId])];
  return {
    ...editor,
    fields: { ...editor.fields, goalIds },
    isUntouched: !hasChanges(editor),
  };
};

/**
 * Gives the `next` editor after the user chooses another date. What was typed for a new entry since
 * the editor opened comes along to a day with no entry and no draft. A draft that was kept earlier
 * stays on its own day, as the editor `left`. If the typing cannot come along, `leavesChanges` is
 * true, and the user must be asked about it.
 */
export const withDate = (records, editor, date, today) => {
  const { opened, fields, kept = opened, isUntouched } = editor;
  const chosen = editorOn(records, date, today);
  const left = { opened, fields: kept };
  const isNewEntry = opened.text === "";
  const isFreeDay = chosen.opened.text === "" && !chosen.kept;

  if (isNewEntry && isFreeDay && fields.text.startsWith(kept.text)) {
    const text = fields.text.slice(kept.text.length).trimStart();
    const typed = { ...chosen.fields, ...changedFields(kept, fields), text };
    const next = { opened: chosen.opened, fields: typed, isUntouched };
    return { next, left, leavesChanges: false };
  }
  if (hasChanges({ opened: kept, fields, isUntouched }))
    return { next: chosen, leavesChanges: true };
  return { next: chosen, left, leavesChanges: false };
};

/** A draft for each of `editors` that has changes. */
export const draftsFor = (editors, newId) =>
  editors
    .filter((editor) => editor && hasChanges(editor))
    .map(({ opened, fields }) => ({ id: newId(), opened, fields }));

/** The change that removes the drafts of `dates`, and stores those of `editors`. */
export const replaceDrafts = (
  records,
  { dates, editors },
  { today, newId },
) => ({
  put: { local: draftsFor(editors, newId) },
  remove: { local: dates.flatMap((date) => draftsOn(records, date, today)) },
});
