import { useState } from "react";
import { useStore } from "react-redux";
import { selectToday } from "../../redux/selectors/basics";
import { selectEditorRecords } from "../../redux/selectors/diary";
import { keepDraft, keepDrafts, revealInList } from "../../redux/thunks/diary";
import {
  editorOn,
  rebased,
  withDate,
  withLinkedGoal,
} from "../../rules/drafts";
import { KEEP_FOR_LATER, useDiscardQuestion } from "../dialogs/questions";
import { useToasts } from "../providers/contexts";
import { useDraftKeeper } from "./useDraftKeeper";

const openEditor = (state, date, goalId) => {
  const today = selectToday(state);
  const editor = editorOn(selectEditorRecords(state), date ?? today, today);
  return goalId ? withLinkedGoal(editor, goalId) : editor;
};

/** The editor of rules/drafts.js, opened on `date` or on today, and with `goalId` linked if there is one. */
export const useEditor = (date, goalId) => {
  const store = useStore();
  const toasts = useToasts();
  const askToDiscard = useDiscardQuestion();
  const [editor, setEditor] = useState(() =>
    openEditor(store.getState(), date, goalId),
  );
  const keeper = useDraftKeeper(editor);
  const day = editor.fields.date;

  const change = (changed) =>
    setEditor((current) => ({
      ...current,
      isUntouched: false,
      fields: { ...current.fields, ...changed },
    }));

  const keepForLater = async () => {
    store.dispatch(revealInList(editor.fields));
    const isStored = await store.dispatch(keepDraft({ dates: [day], editor }));
    if (!isStored) toasts.fail({ reason: "draftUnstored" });
  };

  const chooseDate = async (chosen) => {
    if (chosen === day) return;
    const records = selectEditorRecords(store.getState());
    const today = selectToday(store.getState());
    const { next, left, leavesChanges } = withDate(
      records,
      editor,
      chosen,
      today,
    );
    const answer = leavesChanges ? await askToDiscard({ canKeep: true }) : true;
    if (!answer) return;
    setEditor(next);
    if (answer === KEEP_FOR_LATER) {
      keepForLater();
    } else {
      keeper.skip(editor);
      store.dispatch(
        keepDrafts({ dates: [day, chosen], editors: [left, next] }),
      );
    }
  };

  return {
    editor,
    isDraftUnstored: keeper.isUnstored,
    change,
    chooseDate,
    keepForLater,
    discard: () => {
      keeper.stop();
      store.dispatch(keepDraft({ dates: [day] }));
    },
    /** Save, Move and Delete pass their thunk through here, because each removes the draft. */
    finishWith: (thunk) => {
      keeper.stop();
      return thunk;
    },
    /**
     * Call this when Save, Move or Delete has failed. Editing then goes on, with the typed changes
     * applied to the entry as it is stored now.
     */
    carryOn: () => {
      keeper.restart();
      const { diary } = store.getState().records;
      setEditor({ ...rebased(diary, editor), kept: editor.kept });
    },
  };
};
