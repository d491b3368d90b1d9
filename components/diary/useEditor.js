import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState } from "react-native";
import { useStore } from "react-redux";
import { keepDraft } from "../../redux/thunks/diary";
import { editorOn, rebased, withDate } from "../../rules/drafts";
import { useDiscardQuestion } from "../dialogs/questions";

const PAUSE_MS = 500;

/**
 * The editor of rules/drafts.js, opened on `date` and with `goalId` linked. Its draft is
 * kept after a pause in typing, on leaving the foreground, and when the date changes.
 */
export const useEditor = (date, goalId) => {
  const store = useStore();
  const askToDiscard = useDiscardQuestion();
  const [isSafe, setIsSafe] = useState(true);
  const keep = (input) => store.dispatch(keepDraft(input)).then(setIsSafe);
  const [editor, setEditor] = useState(() => {
    const { records, today } = store.getState();
    const first = editorOn(records, date ?? today, today);
    const goalIds = [...new Set(first.fields.goalIds.concat(goalId ?? []))];
    const fields = { ...first.fields, goalIds };
    return { ...first, fields, isUntouched: !first.isRestored };
  });
  const isUnkept = useRef(false);
  const day = editor.fields.date;

  const flush = useEffectEvent(() => {
    if (isUnkept.current) keep({ dates: [day], editor });
    isUnkept.current = false;
  });

  useEffect(() => {
    const timer = setTimeout(flush, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [editor]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", flush);
    return () => subscription.remove();
  }, []);

  const change = (changed) => {
    isUnkept.current = true;
    setEditor((current) => ({
      ...current,
      isUntouched: false,
      fields: { ...current.fields, ...changed },
    }));
  };

  const chooseDate = async (chosen) => {
    if (chosen === day) return;
    const { records, today } = store.getState();
    const { next, drops } = withDate(records, editor, chosen, today);
    if (drops && !(await askToDiscard())) return;
    isUnkept.current = false;
    setEditor(next);
    keep({ dates: [day, chosen], editor: next });
  };

  return {
    editor,
    isSafe,
    change,
    chooseDate,
    /** Call it with the change that closes the draft, so that no later pause brings it back. */
    close: (thunk) => {
      isUnkept.current = false;
      return thunk;
    },
    /** After such a change failed, the draft is due again, over the entry as it is now. */
    resume: () => {
      isUnkept.current = true;
      setEditor(rebased(store.getState().records.diary, editor));
    },
    discard: () => {
      isUnkept.current = false;
      keep({ dates: [day] });
    },
  };
};
