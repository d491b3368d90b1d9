import { withRestoredDraft } from "../../rules/backupDrafts";
import * as rules from "../../rules/diary";
import {
  draftsFor,
  draftsOf,
  draftsOn,
  replaceDrafts,
  withUnstoredDrafts,
} from "../../rules/drafts";
import { searchFor } from "../../rules/search";
import { selectEditorRecords, selectUnstoredDrafts } from "../selectors/diary";
import { unstoredDraftsReplaced } from "../slices/unstoredDrafts";
import { diarySearched } from "../slices/view";
import { perform } from "./perform";

const needs = ["diary"];

/** Clears a search that would hide the entry just saved, or the draft just kept. */
export const revealInList = (entry) => (dispatch, getState) => {
  const isFound = searchFor(getState().view.query);
  if (!isFound(entry)) dispatch(diarySearched(""));
};

/**
 * Changes the entry of `date` by `rule`. The same change removes the day's draft, so killing the
 * app cannot leave the draft behind.
 */
const changeEntry = (date, rule, input) => {
  const ruleWithDraft = (records, _input, context) => {
    const { put, remove } = rule(records, input, context);
    const local = draftsOn(records, date, context.today);
    return { put, remove: { ...remove, local } };
  };
  const after = ({ put }, { dispatch }) => {
    dispatch(unstoredDraftsReplaced({ dates: [date] }));
    if (put) dispatch(revealInList(put.diary[0]));
  };
  return perform(ruleWithDraft, input, { needs, after });
};

export const saveEntry = (editor) =>
  changeEntry(editor.fields.date, rules.saveEntry, editor);

export const deleteEntry = ({ date }) =>
  changeEntry(date, rules.deleteEntry, { date });

export const moveEntry = (editor, to) => (dispatch, getState) => {
  const move = (records, input, context) => {
    const unstored = selectUnstoredDrafts(getState());
    const drafts = draftsOf(
      withUnstoredDrafts(records, unstored),
      context.today,
    );
    return rules.moveEntry({ ...records, drafts }, input, context);
  };
  return dispatch(changeEntry(editor.fields.date, move, { editor, to }));
};

/**
 * Removes the drafts of `dates`, and keeps a draft of each of `editors` that has changes.
 * Resolves with whether storage took the change. If it did not, the drafts are kept in memory.
 */
export const keepDrafts =
  ({ dates, editors }) =>
  async (dispatch, _getState, { log, newId }) => {
    try {
      await dispatch(perform(replaceDrafts, { dates, editors }, { needs }));
      dispatch(unstoredDraftsReplaced({ dates }));
      return true;
    } catch (error) {
      log(error.cause ?? error);
      const drafts = draftsFor(editors, newId);
      dispatch(unstoredDraftsReplaced({ dates, drafts }));
      return false;
    }
  };

export const keepDraft = ({ dates, editor }) =>
  keepDrafts({ dates, editors: [editor] });

/** Adds a backup's drafts to the device's own. Resolves as `keepDrafts` does. */
export const restoreDrafts = (drafts) => (dispatch, getState) => {
  const records = selectEditorRecords(getState());
  const { today } = getState();
  const dates = drafts.map(({ date }) => date);
  const editors = drafts.map((draft) =>
    withRestoredDraft(records, draft, today),
  );
  return dispatch(keepDrafts({ dates, editors }));
};
