// The diary editor is { opened, fields }: a day's entry as it was opened, and as it is
// typed now. While the two differ it is a draft, kept in `local`. Each day has its own,
// so opening one day never costs another its text.
import { isDay } from "./days";
import { entryOn } from "./diary";
import { changedFields } from "./validation";

const fieldsOn = (diary, date) => {
  const { text = "", mood = null, goalIds = [] } = entryOn(diary, date) ?? {};
  return { date, text, mood, goalIds };
};

/** Version 1 kept one draft, which named its entry and could hold a half-typed date. */
const dayOfDraft = ({ entryId, fields }, diary, today) =>
  diary.find(({ id }) => entryId && id === entryId)?.date ??
  (isDay(fields.date) ? fields.date : today);

/** Every draft, with its `date`. */
export const draftsOf = ({ local, diary }, today) =>
  local
    .filter(({ fields }) => fields)
    .map((draft) => ({ ...draft, date: dayOfDraft(draft, diary, today) }));

const draftsOn = (records, date, today) =>
  draftsOf(records, today).filter((draft) => draft.date === date);

/** A goal that was linked for the user, in an editor that `isUntouched`, is nothing to ask about. */
export const changesOf = ({ opened, fields, isUntouched }) =>
  isUntouched ? {} : changedFields(opened, fields);

const isDirty = (editor) => Object.keys(changesOf(editor)).length > 0;

/** The editor's changes over the entry as it is now. Text saved since, in another tab, stands above the typed text. */
export const rebased = (diary, { opened, fields }) => {
  const stored = fieldsOn(diary, fields.date);
  const changed = changedFields(opened, fields);
  const isMerged =
    "text" in changed &&
    stored.text !== opened.text &&
    !changed.text.includes(stored.text);
  if (isMerged) changed.text = `${stored.text}\n\n${changed.text}`;
  return { opened: stored, fields: { ...stored, ...changed }, isMerged };
};

/** A day's draft, or its entry, or a blank one. */
export const editorOn = (records, date, today) => {
  const [draft] = draftsOn(records, date, today);
  const stored = fieldsOn(records.diary, date);
  if (!draft) return { opened: stored, fields: stored };
  const opened = draft.opened ?? (draft.entryId ? stored : fieldsOn([], date));
  const fields = { ...draft.fields, date };
  return { ...rebased(records.diary, { opened, fields }), isRestored: true };
};

const isFreeDay = (records, date, today) =>
  !entryOn(records.diary, date) && !draftsOn(records, date, today).length;

/**
 * The editor after another date is chosen. What was typed for a new entry comes along to
 * a free day. Otherwise that day opens, and `drops` says that unsaved changes would go.
 */
export const withDate = (records, editor, date, today) => {
  const next = editorOn(records, date, today);
  return !editor.opened.text && isFreeDay(records, date, today)
    ? { next: { ...next, fields: { ...editor.fields, date } }, drops: false }
    : { next, drops: isDirty(editor) };
};

/** The change that removes the drafts of `dates`, and keeps `editor` if it is one. */
export const replaceDrafts = (records, { dates, editor }, { today, newId }) => {
  const { opened, fields } = editor ?? {};
  const isKept = editor && isDirty(editor);
  return {
    put: { local: isKept ? [{ id: newId(), opened, fields }] : [] },
    remove: { local: dates.flatMap((date) => draftsOn(records, date, today)) },
  };
};
