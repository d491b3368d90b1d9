import * as rules from "../../rules/diary";
import { replaceDrafts } from "../../rules/drafts";
import { searchEntries } from "../../rules/search";
import { diarySearched } from "../slices/view";
import { perform } from "./perform";

const needs = ["diary"];

/** A saved entry is never hidden by an old search. */
const after = ({ put }, { dispatch, getState }) => {
  if (put && !searchEntries(put.diary, getState().view.query).length)
    dispatch(diarySearched(""));
};

/** The day's draft goes in the same change as its entry, so a kill cannot leave it behind. */
const closingDraft = (rule, input, date) => {
  const both = (records, _input, context) => {
    const { put, remove } = rule(records, input, context);
    const drafts = replaceDrafts(records, { dates: [date] }, context);
    return { put, remove: { ...remove, ...drafts.remove } };
  };
  return perform(both, input, { needs, after });
};

export const saveEntry = (editor) =>
  closingDraft(rules.saveEntry, editor, editor.fields.date);

export const deleteEntry = ({ date }) =>
  closingDraft(rules.deleteEntry, { date }, date);

/** Moves a saved entry, and saves the editor's changes with it. */
export const moveEntry = (editor, to) => {
  const from = editor.fields.date;
  const saveAndMove = (records, _input, context) => {
    const [saved] = rules.saveEntry(records, editor, context).put.diary;
    const diary = [saved, ...records.diary];
    return rules.moveEntry({ diary }, { from, to }, context);
  };
  return closingDraft(saveAndMove, editor, from);
};

/** Drops the drafts of `dates`, and keeps `editor` as one if it has changes. Resolves with whether it could. */
export const keepDraft =
  (input) =>
  (dispatch, _getState, { log }) =>
    dispatch(perform(replaceDrafts, input, { needs })).then(
      () => true,
      (error) => (log(error.cause ?? error), false),
    );
