// A backup holds each draft (see drafts.js) as the editor would show it: { date, text, mood,
// goalIds }. The entry that the draft changes is the one on that date in the same file.
import { changesOf, draftsOf, draftsOn, editorOn } from "./drafts";
import { recordRefusal } from "./integrity";
import { indexById } from "./lists";
import { SHAPES } from "./shapes";

/** A draft has an entry's fields, but its text may be empty or too long to save. */
const SHAPE = {
  date: SHAPES.diary.date,
  text: (text) => (typeof text === "string" ? null : { reason: "invalid" }),
  mood: SHAPES.diary.mood,
  goalIds: SHAPES.diary.goalIds,
};
const FIELDS = Object.keys(SHAPE);

/** The drafts to write into a backup that holds `goals`. */
export const draftsToBackUp = (records, goals, today) => {
  const known = indexById(goals);
  const dates = new Set(draftsOf(records, today).map(({ date }) => date));
  return [...dates].map((date) => {
    const { opened, fields } = editorOn(records, date, today);
    // The store does not test a draft's fields, and a damaged one must not spoil the whole file.
    const draft = { ...opened };
    for (const field of FIELDS)
      if (!SHAPE[field](fields[field])) draft[field] = fields[field];
    return { ...draft, goalIds: draft.goalIds.filter((id) => known.has(id)) };
  });
};

/** Returns the drafts of a backup, or throws a Refusal that names the first one at fault. */
export const checkedDrafts = (drafts, goals) => {
  const known = indexById(goals);
  const dates = new Set();
  return drafts.map((draft, index) => {
    const refusal = (reason, field) =>
      recordRefusal(
        { reason, field, list: "drafts", index },
        { drafts, goals },
      );
    const faulty = FIELDS.find((field) => SHAPE[field](draft?.[field]));
    if (faulty) throw refusal("backupRecord", faulty);
    const { date, text, mood = null, goalIds } = draft;
    if (dates.has(date)) throw refusal("backupRepeat");
    if (!goalIds.every((id) => known.has(id))) throw refusal("backupReference");
    dates.add(date);
    return { date, text, mood, goalIds };
  });
};

/** Whether `part` is empty, or is one or more whole paragraphs of `text`. */
const holds = (text, part) =>
  part.trim() === "" ||
  `\n\n${text.trim()}\n\n`.includes(`\n\n${part.trim()}\n\n`);

/** A text that the other already holds is left out, so restoring a file twice doubles nothing. */
const joinedText = (own, restored) => {
  if (holds(own, restored)) return own;
  if (holds(restored, own)) return restored;
  return `${own.trim()}\n\n${restored.trim()}`;
};

/**
 * The editor that holds both a backup's `draft` and the device's own draft of that day. `records`
 * has the restored diary. Where both drafts change the mood or the links, the device's stand.
 */
export const withRestoredDraft = (records, draft, today) => {
  const editor = editorOn(records, draft.date, today);
  const ownChanges = changesOf(editor);
  const fields = { ...draft, ...ownChanges };
  if ("text" in ownChanges && draft.text !== editor.opened.text) {
    const [own] = draftsOn(records, draft.date, today);
    fields.text = joinedText(own.fields.text, draft.text);
  }
  return { opened: editor.opened, fields };
};
