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

/** The editor for a day. It holds the day's draft, or else its entry, or else nothing. */
export const editorOn = (records, date, today) => {
  const [draft] = draftsOn(records, date, today);
  const stored = fieldsOn(records.diary, date);
  if (!draft) return { opened: stored, fields: stored };
  // A draft from format 1 has no `opened`.
  const opened = draft.opened ?? (draft.entryId ? stored : fieldsOn([], date));
  const fields = { ...draft.fields, date };
  return { ...rebased(records.diary, { opened, fields }), isFromDraft: true };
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
 * Gives the `next` editor after the user chooses another date. What was typed for a new entry comes
 * along to a day with no entry and no draft. Otherwise the chosen day opens, and `leavesChanges`
 * says whether unsaved changes stay behind.
 */
export const withDate = (records, editor, date, today) => {
  const chosen = editorOn(records, date, today);
  const isNewEntry = editor.opened.text === "";
  const isFreeDay = chosen.opened.text === "" && !chosen.isFromDraft;
  if (!isNewEntry || !isFreeDay)
    return { next: chosen, leavesChanges: hasChanges(editor) };
  const next = {
    opened: chosen.opened,
    fields: { ...editor.fields, date },
    isUntouched: editor.isUntouched,
  };
  return { next, leavesChanges: false };
};

/** The drafts to keep for `editor`: one if it has changes, and otherwise none. */
export const draftsFor = (editor, newId) => {
  if (!editor || !hasChanges(editor)) return [];
  return [{ id: newId(), opened: editor.opened, fields: editor.fields }];
};

/** The change that removes the drafts of `dates`, and stores a draft of `editor` if it has changes. */
export const replaceDrafts = (
  records,
  { dates, editor },
  { today, newId },
) => ({
  put: { local: draftsFor(editor, newId) },
  remove: { local: dates.flatMap((date) => draftsOn(records, date, today)) },
});
